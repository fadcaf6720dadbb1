import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {
  citationOf,
  isSajdah,
  pageOf,
  startsPage,
  startsQuarter,
} from '../../domain/quran/structure';
import {themedStyles} from '../../hooks/themedStyles';
import {i18n} from '../../locales';
import {space} from '../../theme';
import type {VerseId} from '../../types/quran';
import {DivisionMarkers, Marker} from './Marker';

/** A verse's citation and markers. Most verses have no marker, and mount a single Text. */
export function VerseLabels({verseId}: {verseId: VerseId}): ReactElement {
  const styles = useStyles();
  const citation = (
    <Text allowFontScaling={false} style={styles.citation}>
      {citationOf(verseId)}
    </Text>
  );
  if (!startsQuarter(verseId) && !startsPage(verseId) && !isSajdah(verseId)) {
    return citation;
  }
  return (
    <View style={styles.labels}>
      {citation}
      {startsQuarter(verseId) && <DivisionMarkers verseId={verseId} />}
      {startsPage(verseId) && (
        <Marker kind="page">
          {i18n.t('quran.page', {number: pageOf(verseId)})}
        </Marker>
      )}
      {isSajdah(verseId) && (
        <Marker kind="sajdah">{i18n.t('quran.sajdah')}</Marker>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, scaledType}) =>
  StyleSheet.create({
    // The padding leaves room for the bookmark icon.
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: space.xs,
      paddingRight: space.l,
    },
    citation: {
      ...scaledType.captionStrong,
      padding: space.xs,
      color: colors.primary,
    },
  }),
);
