import {useState, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {FootnoteSheet} from '../../components/quran/editions/FootnoteSheet';
import {useServices} from '../../contexts/ServicesContext';
import {hasNotes} from '../../domain/quran/editions/footnotes';
import {themedStyles} from '../../hooks/themedStyles';
import {useStorePart} from '../../hooks/useStore';
import {i18n} from '../../locales';
import {column, space} from '../../theme';
import {LONG_PRESS_DELAY_MS, PRESS_DELAY_MS} from './pressDelays';
import type {VerseAccessibilityProps} from './ReaderActions';
import {useReader} from './ReaderContext';
import type {VerseContent} from './verseContent';
import {VerseLabels} from './VerseLabels';
import {VerseTexts} from './VerseTexts';

export const VERSE_PADDING = space.m;

const FOOTNOTES_ACTION = {
  name: 'footnotes',
  label: i18n.t('quran.editions.notes'),
};

/** A verse is one accessibility element, so a screen reader cannot reach the footnote markers inside it. */
function addFootnotesAction(
  props: VerseAccessibilityProps,
  openFootnotes: () => void,
): VerseAccessibilityProps {
  return {
    ...props,
    accessibilityActions: [...props.accessibilityActions, FOOTNOTES_ACTION],
    onAccessibilityAction: event =>
      event.nativeEvent.actionName === FOOTNOTES_ACTION.name
        ? openFootnotes()
        : props.onAccessibilityAction(event),
  };
}

interface Props {
  content: VerseContent;
  testID?: string;
}

export function PressableVerse({content, testID}: Props): ReactElement {
  const reader = useReader();
  const styles = useStyles();
  const verseId = content.arabic.id;
  const isBookmarked = useStorePart(
    useServices().bookmarks,
    bookmarks => bookmarks?.has(verseId) ?? false,
  );
  const [areFootnotesOpen, setAreFootnotesOpen] = useState(false);

  const {translation} = content;
  const {translationId} = reader;
  const hasFootnotes =
    translationId && translation && hasNotes(translationId, translation);
  const accessibilityProps = reader.getAccessibilityProps(verseId);
  const {onPressIn, onPress, onLongPress} = reader.getGestures(verseId);
  return (
    <>
      <Pressable
        testID={testID}
        role="button"
        {...(hasFootnotes
          ? addFootnotesAction(accessibilityProps, () =>
              setAreFootnotesOpen(true),
            )
          : accessibilityProps)}
        style={({pressed}) => [
          styles.verse,
          isBookmarked && styles.bookmarked,
          pressed && styles.pressed,
        ]}
        unstable_pressDelay={PRESS_DELAY_MS}
        delayLongPress={LONG_PRESS_DELAY_MS}
        // The press delay would postpone `onPressIn`, which must see whether the list was moving at touch-down.
        onStartShouldSetResponderCapture={() => {
          onPressIn();
          return false;
        }}
        onPress={onPress}
        onLongPress={onLongPress}
      >
        <VerseLabels verseId={verseId} />
        {isBookmarked && (
          <View
            testID="bookmark-mark"
            role="img"
            aria-label={i18n.t('quran.bookmarks.marked')}
            style={styles.bookmarkIcon}
          >
            <Icon name="bookmark" />
          </View>
        )}
        <VerseTexts content={content} layout={reader} />
      </Pressable>
      {hasFootnotes && areFootnotesOpen && (
        <FootnoteSheet
          editionId={translationId}
          verse={translation}
          onClose={() => setAreFootnotesOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    verse: {
      ...column,
      gap: space.s,
      padding: VERSE_PADDING,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    bookmarked: {backgroundColor: colors.soft},
    pressed: {backgroundColor: colors.pressed},
    // Out of the flow, so that bookmarking a verse never changes its height.
    bookmarkIcon: {
      position: 'absolute',
      top: VERSE_PADDING,
      right: VERSE_PADDING,
    },
  }),
);
