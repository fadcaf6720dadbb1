import type {AccessibilityProps, GestureResponderEvent} from 'react-native';
import type {VerseId} from '../../types/quran';
import type {VerseRange} from '../../types/reading';

export interface VerseGestures {
  onPressIn(): void;
  onPress(event?: GestureResponderEvent): void;
  onLongPress(): void;
}

export type VerseAccessibilityProps = Required<
  Pick<
    AccessibilityProps,
    'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'
  >
>;

/** What each of the reader's views reports to the visit that shows it. */
export interface ReaderActions {
  getGestures(verseId: VerseId): VerseGestures;
  /** The screen-reader actions: bookmark, copy, share and the verse's sheet. */
  getAccessibilityProps(verseId: VerseId): VerseAccessibilityProps;
  /** Reports a scroll or a page turn. `findPosition` gets the previous reading position, and returns the new one. */
  reportScroll(findPosition: (previous: VerseId) => VerseId): void;
  /** Call it after the first layout and after each `reportScroll`. See `Viewport.visible`. */
  reportVisibleVerses(visible: VerseRange): void;
}
