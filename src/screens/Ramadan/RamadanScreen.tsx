import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Loading} from '../../components/Loading';
import {Screen} from '../../components/Screen';
import {ZoneNote} from '../../components/times/ZoneNote';
import {useServices} from '../../contexts/ServicesContext';
import {comingRamadan, ramadanOf} from '../../domain/calendar/ramadan';
import {getFastedDayNumbers} from '../../domain/times/fastLog';
import {useCached} from '../../hooks/useCached';
import {useClock} from '../../hooks/useClock';
import {useSetting} from '../../hooks/useSetting';
import {useStore} from '../../hooks/useStore';
import {useTimesConfig} from '../../hooks/useTimesConfig';
import {space} from '../../theme';
import {Calendar} from './Calendar';

export function RamadanScreen(): ReactElement {
  const {t} = useTranslation();
  const {fastLog} = useServices();
  const fastedDays = useCached(useStore(fastLog), fastLog.loadEntries);
  const config = useTimesConfig();
  const today = useClock('today');
  const hijriAdjust = useSetting('hijriAdjust');

  const latestYear = comingRamadan(today, hijriAdjust).year;
  const loggedYears = fastedDays?.map(entry => entry.hijriYear) ?? [];
  const earliestYear = Math.min(latestYear - 1, ...loggedYears);

  // A selection expires at midnight, so a past year's times are not mistaken for today's.
  const [selection, setSelection] = useState<{year: number; date: string}>();
  const year = selection?.date === today ? selection.year : latestYear;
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
      <View style={styles.zoneNote}>
        <ZoneNote capped />
      </View>
      {config && fastedDays ? (
        <Calendar
          key={`${year} ${hijriAdjust} ${today}`}
          ramadan={ramadanOf(year, hijriAdjust)}
          config={config}
          fastedDayNumbers={getFastedDayNumbers(fastedDays, year)}
          onShowPreviousYear={() => selectYear(year - 1)}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({zoneNote: {paddingHorizontal: space.s}});
