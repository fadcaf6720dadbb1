import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {METHODS} from '../../domain/times/methods';
import {prayerTimes} from '../../domain/times/prayerTimes';
import {themedStyles} from '../../hooks/themedStyles';
import {useClock, useFormatTime} from '../../hooks/useClock';
import {radius, space} from '../../theme';
import type {MethodId, TimesConfig} from '../../types/prayer';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Tappable} from '../Tappable';

interface Props {
  method: MethodId;
  /** The option is selected if `config.method` equals `method`. */
  config: TimesConfig;
  isRecommended: boolean;
  onSelect(method: MethodId): void;
}

function describeParameters(method: MethodId, t: TFunction): string {
  const {fajrAngle, isha} = METHODS[method];
  if ('angle' in isha) {
    return t('times.method.ishaAngle', {fajrAngle, ...isha});
  }
  return isha.minutes === isha.ramadanMinutes
    ? t('times.method.ishaInterval', {fajrAngle, ...isha})
    : t('times.method.ishaIntervalWithRamadan', {fajrAngle, ...isha});
}

/** Shows the method's Fajr, Maghrib and Isha for today, for comparison with a local timetable. */
export function MethodOption({
  method,
  config,
  isRecommended,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatTime = useFormatTime();
  const {fajr, maghrib, isha, maghribMethod} = prayerTimes(useClock('today'), {
    ...config,
    method,
  });
  const isSelected = method === config.method;
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      testID={`method-${method}`}
      style={[styles.option, isSelected && styles.selected]}
      onPress={() => onSelect(method)}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'outline'}
      />
      <View style={styles.labels}>
        {isRecommended && (
          <AppText variant="captionStrong" color="primary">
            {t('times.method.recommended')}
          </AppText>
        )}
        <AppText variant="strong" color="heading">
          {t(`times.methods.${method}`)}
        </AppText>
        <AppText variant="small">
          {t('times.method.preview', {
            fajr: formatTime(fajr),
            maghrib: formatTime(maghrib),
            isha: formatTime(isha),
          })}
        </AppText>
        <AppText variant="caption" color="muted">
          {describeParameters(method, t)}
        </AppText>
        {maghribMethod !== method && (
          <AppText variant="caption" color="muted">
            {t('times.method.countryMaghrib')}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    option: {
      flexDirection: largeText ? 'column' : 'row',
      alignItems: largeText ? 'stretch' : 'center',
      columnGap: space.m,
      paddingHorizontal: space.m,
      paddingVertical: space.s + space.xs,
      borderRadius: radius.l,
      borderWidth: 2,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.primary, backgroundColor: colors.soft},
    labels: {flexShrink: 1, gap: 2},
  }),
);
