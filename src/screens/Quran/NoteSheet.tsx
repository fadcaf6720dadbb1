import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {NoteField} from '../../components/bookmarks/NoteField';
import {Button} from '../../components/Button';
import {verseTitle} from '../../components/quran/labels';
import {Sheet} from '../../components/Sheet';
import type {VerseId} from '../../types/quran';

interface Props {
  verseId: VerseId;
  onClose(): void;
}

export function NoteSheet({verseId, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const inputRef = useRef<TextInput>(null);
  return (
    <Sheet
      title={verseTitle(verseId)}
      onOpen={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      <NoteField ref={inputRef} verseId={verseId} />
      <Button label={t('quran.bookmarks.note.done')} onPress={onClose} />
    </Sheet>
  );
}
