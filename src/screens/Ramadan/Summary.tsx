import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ProgressRing} from '../../components/ProgressRing';
import {DeepCard} from '../../components/times/DeepCard';
import {Lantern} from '../../components/times/Lantern';
import {daysBetween} from '../../domain/calendar/dates';
import {formatDate} from '../../domain/calendar/format';
import type {FastCounts} from '../../domain/times/fastLog';
import {themedStyles} from '../../hooks/themedStyles';
import {space} from '../../theme';
import type {CivilDate, Ramadan} from '../../types/prayer';

interface SummaryCardProps {
  ramadan: Ramadan;
  artwork: ReactNode;
  children: ReactNode;
}

function SummaryCard({
  ramadan,
  artwork,
  children,
}: SummaryCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <DeepCard testID="ramadan-summary" style={styles.card}>
      <View style={styles.text}>
        {children}
        <AppText variant="caption" color="onDeepMuted" style={styles.dateRange}>
          {t('times.calendar.dateRange', {
            first: formatDate(ramadan.first, 'medium'),
            last: formatDate(ramadan.last, 'medium'),
          })}
        </AppText>
      </View>
      <View aria-hidden style={styles.artwork}>
        {artwork}
      </View>
    </DeepCard>
  );
}

export function CountdownSummary({
  ramadan,
  today,
}: {
  ramadan: Ramadan;
  today: CivilDate;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <SummaryCard ramadan={ramadan} artwork={<Lantern height={100} />}>
      <AppText variant="smallStrong" color="lime">
        {t('times.calendar.startsIn')}
      </AppText>
      <AppText
        capped
        testID="ramadan-countdown"
        variant="figures"
        color="onDeep"
      >
        {t('times.calendar.dayCount', {
          count: daysBetween(today, ramadan.first),
        })}
      </AppText>
    </SummaryCard>
  );
}

export function ProgressSummary({
  ramadan,
  counts: {fastedCount, missedCount},
}: {
  ramadan: Ramadan;
  counts: FastCounts;
}): ReactElement {
  const {t} = useTranslation();
  const ring = (
    <ProgressRing
      share={fastedCount / ramadan.days}
      size={64}
      thickness={6}
      color="lime"
      track="onDeepTrack"
    >
      <Icon name="star-crescent" size={28} color="lime" />
    </ProgressRing>
  );
  return (
    <SummaryCard ramadan={ramadan} artwork={ring}>
      <AppText variant="heading" color="onDeep">
        {t('times.calendar.fastedCount', {fastedCount, dayCount: ramadan.days})}
      </AppText>
      <AppText variant="smallStrong" color="lime">
        {t('times.calendar.missedCount', {count: missedCount})}
      </AppText>
    </SummaryCard>
  );
}

const useStyles = themedStyles(({largeText}) =>
  StyleSheet.create({
    card: {flexDirection: 'row', alignItems: 'center'},
    text: {flex: 1},
    dateRange: {marginTop: space.s},
    artwork: {display: largeText ? 'none' : 'flex'},
  }),
);
