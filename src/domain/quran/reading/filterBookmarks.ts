import type {VerseId} from '../../../types/quran';
import type {VerseBookmark} from '../../../types/reading';
import {foldText} from '../search/fold';
import {findSurahs} from '../search/surahs';
import {referenceOf, surahOf} from '../structure';

// Folding thousands of notes on every keystroke would stall typing.
const foldedNotes = new WeakMap<VerseBookmark, string>();

function getFoldedNote(bookmark: VerseBookmark): string {
  const note = foldedNotes.get(bookmark) ?? foldText(bookmark.note);
  foldedNotes.set(bookmark, note);
  return note;
}

const isNumber = (term: string): boolean => /^\d+$/.test(term);

/** One number is a surah or an ayah. Of two, the second may be incomplete: "2:25" also matches 2:255. */
function matchesNumbers(verseId: VerseId, numbers: number[]): boolean {
  const {surah, ayah} = referenceOf(verseId);
  const [first, second] = numbers;
  switch (numbers.length) {
    case 0:
      return true;
    case 1:
      return first === surah || first === ayah;
    case 2:
      return first === surah && String(ayah).startsWith(String(second));
    default:
      return false;
  }
}

/** Keeps the bookmarks whose note, reference and surah name together match `query`. */
export function filterBookmarks(
  bookmarks: VerseBookmark[],
  query: string,
): VerseBookmark[] {
  if (query.trim() === '') {
    return bookmarks;
  }
  const phrase = foldText(query);
  if (phrase === '') {
    return bookmarks.filter(({note}) => note.includes(query.trim()));
  }
  const terms = phrase.split(' ');
  const numbers = terms.filter(isNumber).map(Number);
  const words = terms.filter(term => !isNumber(term));
  const namedSurahs = findSurahs(words.join(' '), false).surahs;
  const surahsByWord = words.map(word => findSurahs(word, false).surahs);
  return bookmarks.filter(bookmark => {
    const note = bookmark.note && getFoldedNote(bookmark);
    const surah = surahOf(bookmark.verseId);
    const matchesWords =
      namedSurahs.includes(surah) ||
      words.every(
        (word, index) =>
          note.includes(word) || surahsByWord[index].includes(surah),
      );
    return (
      note.includes(phrase) ||
      (matchesWords && matchesNumbers(bookmark.verseId, numbers))
    );
  });
}
