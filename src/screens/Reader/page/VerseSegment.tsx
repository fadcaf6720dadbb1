import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {verseTestId} from '../../../components/quran/labels';
import {useServices} from '../../../contexts/ServicesContext';
import {themedStyles} from '../../../hooks/themedStyles';
import {useStorePart} from '../../../hooks/useStore';
import type {LineSegment} from '../../../types/mushaf';
import {LONG_PRESS_DELAY_MS, PRESS_DELAY_MS} from '../pressDelays';
import {usePageContext} from './PageContext';

interface Props {
  segment: LineSegment;
  width: number;
}

/** The touch target and highlight behind the words that one verse has on one line. */
export function VerseSegment({
  segment: {verseId, startsVerse},
  width,
}: Props): ReactElement {
  const {bookmarks} = useServices();
  const {actions, pressedVerseId} = usePageContext();
  const styles = useStyles();
  const isBookmarked = useStorePart(bookmarks, all => all?.has(verseId));
  const isPressed = useStorePart(pressedVerseId, id => id === verseId);
  const gestures = actions.getGestures(verseId);
  return (
    <Pressable
      testID={verseTestId(startsVerse ? 'verse' : 'continuation', verseId)}
      accessible={false}
      focusable={false}
      tabIndex={-1}
      unstable_pressDelay={PRESS_DELAY_MS}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={[
        styles.segment,
        {width},
        isBookmarked && styles.bookmarked,
        isPressed && styles.pressed,
      ]}
      {...gestures}
      onPressIn={() => {
        gestures.onPressIn();
        pressedVerseId.set(verseId);
      }}
      onPressOut={() => pressedVerseId.set(null)}
    />
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    segment: {borderRadius: 4},
    bookmarked: {backgroundColor: colors.tint},
    pressed: {backgroundColor: colors.pressed},
  }),
);
