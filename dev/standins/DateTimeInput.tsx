import type {ReactElement} from 'react';
import {TextInput} from 'react-native';
import type {DateTimePickerProps} from '../../src/types/alarmsDevice';

/** The date-time picker under Jest: a test enters `value` as text. */
export function DateTimeInput({
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      testID={`${mode}-picker`}
      value={value}
      onChangeText={onChange}
    />
  );
}
