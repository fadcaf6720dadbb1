import {useState, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, space} from '../../theme';
import type {VerseId} from '../../types/quran';
import {MAX_NOTE_LENGTH} from '../../types/reading';
import {AppText} from '../AppText';
import {getDirectionStyle} from './getDirectionStyle';

interface Props {
  verseId: VerseId;
  ref?: Ref<TextInput>;
}

const countCharacters = (text: string): number => Array.from(text).length;

/** Saves every edit, so no way of closing its sheet loses text. Mount it only once the bookmarks are loaded. */
export function NoteField({verseId, ref}: Props): ReactElement {
  const {t} = useTranslation();
  const {bookmarks} = useServices();
  const {colors} = useTheme();
  const styles = useStyles();
  const [text, setText] = useState(bookmarks.get()?.get(verseId)?.note ?? '');
  const [refusedLength, setRefusedLength] = useState<number>();
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const isExpanded = hasBeenFocused || text !== '';
  const limit = MAX_NOTE_LENGTH;

  function changeText(edited: string): void {
    const length = countCharacters(edited);
    // A restore can join two notes into one over the limit, which must still be editable.
    if (length > Math.max(limit, countCharacters(text))) {
      setRefusedLength(length);
      return;
    }
    setRefusedLength(undefined);
    setText(edited);
    bookmarks.setNote(verseId, edited);
  }

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="smallStrong" color="heading">
          {t('quran.bookmarks.note.label')}
        </AppText>
        {text !== '' && (
          <AppText variant="caption" color="muted">
            {t('quran.bookmarks.note.length', {
              length: countCharacters(text),
              limit,
            })}
          </AppText>
        )}
      </View>
      <TextInput
        multiline
        testID="note-input"
        ref={ref}
        aria-label={t('quran.bookmarks.note.label')}
        placeholder={t('quran.bookmarks.note.placeholder')}
        placeholderTextColor={colors.muted}
        selectionColor={colors.artwork}
        value={text}
        style={[
          styles.input,
          isExpanded && styles.expanded,
          refusedLength !== undefined && styles.invalid,
          getDirectionStyle(text),
        ]}
        onFocus={() => setHasBeenFocused(true)}
        onChangeText={changeText}
      />
      {refusedLength !== undefined && (
        <AppText role="alert" variant="small" color="danger">
          {t('quran.bookmarks.note.tooLong', {length: refusedLength, limit})}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, type, largeText}) =>
  StyleSheet.create({
    field: {gap: space.xs},
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: space.s,
    },
    input: {
      height: largeText ? 64 : 48,
      padding: space.s + space.xs,
      borderRadius: radius.m,
      borderWidth: 1,
      borderColor: colors.outline,
      fontFamily: type.small.fontFamily,
      fontSize: type.small.fontSize,
      color: colors.text,
      textAlignVertical: 'top',
    },
    expanded: {height: largeText ? 160 : 120},
    invalid: {borderColor: colors.danger},
  }),
);
