import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import {themedStyles} from '../../hooks/themedStyles';
import {useEditionVerses} from '../../hooks/useEditionVerses';
import {fonts} from '../../theme';
import type {VerseId} from '../../types/quran';
import {ArabicText} from '../ArabicText';

const WORD_COUNT = 5;

interface Props {
  verseId: VerseId;
  size: number;
}

/** A verse's first words in Arabic. It is one blank line while they load. */
export function VerseOpening({verseId, size}: Props): ReactElement {
  const styles = useStyles();
  const text = useEditionVerses('uthmani', verseId)?.[0].text ?? '\u00a0';
  const words = text.split(' ');
  return (
    <ArabicText font="quran" size={size}>
      {words.slice(0, WORD_COUNT).join(' ')}
      {words.length > WORD_COUNT && (
        <Text style={styles.ellipsis}>{'\u00a0…'}</Text>
      )}
    </ArabicText>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    // The Quran font has no punctuation.
    ellipsis: {fontFamily: fonts.regular, color: colors.muted},
  }),
);
