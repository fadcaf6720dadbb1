import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {PRAYER_ICONS} from '../../components/times/prayerIcons';
import {formatAnchor} from '../../domain/alarms/notificationText';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, space} from '../../theme';
import {REMINDER_ANCHORS, type ReminderAnchor} from '../../types/alarms';

const ANCHOR_ICONS: Record<ReminderAnchor, IconName> = {
  ...PRAYER_ICONS,
  suhoor: 'bowl-mix-outline',
  iftar: 'silverware-fork-knife',
  fixed: 'clock-outline',
};

interface Props {
  value: ReminderAnchor;
  onChange(value: ReminderAnchor): void;
}

export function AnchorField({value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t('alarms.form.labels.anchor');
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong" color="heading">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {REMINDER_ANCHORS.map(anchor => {
          const isSelected = anchor === value;
          return (
            <Tappable
              key={anchor}
              role="radio"
              aria-label={formatAnchor(t, anchor)}
              aria-checked={isSelected}
              style={[styles.tile, isSelected && styles.selectedTile]}
              onPress={() => onChange(anchor)}
            >
              <Icon
                name={ANCHOR_ICONS[anchor]}
                size={20}
                color={isSelected ? 'onPrimary' : 'primary'}
              />
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'heading'}
                align="center"
              >
                {formatAnchor(t, anchor)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    field: {gap: space.s},
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
    tile: {
      // Two columns at large text sizes, otherwise four.
      flexBasis: largeText ? '40%' : '22%',
      flexGrow: 1,
      alignItems: 'center',
      gap: space.xs,
      paddingVertical: space.s,
      borderRadius: radius.m,
      borderWidth: 1,
      borderColor: colors.softBorder,
      backgroundColor: colors.soft,
    },
    selectedTile: {
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
  }),
);
