import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  citationOf,
  HIZBS_PER_JUZ,
  QUARTER_STARTS,
  QUARTERS_PER_HIZB,
} from '../../domain/quran/structure';
import {space} from '../../theme';
import {formatQuarter, QUARTER_FRACTIONS} from './formatQuarter';
import {GRID_ROW_HEIGHT, GridButton, gridRowStyle} from './GridButton';
import {verseTitle} from './labels';
import {useOpenReader} from './useOpenReader';

export const QUARTER_GRID_HEIGHT =
  HIZBS_PER_JUZ * GRID_ROW_HEIGHT + 2 * space.xs;

interface Props {
  juz: number;
  /** From 1 to 240. */
  currentQuarter?: number;
}

/** The two hizbs of `juz`, each as a row of four quarters that open the reader. */
export function QuarterGrid({juz, currentQuarter}: Props): ReactElement {
  const {t} = useTranslation();
  const openReader = useOpenReader();
  const lastHizb = juz * HIZBS_PER_JUZ;
  return (
    <View style={styles.grid}>
      {[lastHizb - 1, lastHizb].map((hizb, rowIndex) => (
        <View key={rowIndex} style={gridRowStyle}>
          {QUARTER_FRACTIONS.map((fraction, index) => {
            const quarter = (hizb - 1) * QUARTERS_PER_HIZB + index + 1;
            const verseId = QUARTER_STARTS[quarter - 1];
            const name = formatQuarter(t, verseId);
            return (
              <GridButton
                key={fraction}
                testID={`quarter-${quarter}`}
                aria-label={`${name}, ${verseTitle(verseId)}`}
                label={fraction || name}
                detail={citationOf(verseId)}
                isCurrent={quarter === currentQuarter}
                onPress={() => openReader({verse: verseId})}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {paddingHorizontal: space.m, paddingVertical: space.xs},
});
