import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {radius, space, type ColorName} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable, type TappableProps} from './Tappable';

const KINDS = {
  primary: {ground: 'primary', ink: 'onPrimary'},
  tonal: {ground: 'tint', ink: 'primary'},
  danger: {ground: 'danger', ink: 'onDanger'},
  text: {ground: undefined, ink: 'primary'},
  textOnDark: {ground: undefined, ink: 'lime'},
} satisfies Record<string, {ground?: ColorName; ink: ColorName}>;

interface Props extends TappableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
}

/** Unlike Paper's, its label wraps, so large text is never cut short. */
export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  style,
  onPress,
  ...rest
}: Props): ReactElement {
  const {colors} = useTheme();
  const {ground, ink} = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        kind === 'primary' && styles.tall,
        ground && {backgroundColor: colors[ground]},
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={20} color={ink} />}
      <AppText
        variant={kind === 'primary' ? 'strong' : 'smallStrong'}
        color={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.l,
  },
  tall: {minHeight: 56, paddingHorizontal: space.l},
  label: {flexShrink: 1},
});
