import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {CalendarLocation} from '../../components/location/CalendarLocation';
import {Screen} from '../../components/Screen';
import {ZoneNote} from '../../components/times/ZoneNote';
import {useServices} from '../../contexts/ServicesContext';
import {
  getNearestRamadan,
  getUnfinishedRamadan,
  ramadanOf,
} from '../../domain/calendar/ramadan';
import {useClock} from '../../hooks/useClock';
import {useHijriCalendar} from '../../hooks/useHijriCalendar';
import {useLoadStatus} from '../../hooks/useLoadStatus';
import {useStore} from '../../hooks/useStore';
import {space} from '../../theme';
import {Calendar} from './Calendar';

export function RamadanScreen(): ReactElement {
  const {t} = useTranslation();
  const {fastLog} = useServices();
  const fastedDates = useStore(fastLog);
  const {status, retry} = useLoadStatus(fastLog);
  const today = useClock('today');
  const calendar = useHijriCalendar();

  const latestYear = getUnfinishedRamadan(today, calendar).year;
  const loggedYears =
    fastedDates?.map(date => getNearestRamadan(date, calendar).year) ?? [];
  const earliestYear = Math.min(latestYear - 1, ...loggedYears);

  // A selection expires at midnight, so a past year's times are not mistaken for today's.
  const [selection, setSelection] = useState<{year: number; date: string}>();
  const year = selection?.date === today ? selection.year : latestYear;
  const ramadan = ramadanOf(year, calendar);
  const selectYear = (selectedYear: number): void =>
    setSelection({year: selectedYear, date: today});

  return (
    <Screen
      title={t('times.calendar.title', {year})}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="chevron-left"
            label={t('times.calendar.previousYear')}
            disabled={year <= earliestYear}
            onPress={() => selectYear(year - 1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('times.calendar.nextYear')}
            disabled={year >= latestYear}
            onPress={() => selectYear(year + 1)}
          />
        </>
      }
    >
      <CalendarLocation />
      <View style={styles.zoneNote}>
        <ZoneNote capped />
      </View>
      {status === 'unavailable' && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            icon="alert-circle-outline"
            text={t('times.calendar.logUnreadable')}
            actions={[{label: t('common.retry'), onPress: retry}]}
          />
        </View>
      )}
      <Calendar
        key={`${ramadan.first} ${today}`}
        ramadan={ramadan}
        fastedDates={fastedDates}
        onShowPreviousYear={() => selectYear(year - 1)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  zoneNote: {paddingHorizontal: space.s},
  banner: {paddingHorizontal: space.m},
});
