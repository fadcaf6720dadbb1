import type {ReactElement} from 'react';
import {Switch} from 'react-native-paper';
import {space} from '../theme';

interface Props {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
  testID?: string;
}

export function Toggle({label, onChange, ...rest}: Props): ReactElement {
  return (
    <Switch
      aria-label={label}
      hitSlop={space.s}
      onValueChange={onChange}
      {...rest}
    />
  );
}
