import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {MenuRow} from '../../components/MenuRow';
import {Footnote} from '../../components/times/Footnote';
import {useServices} from '../../contexts/ServicesContext';
import {countFasts} from '../../domain/times/fastLog';
import {isBoundaryEstimated} from '../../domain/times/fastStatus';
import {getRamadanDays} from '../../domain/times/schedule';
import {useClock} from '../../hooks/useClock';
import {column, space} from '../../theme';
import type {Ramadan, TimesConfig} from '../../types/prayer';
import {CalendarRow} from './CalendarRow';
import {ColumnHeaders} from './ColumnHeaders';
import {CountdownSummary, ProgressSummary} from './Summary';
import {useScrollToRow} from './useScrollToRow';

interface Props {
  ramadan: Ramadan;
  config: TimesConfig;
  fastedDayNumbers: ReadonlySet<number>;
  onShowPreviousYear(): void;
}

const COLUMN_HEADERS_INDEX = 1;
/** The width that four columns need at a font scale of 1, in points. */
const MIN_TABLE_WIDTH = 300;

export function Calendar({
  ramadan,
  config,
  fastedDayNumbers,
  onShowPreviousYear,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useClock('today');
  const {scrollRef, onViewportLayout, onRowLayout} = useScrollToRow();
  const fontScale = useServices().device.useFontScale();
  const availableWidth = Math.min(useWindowDimensions().width, column.maxWidth);
  const isStacked = availableWidth < MIN_TABLE_WIDTH * fontScale;
  const days = useMemo(
    () => getRamadanDays(ramadan, config),
    [ramadan, config],
  );
  const hasEstimates = days.some(
    times =>
      isBoundaryEstimated(times, 'suhoor') ||
      isBoundaryEstimated(times, 'iftar'),
  );
  return (
    <ScrollView
      ref={scrollRef}
      stickyHeaderIndices={isStacked ? undefined : [COLUMN_HEADERS_INDEX]}
      contentContainerStyle={styles.content}
      onLayout={onViewportLayout}
    >
      <View style={styles.summary}>
        {today < ramadan.first ? (
          <>
            <CountdownSummary ramadan={ramadan} today={today} />
            <Card flush>
              <MenuRow
                icon="calendar-check"
                title={t('times.calendar.lastRamadan')}
                detail={t('times.calendar.lastRamadanDetail')}
                onPress={onShowPreviousYear}
              />
            </Card>
          </>
        ) : (
          <ProgressSummary
            ramadan={ramadan}
            counts={countFasts(ramadan, fastedDayNumbers, today)}
          />
        )}
      </View>
      {!isStacked && <ColumnHeaders />}
      {days.map((times, index) => (
        <CalendarRow
          key={times.date}
          hijriYear={ramadan.year}
          dayNumber={index + 1}
          times={times}
          today={today}
          isFasted={fastedDayNumbers.has(index + 1)}
          isStacked={isStacked}
          onLayout={times.date === today ? onRowLayout : undefined}
        />
      ))}
      <View style={styles.notes}>
        <Footnote
          icon="clock-outline"
          text={t('times.calendar.marginNote', {count: config.suhoorMarginMin})}
        />
        {hasEstimates && (
          <Footnote
            icon="information-outline"
            text={t('times.estimatedNote')}
          />
        )}
        <Footnote
          icon="moon-waning-crescent"
          text={t('times.calendar.datesNote')}
        />
        <Button
          kind="text"
          label={t('times.calendar.openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.m, paddingBottom: space.m},
  summary: {gap: space.s + space.xs, paddingBottom: space.s},
  notes: {paddingTop: space.s},
});
