import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {formatRelativeDay} from '../../components/times/labels';
import {dateAt} from '../../domain/calendar/zones';
import type {NextPrayer} from '../../domain/times/schedule';
import {useClock, useFormatTime} from '../../hooks/useClock';
import {space} from '../../theme';
import {Countdown} from './Countdown';

export function CountdownCard({prayer, instant}: NextPrayer): ReactElement {
  const {t} = useTranslation();
  const formatTime = useFormatTime();
  const today = useClock('today');
  const date = dateAt(instant, useClock('zone'));
  return (
    <Card testID="next-prayer" tone="soft" style={styles.card}>
      <Countdown
        label={t('times.today.nextPrayer', {
          prayer: t(`common.prayers.${prayer}`),
        })}
        labelColor="primary"
        color="heading"
        endInstant={instant}
      />
      <View>
        <AppText variant="caption" color="muted">
          {formatRelativeDay(t, date, today)}
        </AppText>
        <AppText variant="smallStrong" color="heading">
          {formatTime(instant)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: space.s + space.xs,
  },
});
