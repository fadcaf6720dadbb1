import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useReader} from './ReaderContext';

export function EndOfQuran(): ReactElement {
  const {t} = useTranslation();
  const {beginAgain} = useReader();
  return (
    <EmptyState
      icon="book-check-outline"
      title={t('quran.reader.end')}
      hint={t('quran.reader.endHint')}
    >
      <Button
        icon="restart"
        label={t('quran.places.beginAgain')}
        onPress={beginAgain}
      />
    </EmptyState>
  );
}
