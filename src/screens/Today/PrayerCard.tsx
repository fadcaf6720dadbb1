import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {AdjustmentNotes} from '../../components/times/AdjustmentNotes';
import {Footnote} from '../../components/times/Footnote';
import {ZoneNote} from '../../components/times/ZoneNote';
import type {NextPrayer} from '../../domain/times/schedule';
import {space} from '../../theme';
import {PRAYERS, type DayTimes, type TimesConfig} from '../../types/prayer';
import {PrayerRow} from './PrayerRow';

interface Props {
  times: DayTimes;
  config: TimesConfig;
  nextPrayer: NextPrayer;
}

export function PrayerCard({times, config, nextPrayer}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Card tone="tint" flush style={styles.card}>
      <View style={styles.headers}>
        <AppText capped role="heading" variant="captionStrong" color="primary">
          {t('times.today.prayerTimes')}
        </AppText>
        <AppText capped aria-hidden variant="captionStrong" color="primary">
          {t('times.today.alarm')}
        </AppText>
      </View>
      {PRAYERS.map(prayer => (
        <PrayerRow
          key={prayer}
          prayer={prayer}
          times={times}
          isNext={times[prayer] === nextPrayer.instant}
        />
      ))}
      <ZoneNote />
      <AdjustmentNotes days={[times]} config={config} />
      {times.estimated.length > 0 && (
        <Footnote icon="information-outline" text={t('times.estimatedNote')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.s},
  headers: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: space.xs,
    paddingHorizontal: space.s + space.xs,
  },
});
