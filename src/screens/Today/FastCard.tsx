import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {formatDuration, formatRelativeDay} from '../../components/times/labels';
import {Lantern} from '../../components/times/Lantern';
import {TimeQualifiers} from '../../components/times/TimeQualifiers';
import {useTheme} from '../../contexts/ThemeContext';
import {
  isBoundaryEstimated,
  type FastStatus,
} from '../../domain/times/fastStatus';
import {themedStyles} from '../../hooks/themedStyles';
import {useClock, useFormatTime} from '../../hooks/useClock';
import {radius, shadow, space} from '../../theme';
import type {DayTimes, FastBoundary} from '../../types/prayer';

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

export function FastCard({
  currentFast,
  completedFast,
}: FastStatus): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {largeText} = useTheme();
  const styles = useStyles();
  const formatTime = useFormatTime();
  const now = useClock('minute');
  const today = useClock('today');
  const completedAt = completedFast && formatTime(completedFast.times.iftar);

  if (!currentFast) {
    return completedAt ? (
      <Banner
        icon="star-crescent"
        text={t('times.fast.ramadanCompleted', {time: completedAt})}
      />
    ) : null;
  }

  const {dayNumber, times} = currentFast;

  function getProgressText(): string {
    if (now >= times.suhoor) {
      const duration = formatDuration(t, times.iftar - now);
      return t('times.fast.untilIftar', {duration});
    }
    if (completedAt) {
      return t('times.fast.completed', {time: completedAt});
    }
    const duration = formatDuration(t, times.suhoor - now);
    return t('times.fast.untilSuhoorEnds', {duration});
  }

  return (
    <View testID="fast-card" style={styles.card}>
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
        {t('times.fast.title', {
          dayNumber,
          relativeDay: formatRelativeDay(t, times.date, today),
        })}
      </AppText>
      <View style={styles.boundaries}>
        <BoundaryTime times={times} boundary="suhoor" />
        <BoundaryTime times={times} boundary="iftar" />
      </View>
      <View style={styles.footer}>
        <AppText variant="small" color="onDeepMuted" style={styles.progress}>
          {getProgressText()}
        </AppText>
        <Button
          kind="tonal"
          icon="alarm"
          label={t('times.fast.wakeMe')}
          onPress={() =>
            navigation.navigate('ReminderForm', {preset: 'suhoor'})
          }
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    card: {
      gap: space.s,
      padding: space.m,
      borderRadius: radius.card,
      backgroundColor: colors.deep,
      boxShadow: shadow.card,
    },
    lantern: {position: 'absolute', top: 0, right: space.m},
    title: {marginRight: largeText ? 0 : space.xxl},
    boundaries: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
    boundary: {flexGrow: 1, maxWidth: '100%'},
    footer: {
      flexDirection: largeText ? 'column' : 'row',
      alignItems: largeText ? 'stretch' : 'center',
      justifyContent: 'space-between',
      gap: space.s,
    },
    progress: {flexShrink: 1},
  }),
);
