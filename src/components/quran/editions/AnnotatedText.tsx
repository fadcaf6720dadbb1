import {Fragment, useState, type ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import {splitAtMarkers} from '../../../domain/quran/editions/footnotes';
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

/** A verse with footnotes. A marker alone is narrower than a thumb, so the word before it is pressable too. */
export function AnnotatedText({editionId, verse, size}: Props): ReactElement {
  const styles = useStyles();
  const [openMarkerIndex, setOpenMarkerIndex] = useState<number>();
  const {segments, trailingText} = splitAtMarkers(editionId, verse);
  return (
    <>
      <EditionText testID="translation" editionId={editionId} size={size}>
        {segments.map(({leadingText, markedWord, marker}, markerIndex) => (
          <Fragment key={markerIndex}>
            {leadingText}
            <Text
              suppressHighlighting
              testID="footnote-marker"
              onPress={() => setOpenMarkerIndex(markerIndex)}
            >
              {markedWord}
              <Text style={styles.marker}>{marker}</Text>
            </Text>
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
