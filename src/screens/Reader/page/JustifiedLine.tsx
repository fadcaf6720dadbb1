import {Fragment, type ReactElement} from 'react';
import {StyleSheet, Text, View, type GestureResponderEvent} from 'react-native';
import {justifyLine} from '../../../domain/quran/mushaf/justifyLine';
import {themedStyles} from '../../../hooks/themedStyles';
import type {VerseLine} from '../../../types/mushaf';
import type {VerseId} from '../../../types/quran';
import {LineText} from './LineText';
import {usePageContext} from './PageContext';

interface Props {
  line: VerseLine;
  openedVerseId: VerseId | null;
  getHighlightColor(verseId: VerseId): string | null;
  /** Reports the verse on which a touch starts. */
  onTouchVerse(verseId: VerseId): void;
}

/** A line of verses. Their numbers are green, and so is the whole of the verse that was opened. */
export function JustifiedLine({
  line,
  openedVerseId,
  getHighlightColor,
  onTouchVerse,
}: Props): ReactElement {
  const {metrics} = usePageContext();
  const styles = useStyles();
  const fontSize = line.isEnlarged
    ? metrics.enlargedFontSize
    : metrics.fontSize;
  const {separator, scaleX, segmentBounds} = justifyLine(
    line,
    metrics.textWidth / fontSize,
  );
  const centreX = metrics.width / 2;

  const reportTouch = ({nativeEvent}: GestureResponderEvent): boolean => {
    const touchEm = (nativeEvent.locationX - centreX) / fontSize;
    const touched = segmentBounds.find(
      ({leftEm, rightEm}) => leftEm <= touchEm && touchEm <= rightEm,
    );
    if (touched) {
      onTouchVerse(touched.verseId);
    }
    // The page's Pressable becomes the responder.
    return false;
  };

  return (
    <View
      testID="mushaf-line"
      style={[styles.line, {height: metrics.lineHeight}]}
      onStartShouldSetResponder={reportTouch}
    >
      {segmentBounds.map(({verseId, leftEm, rightEm}) => {
        const backgroundColor = getHighlightColor(verseId);
        return (
          backgroundColor && (
            <View
              key={verseId}
              testID="mushaf-highlight"
              style={[
                styles.highlight,
                {
                  backgroundColor,
                  left: centreX + leftEm * fontSize,
                  width: (rightEm - leftEm) * fontSize,
                },
              ]}
            />
          )
        );
      })}
      <LineText fontSize={fontSize} scaleX={scaleX}>
        {line.segments.map(({verseId, words, endsVerse}, index) => {
          const text = (index > 0 ? separator : '') + words.join(separator);
          const number = endsVerse ? words[words.length - 1] : '';
          const greenText = verseId === openedVerseId ? text : number;
          return (
            <Fragment key={verseId}>
              {text.slice(0, text.length - greenText.length)}
              {greenText !== '' && (
                <Text style={styles.green}>{greenText}</Text>
              )}
            </Fragment>
          );
        })}
      </LineText>
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    // `locationX` is relative to a touch's target, which must be the line and not its scaled text.
    line: {pointerEvents: 'box-only'},
    highlight: {position: 'absolute', top: 1, bottom: 1, borderRadius: 4},
    green: {color: colors.primary},
  }),
);
