import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Tappable} from '../../components/Tappable';
import {RamadanLengthQuestion} from '../../components/times/RamadanLengthQuestion';
import {useServices} from '../../contexts/ServicesContext';
import type {Fast} from '../../domain/times/fastStatus';
import {useClock} from '../../hooks/useClock';
import {space} from '../../theme';
import {MAX_START_DELAY_DAYS} from '../../types/hijriCalendar';

function CardLink({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <Tappable style={styles.link} onPress={onPress}>
      <AppText variant="smallStrong" color="lime" align="center">
        {label}
      </AppText>
    </Tappable>
  );
}

/** Lets the user follow a local moon sighting. Renders only for the first fast and the thirtieth. */
export function DateCorrection({fast}: {fast: Fast}): ReactElement | null {
  const {t} = useTranslation();
  const {hijriCalendar} = useServices();
  const now = useClock('minute');
  const {ramadan, dayNumber, isUnconfirmed, times} = fast;
  const {year, startDelayDays} = ramadan;
  if (isUnconfirmed) {
    return <RamadanLengthQuestion ramadan={ramadan} />;
  }
  if (dayNumber === 30) {
    return (
      <CardLink
        label={t('times.length.eidAfterAll')}
        onPress={() => hijriCalendar.setDayCount(year, 29)}
      />
    );
  }
  const isEve = dayNumber === 1 && now < times.fajr;
  return isEve && startDelayDays < MAX_START_DELAY_DAYS ? (
    <CardLink
      label={t('times.start.delay')}
      onPress={() => hijriCalendar.setStartDelay(year, startDelayDays + 1)}
    />
  ) : null;
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    marginTop: -space.s,
    marginBottom: -space.s - space.xs,
  },
});
