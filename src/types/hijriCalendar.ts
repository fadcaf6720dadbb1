import {z} from 'zod';
import {defineIntRange} from './range';
import {HIJRI_ADJUST} from './settings';

export const MAX_START_DELAY_DAYS = 2;
export const MONTH_LENGTHS = [29, 30] as const;
export type MonthLength = (typeof MONTH_LENGTHS)[number];

/** The range of ICU's Umm al-Qura table. */
export const hijriYearSchema = z.int().min(1300).max(1600);

const ramadanEntrySchema = z.object({
  year: hijriYearSchema,
  hijriAdjust: defineIntRange(HIJRI_ADJUST),
  /** Days by which the first fast follows the adjusted calendar's. */
  startDelayDays: z.int().min(0).max(MAX_START_DELAY_DAYS),
  /** Null until the user says whether the thirtieth day is a fast. */
  dayCount: z.literal(MONTH_LENGTHS).nullable(),
});
export type RamadanEntry = z.infer<typeof ramadanEntrySchema>;

/** The user's differences from Umm al-Qura. */
export const hijriCalendarSchema = z.object({
  /** −1 starts every month a day later. */
  hijriAdjust: defineIntRange(HIJRI_ADJUST).catch(0),
  /** In year order. A year without an entry has the `hijriAdjust` of the next entry, or else the calendar's. */
  ramadans: z
    .array(ramadanEntrySchema.nullable().catch(null))
    .transform(entries => entries.filter(entry => entry !== null))
    .catch([]),
});
export type HijriCalendar = z.infer<typeof hijriCalendarSchema>;

export const UMM_AL_QURA: HijriCalendar = {hijriAdjust: 0, ramadans: []};
