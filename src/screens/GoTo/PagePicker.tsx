import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getPageRange, PAGE_COUNT, pageOf} from '../../domain/quran/structure';
import type {VerseId} from '../../types/quran';
import {NumberGrid} from './NumberGrid';

export function PagePicker({verseId}: {verseId: VerseId}): ReactElement {
  const {t} = useTranslation();
  return (
    <NumberGrid
      count={PAGE_COUNT}
      columnCount={5}
      currentNumber={pageOf(verseId)}
      getLabel={number => t('quran.page', {number})}
      getVerseId={page => getPageRange(page).first}
    />
  );
}
