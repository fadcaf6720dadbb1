import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {verseTestId} from '../../components/quran/labels';
import {useServices} from '../../contexts/ServicesContext';
import {citationOf} from '../../domain/quran/structure';
import type {VerseBounds} from '../../domain/quran/verseBounds';
import {useStore} from '../../hooks/useStore';
import {i18n} from '../../locales';
import {space} from '../../theme';
import type {Store} from '../../types/store';
import {useReader} from './ReaderContext';
import type {VerseContent} from './verseContent';

interface Props {
  contents: VerseContent[];
  /** Empty until the passage is laid out. */
  verseBounds: Store<VerseBounds[]>;
}

/**
 * A passage as a screen reader gets it: one invisible strip behind the text for each verse. A
 * nested Text is not a native view, so it can have no accessibility actions of its own.
 */
export function AccessiblePassage({
  contents,
  verseBounds,
}: Props): ReactElement[] {
  const {getAccessibilityProps, getGestures} = useReader();
  const bookmarks = useStore(useServices().bookmarks);
  return useStore(verseBounds).map(
    ({verseId, stripTop, stripBottom}, index) => {
      const gestures = getGestures(verseId);
      const status = bookmarks?.has(verseId)
        ? ` ${i18n.t('quran.bookmarks.marked')}`
        : '';
      return (
        <Pressable
          key={verseId}
          testID={verseTestId('accessible-verse', verseId)}
          role="button"
          accessibilityLanguage="ar"
          aria-label={`${citationOf(verseId)}${status} ${contents[index].arabic.text}`}
          style={[
            styles.strip,
            {top: stripTop, height: stripBottom - stripTop},
          ]}
          {...gestures}
          {...getAccessibilityProps(verseId)}
          // Without this VoiceOver taps the strip's centre, where another verse's words may be.
          onAccessibilityTap={() => {
            gestures.onPressIn();
            gestures.onPress();
          }}
        />
      );
    },
  );
}

const styles = StyleSheet.create({
  // As wide as the text, which covers it, so that no touch reaches it.
  strip: {position: 'absolute', left: space.m, right: space.m},
});
