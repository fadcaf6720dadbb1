import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {getDirectionStyle} from '../../components/bookmarks/getDirectionStyle';
import {VerseOpening} from '../../components/bookmarks/VerseOpening';
import {IconButton} from '../../components/IconButton';
import {EditionText} from '../../components/quran/editions/EditionText';
import {verseTestId, verseTitle} from '../../components/quran/labels';
import {useOpenReader} from '../../components/quran/useOpenReader';
import {Tappable} from '../../components/Tappable';
import {useServices} from '../../contexts/ServicesContext';
import {removeMarkers} from '../../domain/quran/editions/footnotes';
import {getTextEdition} from '../../domain/quran/editions/registry';
import {citationOf} from '../../domain/quran/structure';
import {themedStyles} from '../../hooks/themedStyles';
import {useEditionVerses} from '../../hooks/useEditionVerses';
import {useSetting} from '../../hooks/useSetting';
import {useStorePart} from '../../hooks/useStore';
import {radius, space} from '../../theme';
import type {VerseId} from '../../types/quran';

function TranslationOpening({verseId}: {verseId: VerseId}): ReactElement {
  const chosenId = useSetting('translation');
  const verse = useEditionVerses(chosenId, verseId)?.[0];
  const editionId = verse ? getTextEdition(chosenId, verse).id : chosenId;
  return (
    <EditionText
      editionId={editionId}
      size={13}
      color="muted"
      numberOfLines={1}
    >
      {verse ? removeMarkers(editionId, verse.text) : '\u00a0'}
    </EditionText>
  );
}

interface Props {
  verseId: VerseId;
  onEditNote(verseId: VerseId): void;
}

export function BookmarkRow({verseId, onEditNote}: Props): ReactElement {
  const {t} = useTranslation();
  const {bookmarks} = useServices();
  const openReader = useOpenReader();
  const styles = useStyles();
  const showTranslation = useSetting('showTranslation');
  const note = useStorePart(bookmarks, items => items?.get(verseId)?.note);
  const citation = citationOf(verseId);
  return (
    <View style={styles.row}>
      <Tappable
        testID={verseTestId('bookmark', verseId)}
        style={styles.content}
        onPress={() => openReader({verse: verseId})}
      >
        <AppText variant="smallStrong" color="heading" style={styles.title}>
          {verseTitle(verseId)}
        </AppText>
        {showTranslation ? (
          <TranslationOpening verseId={verseId} />
        ) : (
          <VerseOpening verseId={verseId} size={16} />
        )}
        {note ? (
          <View style={styles.note}>
            <AppText
              variant="small"
              numberOfLines={2}
              style={getDirectionStyle(note)}
            >
              {note}
            </AppText>
          </View>
        ) : null}
      </Tappable>
      <View style={styles.actions}>
        <IconButton
          icon={note ? 'note-edit-outline' : 'note-plus-outline'}
          color={note ? 'primary' : 'muted'}
          label={t(`quran.bookmarks.note.${note ? 'edit' : 'add'}`, {citation})}
          onPress={() => onEditNote(verseId)}
        />
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('quran.bookmarks.delete', {citation})}
          onPress={() => bookmarks.toggle(verseId)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      marginHorizontal: space.m,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    content: {flex: 1, paddingVertical: space.s},
    title: {paddingHorizontal: space.xs},
    note: {
      marginTop: space.xs,
      paddingHorizontal: space.s,
      paddingVertical: space.xs,
      borderRadius: radius.s,
      backgroundColor: colors.soft,
    },
    actions: {
      flexDirection: largeText ? 'column' : 'row',
      marginTop: space.xs,
      marginRight: -space.s,
    },
  }),
);
