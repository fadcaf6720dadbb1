import type {CSSProperties, ReactElement} from 'react';
import type {DateTimePickerProps} from '../../../src/types/alarmsDevice';

export function BrowserDateTimePicker({
  mode,
  value,
  label,
  isDark,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  const style: CSSProperties = {
    minHeight: 48,
    padding: '0 16px',
    border: '1px solid gray',
    borderRadius: 12,
    font: '16px Sora-Regular',
    colorScheme: isDark ? 'dark' : 'light',
  };
  function reportValue(input: HTMLInputElement): void {
    // A native picker never reports an incomplete value.
    if (input.validity.valid) {
      onChange(input.value);
    }
  }
  return (
    <input
      autoFocus
      required
      type={mode}
      max={mode === 'date' ? '2100-12-31' : undefined}
      min={mode === 'date' ? '2000-01-01' : undefined}
      data-testid={`${mode}-picker`}
      aria-label={label}
      defaultValue={value}
      style={style}
      onInput={({currentTarget}) => reportValue(currentTarget)}
      onKeyDown={({key, currentTarget}) => {
        if (key === 'Enter') {
          reportValue(currentTarget);
        }
        if (key === 'Enter' || key === 'Escape') {
          onClose();
        }
      }}
    />
  );
}
