import {createContext, useContext, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {getEdition} from '../../domain/quran/editions/registry';
import {themedStyles} from '../../hooks/themedStyles';
import {column, space} from '../../theme';
import type {VerseId} from '../../types/quran';
import {PortionEnd} from './PortionEnd';
import {useReader} from './ReaderContext';

/** Collects each footer's height, so that the list can tell where a verse's own text ends. */
export const FooterHeightsContext = createContext<Map<VerseId, number> | null>(
  null,
);

interface Props {
  verseId: VerseId;
  endsSurah: boolean;
}

/** What follows the last verse of a page or a surah: the translator's credit, and the end of today's portion. */
export function VerseFooter({verseId, endsSurah}: Props): ReactElement {
  const {translationId} = useReader();
  const footerHeights = useContext(FooterHeightsContext);
  const styles = useStyles();
  return (
    <View
      testID="row-footer"
      onLayout={({nativeEvent}) =>
        footerHeights?.set(verseId, nativeEvent.layout.height)
      }
    >
      {endsSurah && translationId && (
        <Text
          testID="translation-credit"
          allowFontScaling={false}
          style={styles.credit}
        >
          {getEdition(translationId).credit}
        </Text>
      )}
      <PortionEnd verseId={verseId} />
    </View>
  );
}

const useStyles = themedStyles(({colors, scaledType}) =>
  StyleSheet.create({
    credit: {
      ...column,
      ...scaledType.caption,
      padding: space.m,
      color: colors.muted,
      textAlign: 'center',
    },
  }),
);
