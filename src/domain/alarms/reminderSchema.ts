import {z} from 'zod';
import {
  MAX_REMINDER_OFFSET_MIN,
  REMINDER_ANCHORS,
  REPEATS,
  type Reminder,
} from '../../types/alarms';
import {isCivilDate} from '../calendar/dates';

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
    date: z.string().refine(isCivilDate).nullable(),
    enabled: z.boolean(),
    createdAt: z.number(),
  })
  .refine(({anchor, fixedTime}) => anchor !== 'fixed' || fixedTime !== null)
  .refine(({repeat, date}) => repeat !== 'once' || date !== null);
