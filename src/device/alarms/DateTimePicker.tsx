import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {Button, Platform} from 'react-native';
import {i18n} from '../../locales';
import type {DateTimePickerProps} from '../../types/alarmsDevice';

interface NativeValueProps {
  mode: DateTimePickerProps['mode'];
  value: Date;
  timeZoneName: string;
  onValueChange(event: unknown, selection: Date): void;
}

/** `value` has no time zone, so the picker runs in UTC, where no offset or DST transition can shift it. */
function getValueProps({
  mode,
  value,
  onChange,
}: DateTimePickerProps): NativeValueProps {
  const isDate = mode === 'date';
  return {
    mode,
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    timeZoneName: 'UTC',
    onValueChange(_event, selection) {
      const [date, time] = selection.toISOString().split('T');
      onChange(isDate ? date : time.slice(0, 5));
    },
  };
}

/** Uses the imperative API, because the library's component resets the open dialog on every render. */
function AndroidPicker(props: DateTimePickerProps): null {
  const {mode} = props;
  const openDialog = useEffectEvent(() => {
    const valueProps = getValueProps(props);
    DateTimePickerAndroid.open({
      ...valueProps,
      is24Hour: props.uses24Hour,
      onDismiss: props.onClose,
      onValueChange(event, selection) {
        valueProps.onValueChange(event, selection);
        props.onClose();
      },
    });
  });
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  // The spinner does not report the value that it opens with.
  function confirmValue(): void {
    props.onChange(props.value);
    props.onClose();
  }
  return (
    <>
      <NativePicker
        {...getValueProps(props)}
        display="spinner"
        accessibilityLabel={props.label}
        themeVariant={props.isDark ? 'dark' : 'light'}
      />
      <Button title={i18n.t('alarms.form.done')} onPress={confirmValue} />
    </>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const Picker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
  return <Picker {...props} />;
}
