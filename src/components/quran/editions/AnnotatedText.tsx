import {Fragment, useState, type ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useGuardedPress} from '../../../contexts/TapGuardContext';
import {
  splitAtMarkers,
  type MarkedSegment,
} from '../../../domain/quran/editions/footnotes';
import type {TranslationId} from '../../../domain/quran/editions/registry';
import {themedStyles} from '../../../hooks/themedStyles';
import type {EditionVerse} from '../../../types/edition';
import {EditionText} from './EditionText';
import {FootnoteSheet} from './FootnoteSheet';

interface Props {
  editionId: TranslationId;
  verse: EditionVerse;
  size: number;
}

/** A marker alone is narrower than a thumb, so the word before it is pressable too. */
function FootnoteLink({
  segment,
  onPress,
}: {
  segment: MarkedSegment;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Text
      suppressHighlighting
      testID="footnote-marker"
      onPress={useGuardedPress(onPress)}
    >
      {segment.markedWord}
      <Text style={styles.marker}>{segment.marker}</Text>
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

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({marker: {fontWeight: 'bold', color: colors.primary}}),
);
