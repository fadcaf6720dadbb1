import {z} from 'zod';
import {addDays, daysBetween, isCivilDate} from '../../domain/calendar/dates';
import {getNearestRamadan, ramadanOf} from '../../domain/calendar/ramadan';
import {FastLog} from '../../model/FastLog';
import {hijriYearSchema, type HijriCalendar} from '../../types/hijriCalendar';
import type {CivilDate} from '../../types/prayer';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import type {CollectionDefinition, Row} from '../storage/collection';
import {deriveStore} from '../store';

/** The dates logged as fasted, in order; undefined until `load` resolves. */
export interface FastLogService extends Store<
  readonly CivilDate[] | undefined
> {
  load(): Promise<unknown>;
  /** Updates the store before the database, and resolves to whether the write succeeded. */
  setFasted(date: CivilDate, isFasted: boolean): Promise<boolean>;
}

/** `hijri_year` and `day` record what the calendar showed when the row was written. */
const rowSchema = z.object({
  date: z.string().refine(isCivilDate),
  hijri_year: z.int(),
  day: z.int(),
  fasted: z.boolean(),
});
type FastRow = z.infer<typeof rowSchema>;

const format1RowSchema = z.object({
  date: z.null().optional(),
  hijri_year: hijriYearSchema,
  day: z.int().min(1).max(30),
});

/** Format 1 stored no date, and showed the row under the date that the current adjustment gives. */
function addMissingDate(row: Row, calendar: HijriCalendar): Row {
  const {data} = format1RowSchema.safeParse(row);
  if (!data) {
    return row;
  }
  const {first} = ramadanOf(data.hijri_year, calendar);
  return {...row, date: addDays(first, data.day - 1)};
}

function defineFastCollection(
  calendar: Store<HijriCalendar>,
): CollectionDefinition<CivilDate, FastRow> {
  return {
    table: FastLog.table,
    getKey: ({date}) => date,
    parseRow: row => rowSchema.safeParse(row).data,
    buildRow: row => ({...row}),
    migrateRow: row => addMissingDate(row, calendar.get()),
  };
}

export function openFastLog(
  {storage}: Core,
  calendar: Store<HijriCalendar>,
): FastLogService {
  const collection = storage.openCollection(defineFastCollection(calendar));
  return {
    ...deriveStore(
      collection,
      rows =>
        rows &&
        [...rows.values()]
          .filter(({fasted}) => fasted)
          .map(({date}) => date)
          .sort(),
    ),
    load: collection.load,
    async setFasted(date, isFasted) {
      await collection.load();
      const {year, first} = getNearestRamadan(date, calendar.get());
      return collection.putItem({
        date,
        hijri_year: year,
        day: daysBetween(first, date) + 1,
        fasted: isFasted,
      });
    },
  };
}
