import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ArabicText} from '../../components/ArabicText';
import {Loading} from '../../components/Loading';
import {hasBasmalaHeading, surahOf} from '../../domain/quran/structure';
import {BASMALA, withOrnament} from '../../domain/quran/verseText';
import {useSetting} from '../../hooks/useSetting';
import {useVerses} from '../../hooks/useVerses';
import type {QuranRange} from '../../types/duas';
import {DuaText} from './DuaText';

interface Props {
  range: QuranRange;
  translit: string;
}

/** Renders complete verses, because the translation's licence forbids modification. */
export function QuranicDuaText({range, translit}: Props): ReactElement {
  const {t} = useTranslation();
  const arabicSize = useSetting('arabicSize');
  const translationId = useSetting('translation');
  const verses = useVerses(range.firstVerse, range.lastVerse);
  if (!verses) {
    return <Loading />;
  }
  const surah = surahOf(range.firstVerse);
  return (
    <>
      {range.firstVerse === surah.firstVerse && hasBasmalaHeading(surah) && (
        <ArabicText font="quran" size={arabicSize} align="center">
          {BASMALA}
        </ArabicText>
      )}
      <DuaText
        font="quran"
        ar={verses.map(withOrnament).join(' ')}
        translit={translit}
        en={verses.map(verse => verse[translationId]).join(' ')}
      />
      <AppText variant="caption" color="muted">
        {t(`quran.translations.${translationId}.credit`)}
      </AppText>
    </>
  );
}
