import {z} from 'zod';
import {
  begunAgain,
  placeAt,
  readOn,
  withoutPlace,
  withPlace,
  type Places,
} from '../../domain/quran/places';
import {
  citationOf,
  FIRST_VERSE,
  LAST_VERSE,
} from '../../domain/quran/structure';
import {i18n} from '../../locales';
import type {VerseId} from '../../types/quran';
import type {ReadingPlace} from '../../types/reading';
import type {Store} from '../../types/store';
import type {Core} from '../core';

const verseId = z.int().min(FIRST_VERSE).max(LAST_VERSE);

/** Only a damaged verse loses a place, and then only that place. */
const storedPlace = z
  .object({
    id: z.int().nullable().catch(null),
    verse: verseId,
    from: verseId.nullable().catch(null),
    furthest: verseId.nullable().catch(null),
    earlierPages: z.number().min(0).catch(0),
    updatedAt: z.number().catch(0),
  })
  .transform((place): ReadingPlace => ({
    ...place,
    id: place.id ?? -place.verse,
    from: place.from ?? place.verse,
    furthest: place.furthest ?? place.verse,
  }));

const schema: z.ZodType<{places: Places}> = z.object({
  places: z
    .array(storedPlace.nullable().catch(null))
    .transform(places => places.filter(place => place !== null))
    .catch([]),
});

export interface ReadingPlaces extends Store<Places> {
  /** Starts a place at a verse, and gives its id. */
  jump(verse: VerseId): number;
  /** Moves a place, and makes it the current one. */
  readOn(id: number, verse: VerseId): void;
  beginAgain(id: number): void;
  /** Offers Undo. */
  remove(place: ReadingPlace): void;
}

export function openReadingPlaces({
  storage,
  notices,
  device: {clock},
}: Core): ReadingPlaces {
  const record = storage.openRecord({key: 'reading', schema});
  const get = (): Places => record.get().places;
  let lastId = Math.max(0, ...get().map(({id}) => id));

  const put = (place: ReadingPlace, index?: number): void => {
    record.update({places: withPlace(get(), place, index)});
  };
  const change = (
    id: number,
    changed: (place: ReadingPlace) => ReadingPlace,
  ): void => {
    const place = get().find(candidate => candidate.id === id);
    if (place) {
      put(changed(place));
    }
  };

  return {
    get,
    subscribe: record.subscribe,
    jump(verse) {
      put(placeAt(verse, ++lastId, clock.now()));
      return lastId;
    },
    readOn: (id, verse) =>
      change(id, place => readOn(place, verse, get(), clock.now())),
    beginAgain: id => change(id, place => begunAgain(place, clock.now())),
    remove(place) {
      const index = get().indexOf(place);
      record.update({places: withoutPlace(get(), place.id)});
      notices.show({
        text: i18n.t('quran.places.removed', {
          citation: citationOf(place.verse),
        }),
        action: {label: i18n.t('common.undo'), run: () => put(place, index)},
      });
    },
  };
}
