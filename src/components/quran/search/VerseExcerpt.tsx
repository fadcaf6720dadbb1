import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {removeMarkers} from '../../../domain/quran/editions/footnotes';
import {
  buildExcerpt,
  type ExcerptRun,
} from '../../../domain/quran/search/excerpt';
import {
  removeVerseEnding,
  toIndoPakWordIndexes,
} from '../../../domain/quran/search/indoPakWords';
import {RANK} from '../../../domain/quran/search/matches';
import type {SearchSource} from '../../../domain/quran/search/searchIndexes';
import {toUthmaniWordIndexes} from '../../../domain/quran/search/transliteratedWords';
import type {MatchGroup} from '../../../domain/quran/search/verses';
import {useEditionVerses} from '../../../hooks/useEditionVerses';
import {useSetting} from '../../../hooks/useSetting';
import {space} from '../../../theme';
import type {VerseId} from '../../../types/quran';
import {EditionExcerpt, ScriptExcerpt} from './ExcerptText';

const MAX_WORD_COUNTS: Record<SearchSource, {opening: number; match: number}> =
  {
    quran: {opening: 5, match: 14},
    transliteration: {opening: 5, match: 10},
    translation: {opening: 12, match: 28},
  };

/** Stands for the words while they load, so that a list does not mount a crowd of empty cards. */
const PLACEHOLDER_HEIGHT = 100;

interface Props {
  verseId: VerseId;
  group?: MatchGroup;
}

/** The words around a match in the text that has it, and the opening words of the other shown texts. */
export function VerseExcerpt({verseId, group}: Props): ReactElement {
  const script = useSetting('script');
  const translationId = useSetting('translation');
  const showsTranslation =
    useSetting('showTranslation') || group?.source === 'translation';
  const showsTransliteration =
    useSetting('showTransliteration') || group?.source === 'transliteration';
  const arabic = useEditionVerses(script, verseId);
  const translation = useEditionVerses(
    showsTranslation ? translationId : null,
    verseId,
  );
  const transliteration = useEditionVerses(
    showsTransliteration ? 'transliteration' : null,
    verseId,
  );
  // The transliteration's words are aligned with the Uthmani ones, whichever script is shown.
  const uthmani = useEditionVerses(
    group?.source === 'transliteration' ? 'uthmani' : null,
    verseId,
  );
  if (!arabic || !translation || !transliteration || !uthmani) {
    return <View style={styles.placeholder} />;
  }

  const highlights: Partial<Record<SearchSource, Set<number>>> = group
    ? {[group.source]: group.findWordIndexes(verseId)}
    : {};
  if (highlights.transliteration) {
    highlights.quran = toUthmaniWordIndexes(
      highlights.transliteration,
      transliteration[0].text,
      uthmani[0].text,
    );
  }
  if (highlights.quran && script === 'indopak') {
    highlights.quran = toIndoPakWordIndexes(verseId, highlights.quran);
  }
  const arabicText =
    script === 'indopak' ? removeVerseEnding(arabic[0].text) : arabic[0].text;

  function buildRuns(source: SearchSource, text: string): ExcerptRun[] {
    const {opening, match} = MAX_WORD_COUNTS[source];
    const wordIndexes = highlights[source] ?? new Set();
    return buildExcerpt(text, wordIndexes, {
      maxWordCount: wordIndexes.size > 0 ? match : opening,
      showsEveryMatch: group?.rank === RANK.apart,
    });
  }

  return (
    <View style={styles.texts}>
      <ScriptExcerpt script={script} runs={buildRuns('quran', arabicText)} />
      {showsTransliteration && (
        <EditionExcerpt
          editionId="transliteration"
          runs={buildRuns('transliteration', transliteration[0].text)}
        />
      )}
      {showsTranslation && !translation[0].isWithheld && (
        <EditionExcerpt
          editionId={translationId}
          runs={buildRuns(
            'translation',
            removeMarkers(translationId, translation[0].text),
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A press is lost if its target unmounts, so the placeholder must not be the target.
  placeholder: {height: PLACEHOLDER_HEIGHT, pointerEvents: 'none'},
  texts: {gap: space.xs},
});
