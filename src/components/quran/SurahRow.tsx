import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Surah} from '../../types/quran';
import {surahFacts} from './labels';
import {NumberedRow} from './NumberedRow';

export function SurahRow({
  surah,
  testID,
}: {
  surah: Surah;
  testID: string;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <NumberedRow
      testID={testID}
      number={surah.number}
      title={surah.nameEn}
      detail={`${surah.meaning}\n${surahFacts(t, surah)}`}
      arabic={surah.nameAr}
      opens={surah.firstVerse}
    />
  );
}
