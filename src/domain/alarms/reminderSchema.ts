import {z} from 'zod';
import {
  MAX_REMINDER_OFFSET_MIN,
  REMINDER_ANCHORS,
  REPEATS,
  type Reminder,
} from '../../types/alarms';
import {DAY, isCivilDate, utcMidnight} from '../calendar/dates';

const dateSchema = z.string().refine(isCivilDate);

const pinnedOccurrenceSchema = z
  .object({date: dateSchema, at: z.int()})
  .refine(({date, at}) => Math.abs(at - utcMidnight(date)) < 2 * DAY);

/** Accepts any stored reminder that can be planned, including an expired `once` reminder. */
export const reminderSchema: z.ZodType<Reminder> = z
  .object({
    id: z.string(),
    title: z.string(),
    anchor: z.enum(REMINDER_ANCHORS),
    fixedTime: z.iso.time({precision: z.TimePrecision.Minute}).nullable(),
    offsetMin: z
      .int()
      .min(-MAX_REMINDER_OFFSET_MIN)
      .max(MAX_REMINDER_OFFSET_MIN),
    repeat: z.enum(REPEATS),
    date: dateSchema.nullable(),
    enabled: z.boolean(),
    createdAt: z.number(),
    isWakeUp: z.boolean(),
    zone: z.string().nullable(),
    pinnedOccurrence: pinnedOccurrenceSchema.nullable(),
  })
  .refine(({anchor, fixedTime}) => anchor !== 'fixed' || fixedTime !== null)
  .refine(({repeat, date}) => repeat !== 'once' || date !== null);
