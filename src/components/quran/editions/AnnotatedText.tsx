import {Fragment, useState, type ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useGuardedPress} from '../../../contexts/TapGuardContext';
import {useTheme} from '../../../contexts/ThemeContext';
import {
  splitAtMarkers,
  type MarkedSegment,
} from '../../../domain/quran/editions/footnotes';
import type {TranslationId} from '../../../domain/quran/editions/registry';
import {MAX_FONT_SIZE} from '../../../theme';
import {SYSTEM_FONT} from '../../../theme/type';
import type {EditionVerse} from '../../../types/edition';
import {EditionText} from './EditionText';
import {FootnoteSheet} from './FootnoteSheet';

interface Props {
  editionId: TranslationId;
  verse: EditionVerse;
  size: number;
}

const MARKER_SIZE_FACTOR = 0.8;

/** A marker alone is narrower than a thumb, so the word before it is pressable too. */
function FootnoteLink({
  segment,
  size,
  onPress,
}: {
  segment: MarkedSegment;
  size: number;
  onPress(): void;
}): ReactElement {
  const {colors, scaleFont} = useTheme();
  const {fontSize} = scaleFont({
    fontFamily: SYSTEM_FONT,
    size: size * MARKER_SIZE_FACTOR,
    lineSpacing: 1,
    maxSize: MAX_FONT_SIZE.translation * MARKER_SIZE_FACTOR,
  });
  return (
    <Text
      suppressHighlighting
      testID="footnote-marker"
      onPress={useGuardedPress(onPress)}
    >
      {segment.markedWord}
      <Text style={[styles.marker, {fontSize, color: colors.primary}]}>
        {segment.marker}
      </Text>
    </Text>
  );
}

/** A verse whose markers open their footnotes. */
export function AnnotatedText({editionId, verse, size}: Props): ReactElement {
  const [openMarkerIndex, setOpenMarkerIndex] = useState<number>();
  const {segments, trailingText} = splitAtMarkers(editionId, verse);
  return (
    <>
      <EditionText testID="translation" editionId={editionId} size={size}>
        {segments.map((segment, markerIndex) => (
          <Fragment key={markerIndex}>
            {segment.leadingText}
            <FootnoteLink
              segment={segment}
              size={size}
              onPress={() => setOpenMarkerIndex(markerIndex)}
            />
          </Fragment>
        ))}
        {trailingText}
      </EditionText>
      {openMarkerIndex !== undefined && (
        <FootnoteSheet
          editionId={editionId}
          verse={verse}
          markerIndex={openMarkerIndex}
          onClose={() => setOpenMarkerIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({marker: {fontWeight: 'bold'}});
