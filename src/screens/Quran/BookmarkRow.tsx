import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {verseTestId} from '../../components/quran/labels';
import {VerseCard} from '../../components/quran/VerseCard';
import {useServices} from '../../contexts/ServicesContext';
import {citationOf} from '../../domain/quran/structure';
import type {VerseId} from '../../types/quran';

export function BookmarkRow({verse}: {verse: VerseId}): ReactElement {
  const {t} = useTranslation();
  const {bookmarks} = useServices();
  return (
    <VerseCard
      testID={verseTestId('bookmark', verse)}
      verse={verse}
      action={
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('quran.bookmarks.delete', {citation: citationOf(verse)})}
          onPress={() => bookmarks.toggle(verse)}
        />
      }
    />
  );
}
