import {z} from 'zod';
import {isCivilDate, MAX_TIMESTAMP} from '../../domain/calendar/dates';
import {convertPlaces} from '../../domain/quran/reading/convertPlaces';
import {mergeProgress} from '../../domain/quran/reading/mergeProgress';
import {FIRST_VERSE, LAST_VERSE} from '../../domain/quran/structure';
import type {Clock} from '../../types/device';
import type {ReadingProgress} from '../../types/reading';
import type {RecordDefinition, RecordFields} from '../storage/records';

const verseId = z.int().min(FIRST_VERSE).max(LAST_VERSE);
const civilDate = z.string().refine(isCivilDate);
const timestamp = z.number().min(0).max(MAX_TIMESTAMP).catch(0);

/** An array in which an invalid item loses only itself. */
function defineList<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(item.nullable().catch(null))
    .transform(items => items.filter(parsed => parsed !== null))
    .catch([]);
}

const recentEntries = defineList(
  z.object({
    first: verseId,
    last: verseId,
    readingPosition: verseId,
    updatedAt: timestamp,
  }),
);

const plan = z.union([
  z.object({kind: z.literal('ramadan'), hijriYear: z.int().min(1).max(9000)}),
  z.object({kind: z.literal('date'), finishDate: civilDate}),
]);

const khatm = z.object({
  verseId,
  // With a past date, today's portion starts at the khatm's verse.
  day: z
    .object({date: civilDate, startVerseId: verseId})
    .catch({date: '1970-01-01', startVerseId: FIRST_VERSE}),
  plan: plan.nullable().catch(null),
});

const schema: z.ZodType<ReadingProgress> = z.object({
  lastPosition: z
    .object({
      verseId,
      runStart: verseId.catch(LAST_VERSE),
      updatedAt: timestamp,
    })
    .nullable()
    .catch(null),
  khatm: khatm.nullable().catch(null),
  finishDates: defineList(civilDate),
  recents: z
    .object({readings: recentEntries, lookups: recentEntries})
    .catch({readings: [], lookups: []}),
});

function migratePlaces(fields: RecordFields, zone: string): RecordFields {
  const storedPlace = z.object({
    verse: verseId,
    from: verseId.nullable().catch(null),
    furthest: verseId.nullable().catch(null),
    earlierPages: z.number().min(0).catch(0),
    updatedAt: timestamp,
  });
  const places = defineList(storedPlace)
    .parse(fields.places)
    .map(place => ({
      ...place,
      from: place.from ?? place.verse,
      furthest: place.furthest ?? place.verse,
    }));
  return {...convertPlaces(places, zone)};
}

export function defineReadingRecord(
  clock: Clock,
): RecordDefinition<ReadingProgress> {
  return {
    key: 'reading',
    schema,
    migrations: {2: fields => migratePlaces(fields, clock.timeZone())},
    merge: mergeProgress,
  };
}
