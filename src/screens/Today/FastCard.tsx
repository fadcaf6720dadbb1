import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {DeepCard} from '../../components/times/DeepCard';
import {formatDuration, formatRelativeDay} from '../../components/times/labels';
import {Lantern} from '../../components/times/Lantern';
import {TimeQualifiers} from '../../components/times/TimeQualifiers';
import {useTheme} from '../../contexts/ThemeContext';
import {
  getNextBoundary,
  isBoundaryEstimated,
  type Fast,
} from '../../domain/times/fastStatus';
import {themedStyles} from '../../hooks/themedStyles';
import {useClock, useFormatTime} from '../../hooks/useClock';
import {space} from '../../theme';
import type {DayTimes, FastBoundary} from '../../types/prayer';
import {Countdown} from './Countdown';
import {DateCorrection} from './DateCorrection';
import {WakeUpButton} from './WakeUpButton';

interface BoundaryTimeProps {
  times: DayTimes;
  boundary: FastBoundary;
}

function BoundaryTime({times, boundary}: BoundaryTimeProps): ReactElement {
  const {t} = useTranslation();
  const formatTime = useFormatTime();
  const styles = useStyles();
  return (
    <View style={styles.boundary}>
      <AppText variant="caption" color="onDeepMuted">
        {t(`times.fast.${boundary}`)}
      </AppText>
      <AppText testID={`fast-${boundary}`} variant="title" color="onDeep">
        {formatTime(times[boundary])}
      </AppText>
      <TimeQualifiers
        instant={times[boundary]}
        date={times.date}
        isEstimated={isBoundaryEstimated(times, boundary)}
        color="onDeepMuted"
      />
    </View>
  );
}

interface Props {
  fast: Fast;
  completedFast?: Fast;
  /** Shows the ticking countdown in place of the line of text. */
  hasCountdown: boolean;
}

function FastProgress({
  fast,
  completedFast,
  hasCountdown,
}: Props): ReactElement {
  const {t} = useTranslation();
  const formatTime = useFormatTime();
  const now = useClock('minute');
  const boundary = getNextBoundary(fast, now);
  const endInstant = fast.times[boundary];
  if (hasCountdown) {
    return (
      <Countdown
        label={t(`times.fast.countdown.${boundary}`)}
        labelColor="onDeepMuted"
        color="onDeep"
        endInstant={endInstant}
      />
    );
  }
  return (
    <AppText variant="small" color="onDeepMuted">
      {completedFast && boundary === 'suhoor'
        ? t('times.fast.completed', {
            time: formatTime(completedFast.times.iftar),
          })
        : t(`times.fast.until.${boundary}`, {
            duration: formatDuration(t, endInstant - now),
          })}
    </AppText>
  );
}

export function FastCard(props: Props): ReactElement {
  const {t} = useTranslation();
  const {largeText} = useTheme();
  const styles = useStyles();
  const today = useClock('today');
  const {ramadan, dayNumber, isUnconfirmed, times} = props.fast;
  return (
    <DeepCard testID="fast-card">
      {!largeText && (
        <View style={styles.lantern}>
          <Lantern height={58} />
        </View>
      )}
      <AppText
        role="heading"
        variant="smallStrong"
        color="lime"
        style={styles.title}
      >
        {t(isUnconfirmed ? 'times.fast.unconfirmedTitle' : 'times.fast.title', {
          dayNumber,
          relativeDay: formatRelativeDay(t, times.date, today),
        })}
      </AppText>
      <View style={styles.boundaries}>
        <BoundaryTime times={times} boundary="suhoor" />
        <BoundaryTime times={times} boundary="iftar" />
      </View>
      <FastProgress {...props} />
      <WakeUpButton ramadan={ramadan} />
      <DateCorrection fast={props.fast} />
    </DeepCard>
  );
}

const useStyles = themedStyles(({largeText}) =>
  StyleSheet.create({
    lantern: {position: 'absolute', top: 0, right: space.m},
    title: {marginRight: largeText ? 0 : space.xxl},
    boundaries: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
    boundary: {flexGrow: 1, maxWidth: '100%'},
  }),
);
