import {z} from 'zod';
import {
  MAX_REMINDER_OFFSET_MIN,
  MAX_TITLE_LENGTH,
  REMINDER_ANCHORS,
  REPEATS,
} from '../../types/alarms';
import {isCivilDate} from '../calendar/dates';

/** Matches a character that is neither whitespace nor an invisible format mark. */
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;
const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Counts code points, because `length` counts an emoji as two. */
export const countCharacters = (text: string): number => [...text].length;

export const normalizeTitle = (title: string): string =>
  title.trim().replace(/\s+/g, ' ');

export const titleSchema = z
  .string()
  .regex(VISIBLE_CHARACTER)
  .refine(title => countCharacters(title) <= MAX_TITLE_LENGTH);
export const fixedTimeSchema = z.string().regex(TIME_OF_DAY);
export const dateSchema = z.string().refine(isCivilDate);

/** Validates a stored reminder. It does not depend on the clock, so an expired `once` reminder still loads. */
export const reminderSchema = z
  .object({
    id: z.string(),
    title: titleSchema,
    anchor: z.enum(REMINDER_ANCHORS),
    fixedTime: fixedTimeSchema.nullable(),
    offsetMin: z
      .int()
      .min(-MAX_REMINDER_OFFSET_MIN)
      .max(MAX_REMINDER_OFFSET_MIN),
    repeat: z.enum(REPEATS),
    date: dateSchema.nullable(),
    enabled: z.boolean(),
    createdAt: z.number(),
  })
  .refine(({anchor, fixedTime}) => anchor !== 'fixed' || fixedTime !== null)
  .refine(({repeat, date}) => repeat !== 'once' || date !== null);
