import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {BelowFold} from '../../components/BelowFold';
import {Card} from '../../components/Card';
import {MenuRow} from '../../components/MenuRow';
import {AdjustmentNotes} from '../../components/times/AdjustmentNotes';
import {useServices} from '../../contexts/ServicesContext';
import {formatDate} from '../../domain/calendar/format';
import {
  getLengthStatus,
  listCalendarDays,
  type CalendarDay,
} from '../../domain/times/calendarDays';
import {countFasts} from '../../domain/times/fastLog';
import {isBoundaryEstimated} from '../../domain/times/fastStatus';
import {useClock} from '../../hooks/useClock';
import {useIsFirstFrame} from '../../hooks/useIsFirstFrame';
import {useTimetable} from '../../hooks/useTimetable';
import {column, space} from '../../theme';
import type {CivilDate, Ramadan} from '../../types/prayer';
import {CalendarFooter} from './CalendarFooter';
import {CalendarRow, RowSpacer} from './CalendarRow';
import {ColumnHeaders} from './ColumnHeaders';
import {CountdownSummary, ProgressSummary} from './Summary';
import {useScrollToRow} from './useScrollToRow';

interface Props {
  ramadan: Ramadan;
  /** Undefined while the log is unavailable. */
  fastedDates?: readonly CivilDate[];
  onShowPreviousYear(): void;
}

const COLUMN_HEADERS_INDEX = 1;
/** The width that four columns need at a font scale of 1, in points. */
const MIN_TABLE_WIDTH = 300;
/** The first frame fills this many rows on each side of today's. */
const FIRST_FRAME_ROW_RADIUS = 4;

export function Calendar({
  ramadan,
  fastedDates,
  onShowPreviousYear,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {device, fastLog, hijriCalendar, notices} = useServices();
  const {config, getDayTimes} = useTimetable();
  const today = useClock('today');
  const lengthStatus = getLengthStatus(ramadan, useClock('minute'), config);
  const {scrollRef, onViewportLayout, onRowLayout} = useScrollToRow();
  const availableWidth = Math.min(useWindowDimensions().width, column.maxWidth);
  const isStacked = availableWidth < MIN_TABLE_WIDTH * device.useFontScale();
  const days = listCalendarDays(
    ramadan,
    lengthStatus,
    fastedDates ?? [],
    config,
  );
  // A stacked row has no fixed height for a spacer to match.
  const rowRadius =
    useIsFirstFrame() && !isStacked ? FIRST_FRAME_ROW_RADIUS : days.length;
  const centerIndex = Math.max(
    0,
    days.findIndex(({date}) => date === today),
  );
  const startIndex = Math.max(0, centerIndex - rowRadius);
  const endIndex = Math.min(days.length, centerIndex + rowRadius + 1);
  const mountedDays = days.slice(startIndex, endIndex);
  const dayTimes = mountedDays.map(({date}) => getDayTimes(date));

  const setFasted = useCallback(
    ({date, dayNumber, isUnconfirmed}: CalendarDay, isFasted: boolean) => {
      fastLog.setFasted(date, isFasted);
      if (isUnconfirmed && isFasted) {
        hijriCalendar.setDayCount(ramadan.year, 30);
      }
      // Clearing a fast outside the month removes its row.
      if (dayNumber === null) {
        notices.showRemoval(
          t('times.calendar.fastRemoved', {date: formatDate(date, 'short')}),
          () => fastLog.setFasted(date, true),
        );
      }
    },
    [fastLog, hijriCalendar, notices, ramadan.year, t],
  );

  return (
    <ScrollView
      ref={scrollRef}
      stickyHeaderIndices={isStacked ? undefined : [COLUMN_HEADERS_INDEX]}
      contentContainerStyle={styles.content}
      onLayout={onViewportLayout}
    >
      <View style={styles.summary}>
        {today < ramadan.first && (
          <>
            <CountdownSummary ramadan={ramadan} today={today} />
            <Card flush style={styles.lastRamadan}>
              <MenuRow
                icon="calendar-check"
                title={t('times.calendar.lastRamadan')}
                detail={t('times.calendar.lastRamadanDetail')}
                onPress={onShowPreviousYear}
              />
            </Card>
          </>
        )}
        {today >= ramadan.first && fastedDates && (
          <ProgressSummary
            ramadan={ramadan}
            counts={countFasts(ramadan, fastedDates, today)}
          />
        )}
        <AdjustmentNotes days={dayTimes} config={config} />
      </View>
      {!isStacked && <ColumnHeaders />}
      <RowSpacer rowCount={startIndex} />
      {mountedDays.map((day, index) => (
        <CalendarRow
          key={day.date}
          {...day}
          times={dayTimes[index]}
          today={today}
          isFasted={fastedDates?.includes(day.date)}
          isStacked={isStacked}
          onChange={setFasted}
          onLayout={day.date === today ? onRowLayout : undefined}
        />
      ))}
      <RowSpacer rowCount={days.length - endIndex} />
      <BelowFold>
        <CalendarFooter
          ramadan={ramadan}
          lengthStatus={lengthStatus}
          hasEstimates={dayTimes.some(
            times =>
              isBoundaryEstimated(times, 'suhoor') ||
              isBoundaryEstimated(times, 'iftar'),
          )}
        />
      </BelowFold>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.m, paddingBottom: space.m},
  summary: {paddingBottom: space.s},
  lastRamadan: {marginTop: space.s + space.xs},
});
