import {memo, type ReactElement} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {TimeQualifiers} from '../../components/times/TimeQualifiers';
import {formatDate} from '../../domain/calendar/format';
import type {CalendarDay} from '../../domain/times/calendarDays';
import {isBoundaryEstimated} from '../../domain/times/fastStatus';
import {themedStyles} from '../../hooks/themedStyles';
import {useFormatTime} from '../../hooks/useClock';
import {i18n} from '../../locales';
import {radius, space, TOUCH_TARGET} from '../../theme';
import type {CivilDate, DayTimes, FastBoundary} from '../../types/prayer';
import {ROW_BORDER_WIDTH, tableStyles} from './ColumnHeaders';

const ROW_GAP = space.xs;

interface TimeCellProps {
  times: DayTimes;
  boundary: FastBoundary;
  isStacked: boolean;
}

function TimeCell({times, boundary, isStacked}: TimeCellProps): ReactElement {
  const {t} = i18n;
  const styles = useStyles();
  const formatTime = useFormatTime();
  const time = formatTime(times[boundary]);
  const label = t(`times.calendar.columns.${boundary}`);
  return (
    <View style={isStacked ? styles.labelledTime : tableStyles[boundary]}>
      {isStacked && (
        <AppText aria-hidden variant="small" color="heading">
          {label}
        </AppText>
      )}
      <AppText
        testID={`calendar-${boundary}`}
        aria-label={t('times.calendar.boundaryTime', {label, time})}
        variant="smallStrong"
        color="heading"
      >
        {time}
      </AppText>
      <TimeQualifiers
        instant={times[boundary]}
        date={times.date}
        isEstimated={isBoundaryEstimated(times, boundary)}
        color="muted"
      />
    </View>
  );
}

interface Props extends CalendarDay {
  times: DayTimes;
  today: CivilDate;
  /** Undefined while the log is unavailable. */
  isFasted?: boolean;
  /** Lays the cells out vertically, each with its label. */
  isStacked: boolean;
  onChange(day: CalendarDay, isFasted: boolean): void;
  onLayout?(event: LayoutChangeEvent): void;
}

export const CalendarRow = memo(function CalendarRowView({
  date,
  dayNumber,
  isUnconfirmed,
  times,
  today,
  isFasted,
  isStacked,
  onChange,
  onLayout,
}: Props): ReactElement {
  const {t} = i18n;
  const styles = useStyles();
  const isToday = date === today;
  const isOutside = dayNumber === null;
  const dateText = formatDate(date, 'short');
  // Travel westwards can put a logged day in the future; it can still be cleared.
  const isDisabled = isFasted === undefined || (date > today && !isFasted);
  return (
    <View
      testID={isOutside ? 'calendar-outside' : `calendar-day-${dayNumber}`}
      style={[tableStyles.row, styles.row, isToday && styles.todayRow]}
      onLayout={onLayout}
    >
      <View
        testID={isToday ? 'calendar-today' : undefined}
        style={[styles.cells, !isStacked && styles.inlineCells]}
      >
        <View style={!isStacked && tableStyles.day}>
          <AppText
            role="heading"
            aria-label={
              isToday && !isOutside
                ? t('times.calendar.todayLabel', {dayNumber})
                : undefined
            }
            variant="smallStrong"
            color={isToday ? 'primary' : 'heading'}
          >
            {isOutside
              ? t('times.calendar.outside')
              : t('times.calendar.day', {dayNumber})}
          </AppText>
          <AppText variant="caption" color="muted">
            {dateText}
          </AppText>
          {isUnconfirmed && (
            <AppText variant="caption" color="muted">
              {t('times.calendar.unconfirmed')}
            </AppText>
          )}
        </View>
        <TimeCell times={times} boundary="suhoor" isStacked={isStacked} />
        <TimeCell times={times} boundary="iftar" isStacked={isStacked} />
      </View>
      <Tappable
        role="checkbox"
        aria-checked={isFasted === true}
        aria-label={
          isOutside
            ? t('times.calendar.fastedOnDate', {date: dateText})
            : t('times.calendar.fastedLabel', {dayNumber})
        }
        disabled={isDisabled}
        style={[tableStyles.fasted, styles.checkbox]}
        onPress={() => onChange({date, dayNumber, isUnconfirmed}, !isFasted)}
      >
        <Icon
          name={isFasted ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isFasted ? 'primary' : 'outline'}
        />
      </Tappable>
    </View>
  );
});

/** Has the height of `rowCount` rows at the default text size. */
export function RowSpacer({rowCount}: {rowCount: number}): ReactElement {
  const rowHeight = TOUCH_TARGET + 2 * ROW_BORDER_WIDTH + ROW_GAP;
  return <View style={{height: rowCount * rowHeight}} />;
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    row: {
      marginBottom: ROW_GAP,
      borderRadius: radius.m,
      backgroundColor: colors.surface,
    },
    todayRow: {borderColor: colors.artwork, backgroundColor: colors.tint},
    cells: {flex: 1, paddingVertical: space.xs},
    inlineCells: {flexDirection: 'row', alignItems: 'center'},
    labelledTime: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: space.s,
    },
    checkbox: {alignItems: 'center', justifyContent: 'center'},
  }),
);
