import {memo, useRef, useState, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useServices} from '../../../contexts/ServicesContext';
import {useTheme} from '../../../contexts/ThemeContext';
import {MAX_SCALE_X} from '../../../domain/quran/mushaf/justifyLine';
import {BASMALA} from '../../../domain/quran/verseText';
import {useStore} from '../../../hooks/useStore';
import type {PageLine} from '../../../types/mushaf';
import type {VerseId} from '../../../types/quran';
import {LONG_PRESS_DELAY_MS, PRESS_DELAY_MS} from '../pressDelays';
import type {VerseGestures} from '../ReaderActions';
import {SurahBand} from '../SurahBand';
import {JustifiedLine} from './JustifiedLine';
import {LineText} from './LineText';
import {usePageContext} from './PageContext';

/** A heading's height, as a fraction of a line's. */
const BAND_HEIGHT = 0.88;

interface Props {
  lines: readonly PageLine[];
  openedVerseId: VerseId | null;
}

/** A page's drawn lines, under one Pressable that acts on the verse where the touch started. */
export const PageLines = memo(function MemoPageLines({
  lines,
  openedVerseId,
}: Props): ReactElement {
  const {actions, metrics} = usePageContext();
  const {fontSize, lineHeight, textWidth} = metrics;
  const {colors} = useTheme();
  const bookmarks = useStore(useServices().bookmarks);
  const touchedVerseId = useRef<VerseId | null>(null);
  const [pressedVerseId, setPressedVerseId] = useState<VerseId | null>(null);

  const setTouchedVerse = (verseId: VerseId | null): void => {
    touchedVerseId.current = verseId;
  };
  const getGestures = (): VerseGestures | null =>
    touchedVerseId.current === null
      ? null
      : actions.getGestures(touchedVerseId.current);

  const getHighlightColor = (verseId: VerseId): string | null => {
    if (verseId === pressedVerseId) {
      return colors.pressed;
    }
    return bookmarks?.has(verseId) ? colors.tint : null;
  };

  const renderLine = (line: PageLine, index: number): ReactElement =>
    line.kind === 'verses' ? (
      <JustifiedLine
        key={index}
        line={line}
        openedVerseId={openedVerseId}
        getHighlightColor={getHighlightColor}
        onTouchVerse={setTouchedVerse}
      />
    ) : (
      <View
        key={index}
        testID="mushaf-line"
        style={[styles.centred, {height: lineHeight}]}
      >
        {line.kind === 'heading' ? (
          <View style={{width: line.widthFraction * textWidth}}>
            <SurahBand
              surah={line.surah}
              height={Math.round(lineHeight * BAND_HEIGHT)}
            />
          </View>
        ) : (
          <LineText fontSize={fontSize} scaleX={MAX_SCALE_X}>
            {BASMALA}
          </LineText>
        )}
      </View>
    );

  return (
    <Pressable
      aria-hidden
      accessible={false}
      focusable={false}
      tabIndex={-1}
      unstable_pressDelay={PRESS_DELAY_MS}
      delayLongPress={LONG_PRESS_DELAY_MS}
      // Runs before a line reports its verse, so a touch on a heading or margin acts on none.
      onStartShouldSetResponderCapture={() => {
        setTouchedVerse(null);
        return false;
      }}
      onPressIn={() => {
        getGestures()?.onPressIn();
        setPressedVerseId(touchedVerseId.current);
      }}
      onPressOut={() => setPressedVerseId(null)}
      onPress={event => getGestures()?.onPress(event)}
      onLongPress={() => getGestures()?.onLongPress()}
    >
      {lines.map(renderLine)}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  centred: {alignItems: 'center', justifyContent: 'center'},
});
