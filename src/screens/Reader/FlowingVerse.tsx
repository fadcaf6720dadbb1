import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {verseTestId} from '../../components/quran/labels';
import {useServices} from '../../contexts/ServicesContext';
import {withOrnament} from '../../domain/quran/verseText';
import {themedStyles} from '../../hooks/themedStyles';
import {useStorePart} from '../../hooks/useStore';
import type {Verse} from '../../types/quran';
import {useReader} from './ReaderContext';

/** A verse inside a passage. The one that reading resumed at is green; a bookmarked one is highlighted. */
export function FlowingVerse({verse}: {verse: Verse}): ReactElement {
  const {bookmarks, device} = useServices();
  const {start, getGestures} = useReader();
  const styles = useStyles();
  const marked = useStorePart(bookmarks, marks => marks?.has(verse.id));
  return (
    <device.MeasuredText
      testID={verseTestId('verse', verse.id)}
      // Screen readers reach a nested Text only as a link.
      role="link"
      style={[verse.id === start && styles.resumed, marked && styles.marked]}
      {...getGestures(verse.id)}
    >
      {withOrnament(verse)}
    </device.MeasuredText>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    resumed: {color: colors.primary},
    marked: {backgroundColor: colors.tint},
  }),
);
