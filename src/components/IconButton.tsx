import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Tappable, type TappableProps} from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = 'heading',
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
