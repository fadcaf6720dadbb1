import {Fragment, memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {
  justifyLine,
  MAX_SCALE_X,
} from '../../../domain/quran/mushaf/justifyLine';
import {BASMALA} from '../../../domain/quran/verseText';
import {themedStyles} from '../../../hooks/themedStyles';
import {fonts} from '../../../theme';
import type {PageLine, VerseLine} from '../../../types/mushaf';
import type {VerseId} from '../../../types/quran';
import {SurahBand} from '../SurahBand';
import {usePageContext} from './PageContext';
import {VerseSegment} from './VerseSegment';

/** A heading's height, as a fraction of a line's. */
const BAND_HEIGHT = 0.88;

/**
 * One run of text, centred in a box that is as wide as the page once scaled. The page's
 * margins are therefore inside the box, where they prevent both wrapping and clipping.
 */
function LineText({
  fontSize,
  scaleX,
  children,
}: {
  fontSize: number;
  scaleX: number;
  children: ReactNode;
}): ReactElement {
  const {width, lineHeight} = usePageContext().metrics;
  const styles = useStyles();
  const boxWidth = width / scaleX;
  return (
    // On Android only a View honours `pointerEvents`.
    <View style={styles.textLayer}>
      <Text
        allowFontScaling={false}
        textBreakStrategy="simple"
        style={[
          styles.text,
          {fontSize, lineHeight, width: boxWidth, transform: [{scaleX}]},
        ]}
      >
        {children}
      </Text>
    </View>
  );
}

/** Verse numbers are green, and so is the whole of the verse that was opened. */
function JustifiedVerses({
  line,
  openedVerseId,
}: {
  line: VerseLine;
  openedVerseId: VerseId | null;
}): ReactElement {
  const {metrics} = usePageContext();
  const fontSize = line.isEnlarged
    ? metrics.enlargedFontSize
    : metrics.fontSize;
  const styles = useStyles();
  const {separator, scaleX, segmentWidthsEm} = justifyLine(
    line,
    metrics.textWidth / fontSize,
  );
  return (
    <>
      {line.segments.map((segment, index) => (
        <VerseSegment
          key={segment.verseId}
          segment={segment}
          width={segmentWidthsEm[index] * fontSize}
        />
      ))}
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
    </>
  );
}

interface Props {
  line: PageLine;
  openedVerseId: VerseId | null;
}

export const MushafLine = memo(function MemoMushafLine({
  line,
  openedVerseId,
}: Props): ReactElement {
  const {fontSize, lineHeight, textWidth} = usePageContext().metrics;
  const styles = useStyles();
  return (
    <View testID="mushaf-line" style={[styles.line, {height: lineHeight}]}>
      {line.kind === 'heading' && (
        <View style={[styles.band, {width: line.widthFraction * textWidth}]}>
          <SurahBand
            surah={line.surah}
            height={Math.round(lineHeight * BAND_HEIGHT)}
          />
        </View>
      )}
      {line.kind === 'basmala' && (
        <LineText fontSize={fontSize} scaleX={MAX_SCALE_X}>
          {BASMALA}
        </LineText>
      )}
      {line.kind === 'verses' && (
        <JustifiedVerses line={line} openedVerseId={openedVerseId} />
      )}
    </View>
  );
});

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    line: {flexDirection: 'row-reverse', justifyContent: 'center'},
    band: {justifyContent: 'center'},
    textLayer: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    text: {
      fontFamily: fonts.quran,
      color: colors.text,
      textAlign: 'center',
      writingDirection: 'rtl',
    },
    green: {color: colors.primary},
  }),
);
