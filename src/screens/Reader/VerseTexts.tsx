import type {ReactElement} from 'react';
import {ArabicText} from '../../components/ArabicText';
import {VerseTranslation} from '../../components/quran/editions/VerseTranslation';
import {VerseTransliteration} from '../../components/quran/editions/VerseTransliteration';
import {formatVerseText} from '../../domain/quran/verseText';
import {scriptFonts} from '../../theme';
import type {TextLayout} from './ReaderContext';
import type {VerseContent} from './verseContent';

interface Props {
  content: VerseContent;
  layout: TextLayout;
  /** See `VerseTranslation`. */
  isStandalone?: boolean;
}

/** A verse's Arabic, transliteration and translation, as siblings for the parent to space. */
export function VerseTexts({
  content: {arabic, transliteration, translation},
  layout: {script, translationId, arabicSize, translationSize},
  isStandalone,
}: Props): ReactElement {
  return (
    <>
      <ArabicText testID="arabic" font={scriptFonts[script]} size={arabicSize}>
        {formatVerseText(arabic.id, arabic.text, script)}
      </ArabicText>
      {transliteration && (
        <VerseTransliteration verse={transliteration} size={translationSize} />
      )}
      {translationId && translation && (
        <VerseTranslation
          editionId={translationId}
          verse={translation}
          size={translationSize}
          isStandalone={isStandalone}
        />
      )}
    </>
  );
}
