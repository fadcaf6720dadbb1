import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Footnote} from '../../components/times/Footnote';
import {ZoneNote} from '../../components/times/ZoneNote';
import type {NextPrayer} from '../../domain/times/schedule';
import {space} from '../../theme';
import {PRAYERS, type DayTimes} from '../../types/prayer';
import {PrayerRow} from './PrayerRow';

interface Props {
  times: DayTimes;
  nextPrayer: NextPrayer;
}

export function PrayerCard({times, nextPrayer}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Card tone="tint" flush style={styles.card}>
      {PRAYERS.map(prayer => (
        <PrayerRow
          key={prayer}
          prayer={prayer}
          times={times}
          isNext={times[prayer] === nextPrayer.instant}
        />
      ))}
      <ZoneNote />
      {times.estimated.length > 0 && (
        <Footnote icon="information-outline" text={t('times.estimatedNote')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {padding: space.s}});
