import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {verseTestId} from '../../components/quran/labels';
import {useServices} from '../../contexts/ServicesContext';
import {themedStyles} from '../../hooks/themedStyles';
import {useStorePart} from '../../hooks/useStore';
import type {VerseId} from '../../types/quran';
import {useReader} from './ReaderContext';

interface Props {
  verseId: VerseId;
  text: string;
}

/** A verse inside a passage. The one that reading resumed at is green; a bookmarked one is highlighted. */
export function FlowingVerse({verseId, text}: Props): ReactElement {
  const {bookmarks, device} = useServices();
  const {startVerseId, getGestures} = useReader();
  const styles = useStyles();
  const isBookmarked = useStorePart(
    bookmarks,
    all => all?.has(verseId) ?? false,
  );
  return (
    <device.MeasuredText
      testID={verseTestId('verse', verseId)}
      // iOS would highlight the verse at the start of every scroll.
      suppressHighlighting
      style={[
        verseId === startVerseId && styles.resumed,
        isBookmarked && styles.bookmarked,
      ]}
      {...getGestures(verseId)}
    >
      {text}
    </device.MeasuredText>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    resumed: {color: colors.primary},
    bookmarked: {backgroundColor: colors.tint},
  }),
);
