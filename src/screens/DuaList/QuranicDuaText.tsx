import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {ArabicText} from '../../components/ArabicText';
import {Loading} from '../../components/Loading';
import {EditionLabel} from '../../components/quran/editions/EditionLabel';
import {VerseTranslation} from '../../components/quran/editions/VerseTranslation';
import {getEdition} from '../../domain/quran/editions/registry';
import {
  FIRST_VERSE,
  hasBasmalaHeading,
  surahOf,
} from '../../domain/quran/structure';
import {formatVerseText} from '../../domain/quran/verseText';
import {useEditionVerses} from '../../hooks/useEditionVerses';
import {useSetting} from '../../hooks/useSetting';
import {scriptFonts} from '../../theme/type';
import type {QuranRange} from '../../types/duas';

/** The size of the other duas' translations. */
const TRANSLATION_SIZE = 16;

interface Props {
  range: QuranRange;
  translit: string;
}

/** Renders complete verses, because the translations' licences forbid modification. */
export function QuranicDuaText({range, translit}: Props): ReactElement {
  const {firstVerse, lastVerse} = range;
  const arabicSize = useSetting('arabicSize');
  const script = useSetting('script');
  const translationId = useSetting('translation');
  const {credit, direction, isCommentary} = getEdition(translationId);
  // Every dua has a translation, but a commentary is shown only on request.
  const isTranslated = useSetting('showTranslation') || !isCommentary;
  const basmala = useEditionVerses(script, FIRST_VERSE)?.[0];
  const arabicVerses = useEditionVerses(script, firstVerse, lastVerse);
  const translatedVerses = useEditionVerses(
    isTranslated ? translationId : null,
    firstVerse,
    lastVerse,
  );
  if (!basmala || !arabicVerses || !translatedVerses) {
    return <Loading />;
  }
  const surah = surahOf(firstVerse);
  return (
    <>
      {firstVerse === surah.firstVerse && hasBasmalaHeading(surah) && (
        <ArabicText font={scriptFonts[script]} size={arabicSize} align="center">
          {basmala.text}
        </ArabicText>
      )}
      <ArabicText font={scriptFonts[script]} size={arabicSize}>
        {arabicVerses
          .map(({id, text}) => formatVerseText(id, text, script))
          .join(' ')}
      </ArabicText>
      <AppText color="primary">{translit}</AppText>
      {translatedVerses.map(verse => (
        <VerseTranslation
          key={verse.id}
          editionId={translationId}
          verse={verse}
          size={TRANSLATION_SIZE}
          isStandalone={verse.id === firstVerse}
        />
      ))}
      {isTranslated && (
        <EditionLabel direction={direction}>{credit}</EditionLabel>
      )}
    </>
  );
}
