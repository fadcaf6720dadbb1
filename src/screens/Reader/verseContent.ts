import {useServices} from '../../contexts/ServicesContext';
import type {EditionId} from '../../domain/quran/editions/registry';
import {useCached} from '../../hooks/useCached';
import type {Editions} from '../../services/quran/editions';
import type {EditionVerse} from '../../types/edition';
import type {VerseId} from '../../types/quran';
import type {TextLayout} from './ReaderContext';

/** One verse in each edition that a layout shows. */
export interface VerseContent {
  arabic: EditionVerse;
  transliteration: EditionVerse | null;
  translation: EditionVerse | null;
}

/** Returns undefined until the verse is loaded in every edition of `layout`. */
export function getVerseContent(
  editions: Editions,
  {script, showTransliteration, translationId}: TextLayout,
  verseId: VerseId,
): VerseContent | undefined {
  const arabic = editions.get(script, verseId);
  const transliteration = showTransliteration
    ? editions.get('transliteration', verseId)
    : null;
  const translation = translationId && editions.get(translationId, verseId);
  return arabic && transliteration !== undefined && translation !== undefined
    ? {arabic, transliteration, translation}
    : undefined;
}

function listEditionIds(layout: TextLayout): EditionId[] {
  const editionIds: (EditionId | null)[] = [
    layout.script,
    layout.showTransliteration ? 'transliteration' : null,
    layout.translationId,
  ];
  return editionIds.filter(editionId => editionId !== null);
}

/** Returns undefined until the whole range is loaded, so that a row never changes height after it mounts. */
export function useVerseContents(
  layout: TextLayout,
  firstVerseId: VerseId,
  lastVerseId: VerseId = firstVerseId,
): VerseContent[] | undefined {
  const {editions} = useServices();
  const contents = Array.from(
    {length: lastVerseId - firstVerseId + 1},
    (_, index) => getVerseContent(editions, layout, firstVerseId + index),
  );
  return useCached(
    contents.every(content => content !== undefined) ? contents : undefined,
    () =>
      Promise.all(
        listEditionIds(layout).map(editionId =>
          editions.load(editionId, firstVerseId, lastVerseId),
        ),
      ),
  );
}
