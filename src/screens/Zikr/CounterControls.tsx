import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Tappable, type TappableProps} from '../../components/Tappable';
import {themedStyles} from '../../hooks/themedStyles';
import {useStorePart} from '../../hooks/useStore';
import type {ZikrCounter} from '../../services/duas/zikrCounters';
import {radius, shadow, space} from '../../theme';

interface ControlButtonProps extends TappableProps {
  icon: IconName;
  label: string;
}

/** Stacks `icon` above `label`, so three buttons fit in 320 points at any font scale. */
function ControlButton({
  icon,
  label,
  ...rest
}: ControlButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable style={styles.button} {...rest}>
      <Icon name={icon} size={20} />
      <AppText capped variant="captionStrong" color="heading">
        {label}
      </AppText>
    </Tappable>
  );
}

export interface CounterControlsProps {
  counter: ZikrCounter;
  onEditTarget(): void;
  onNextPhrase(): void;
}

export function CounterControls({
  counter,
  onEditTarget,
  onNextPhrase,
}: CounterControlsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isCountZero = useStorePart(counter, ({count}) => count === 0);
  return (
    <View style={styles.row}>
      <ControlButton
        icon="restore"
        label={t('duas.zikr.reset')}
        disabled={isCountZero}
        onPress={counter.resetCount}
      />
      <ControlButton
        icon="bullseye-arrow"
        label={t('duas.target.label')}
        onPress={onEditTarget}
      />
      <ControlButton
        icon="arrow-right"
        label={t('duas.zikr.next')}
        onPress={onNextPhrase}
      />
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: space.s},
    button: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingVertical: space.s,
      borderRadius: radius.l,
      backgroundColor: colors.surface,
      boxShadow: shadow.card,
    },
  }),
);
