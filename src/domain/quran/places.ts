import type {VerseId} from '../../types/quran';
import type {ReadingPlace} from '../../types/reading';
import {FIRST_VERSE, LAST_VERSE, PAGE_STARTS, pagesBefore} from './structure';

/** Most recently read first, so the first is where "Continue reading" leads. */
export type Places = readonly ReadingPlace[];

/** The current place and four others. */
export const MAX_PLACES = 5;

/** More than any look-up reads. */
const SITTING_PAGES = 5;

export function pagesRead({
  earlierPages,
  from,
  furthest,
}: ReadingPlace): number {
  return earlierPages + pagesBefore(furthest) - pagesBefore(from);
}

export const isFinished = ({verse}: ReadingPlace): boolean =>
  verse === LAST_VERSE;

/** How far through the Quran a place is, from 0 to 1. */
export function progressOf(place: ReadingPlace): number {
  return isFinished(place) ? 1 : pagesBefore(place.verse) / PAGE_STARTS.length;
}

/** The place with the most reading behind it; of equals, the older. */
export function readThroughOf(places: Places): ReadingPlace | undefined {
  return places.reduceRight<ReadingPlace | undefined>(
    (most, place) =>
      pagesRead(place) > (most ? pagesRead(most) : 0) ? place : most,
    undefined,
  );
}

/** Of places that stand at one verse, keeps the most read. The current one may move on, so it stays apart. */
function withoutTwins([current, ...others]: Places): Places {
  const kept = others.filter(place => {
    const twins = others.filter(({verse}) => verse === place.verse);
    return place === (readThroughOf(twins) ?? twins[0]);
  });
  return [current, ...kept];
}

/**
 * Evicts the oldest of `places` beyond `MAX_PLACES`. Besides the current place and the read-through,
 * it retains the second most read, because one long scroll in a lookup can outrank the real read-through.
 */
function evictOldestPlaces(places: Places): Places {
  const readThrough = readThroughOf(places);
  const unfinishedReadThrough = readThroughOf(
    places.filter(place => !isFinished(place)),
  );
  const secondMostRead = readThroughOf(
    places.filter(
      place =>
        place !== readThrough &&
        place !== unfinishedReadThrough &&
        pagesRead(place) >= SITTING_PAGES,
    ),
  );
  const retained = new Set([
    places[0],
    readThrough,
    unfinishedReadThrough,
    secondMostRead,
  ]);
  const evictable = places.filter(place => !retained.has(place));
  const freeSlotCount = MAX_PLACES - (places.length - evictable.length);
  const evicted = evictable.slice(freeSlotCount);
  return places.filter(place => !evicted.includes(place));
}

export function withoutPlace(places: Places, id: number): Places {
  return places.filter(place => place.id !== id);
}

/** Puts a place, new or changed, at `index`: by default, as the current one. */
export function withPlace(
  places: Places,
  place: ReadingPlace,
  index = 0,
): Places {
  const others = withoutPlace(places, place.id);
  return evictOldestPlaces(
    withoutTwins([...others.slice(0, index), place, ...others.slice(index)]),
  );
}

export function placeAt(verse: VerseId, id: number, now: number): ReadingPlace {
  return {
    id,
    verse,
    from: verse,
    furthest: verse,
    earlierPages: 0,
    updatedAt: now,
  };
}

/**
 * Moves a place by reading. Someone who opens each day's juz from the list
 * starts a new place daily, so a whole sitting that picks up where another
 * place stopped takes over the reading behind that one.
 */
export function readOn(
  place: ReadingPlace,
  verse: VerseId,
  places: Places,
  now: number,
): ReadingPlace {
  const furthest = Math.max(place.furthest, verse);
  const start = pagesBefore(place.from);
  const inherited =
    pagesBefore(furthest) - start < SITTING_PAGES
      ? []
      : places
          .filter(
            other =>
              other.from < place.from &&
              Math.abs(pagesBefore(other.verse) - start) <= 1,
          )
          .map(other => other.earlierPages + start - pagesBefore(other.from));
  return {
    ...place,
    verse,
    furthest,
    earlierPages: Math.max(place.earlierPages, ...inherited),
    updatedAt: now,
  };
}

/** Returns a place to 1:1 with its reading still behind it, so that it stays the read-through. */
export function begunAgain(place: ReadingPlace, now: number): ReadingPlace {
  return {
    ...placeAt(FIRST_VERSE, place.id, now),
    earlierPages: pagesRead(place),
  };
}
