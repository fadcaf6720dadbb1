import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BookmarksUnavailable} from '../../components/bookmarks/BookmarksUnavailable';
import {NoteField} from '../../components/bookmarks/NoteField';
import {VerseOpening} from '../../components/bookmarks/VerseOpening';
import {Button} from '../../components/Button';
import {VerseTranslation} from '../../components/quran/editions/VerseTranslation';
import {verseTitle} from '../../components/quran/labels';
import {Sheet} from '../../components/Sheet';
import {useServices} from '../../contexts/ServicesContext';
import {getTextEdition} from '../../domain/quran/editions/registry';
import {useEditionVerses} from '../../hooks/useEditionVerses';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useLoadStatus} from '../../hooks/useLoadStatus';
import {useSetting} from '../../hooks/useSetting';
import {space} from '../../theme';
import type {VerseId} from '../../types/quran';
import {VerseSheetActions} from './VerseSheetActions';

/** A longer translation would push the actions out of view, so it follows them. */
const MAX_LEADING_TRANSLATION_LENGTH = 240;

interface Props {
  verseId: VerseId;
  onClose(): void;
}

/** Shows the chosen translation whether or not the reader does. */
export function VerseSheet({verseId, onClose}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {bookmarks, khatm} = useServices();
  const {status, retry} = useLoadStatus(bookmarks);
  const editionId = useSetting('translation');
  const translationSize = useSetting('translationSize');
  const verse = useEditionVerses(editionId, verseId)?.[0];
  const isKeyboardVisible = useIsKeyboardVisible();
  if (!verse) {
    return null;
  }
  // Above the keyboard there is room for the note only.
  const isTranslationLeading =
    !isKeyboardVisible && verse.text.length <= MAX_LEADING_TRANSLATION_LENGTH;
  const verseText = (
    <View>
      <VerseOpening verseId={verseId} size={22} />
      <VerseTranslation
        isStandalone
        editionId={editionId}
        verse={verse}
        size={translationSize}
      />
      <AppText variant="caption" color="muted" style={styles.translator}>
        {getTextEdition(editionId, verse).name}
      </AppText>
    </View>
  );
  return (
    <Sheet title={verseTitle(verseId)} onClose={onClose}>
      {isTranslationLeading && verseText}
      {status === 'ready' && <NoteField verseId={verseId} />}
      {status === 'unavailable' && <BookmarksUnavailable onRetry={retry} />}
      <View style={styles.actions}>
        <VerseSheetActions verseId={verseId} onClose={onClose} />
        <Button
          kind="tonal"
          icon="flag-outline"
          label={t('quran.khatm.moveHere')}
          onPress={() => {
            onClose();
            khatm.moveTo(verseId);
          }}
        />
      </View>
      {!isTranslationLeading && verseText}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  translator: {padding: space.xs, paddingBottom: 0},
  actions: {gap: space.s},
});
