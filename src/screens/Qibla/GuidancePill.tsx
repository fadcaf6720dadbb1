import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, space, TOUCH_TARGET} from '../../theme';

const STATUS_ICONS = {
  waiting: 'compass-outline',
  left: 'arrow-left-top',
  right: 'arrow-right-top',
  facing: 'check-circle',
  unverified: 'map-marker-outline',
  inaccurate: 'infinity',
} as const;

interface Props {
  status: keyof typeof STATUS_ICONS;
  originName: string;
}

export function GuidancePill({status, originName}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isFacing = status === 'facing';
  const isUnconfirmed = status === 'unverified' || status === 'inaccurate';
  const baseColor = isUnconfirmed ? 'warning' : 'primary';
  const color = isFacing ? 'onPrimary' : baseColor;
  const label = t(`qibla.guidance.${status}`, {name: originName});
  // Screen reader users rely on these announcements in place of the needle.
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <View
      style={[
        styles.pill,
        isFacing && styles.facing,
        isUnconfirmed && styles.unconfirmed,
      ]}
    >
      <Icon name={STATUS_ICONS[status]} color={color} />
      <AppText capped variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'center',
      gap: space.s,
      maxWidth: '100%',
      minHeight: TOUCH_TARGET,
      paddingHorizontal: space.m,
      paddingVertical: space.s,
      borderRadius: radius.xl,
      backgroundColor: colors.tint,
    },
    facing: {backgroundColor: colors.primary},
    unconfirmed: {backgroundColor: colors.warningSoft},
    label: {flexShrink: 1},
  }),
);
