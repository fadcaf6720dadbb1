/** Recitation joins a word that opens with a wasla to the one before, unless it pauses between them. */
const OPENS_WITH_WASLA = /^ٱ/;
const OPENS_WITH_HAMZA = /^[ءأإ]/;
/** A verb's wasla is read as i or u before two consonants. */
const OPENS_LIKE_VERB = /^(?!inn|ill|idh\b)[iu][^aiuāīū]{2}/;
const OPENS_WITH_ARTICLE = /^a(?:[^aiu]{1,2}-|ll(?:āh|a[dt]))/;
/** The Uthmani text attaches it to the next word. */
const VOCATIVE = /^(?:wa)?yā$/i;

/** Whether `word` resumes, after a pause, the joined words that come before `nextUthmaniWord`. */
function resumesJoinedWords(word: string, nextUthmaniWord = ''): boolean {
  return (
    OPENS_WITH_ARTICLE.test(word) ||
    (OPENS_LIKE_VERB.test(word) && !OPENS_WITH_HAMZA.test(nextUthmaniWord))
  );
}

/**
 * Converts indexes of a verse's transliterated words to those of the Uthmani words that they spell.
 * Returns none where the texts divide their words differently, as in "Alif lām mīm".
 */
export function toUthmaniWordIndexes(
  wordIndexes: ReadonlySet<number>,
  transliteration: string,
  uthmaniText: string,
): Set<number> {
  const uthmaniWords = uthmaniText.split(' ');
  const joinedRuns: number[][] = [];
  uthmaniWords.forEach((word, index) => {
    if (index > 0 && OPENS_WITH_WASLA.test(word)) {
      joinedRuns[joinedRuns.length - 1].push(index);
    } else {
      joinedRuns.push([index]);
    }
  });

  const uthmaniIndexes = new Set<number>();
  let runIndex = -1;
  transliteration.split(' ').forEach((word, index, words) => {
    const nextUthmaniWord = uthmaniWords[joinedRuns[runIndex + 1]?.[0]];
    const previousWord = words[index - 1] ?? '';
    const isInSameRun =
      VOCATIVE.test(previousWord) ||
      (previousWord.endsWith(',') && resumesJoinedWords(word, nextUthmaniWord));
    if (!isInSameRun) {
      runIndex += 1;
    }
    if (wordIndexes.has(index)) {
      joinedRuns[runIndex]?.forEach(uthmaniIndex =>
        uthmaniIndexes.add(uthmaniIndex),
      );
    }
  });
  return runIndex === joinedRuns.length - 1 ? uthmaniIndexes : new Set();
}
