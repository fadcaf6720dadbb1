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
} as const;

export function GuidancePill({
  status,
}: {
  status: keyof typeof STATUS_ICONS;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isFacing = status === 'facing';
  const color = isFacing ? 'onPrimary' : 'primary';
  const label = t(`qibla.guidance.${status}`);
  // Screen reader users rely on these announcements in place of the needle.
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <View style={[styles.pill, isFacing && styles.facing]}>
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
    label: {flexShrink: 1},
  }),
);
