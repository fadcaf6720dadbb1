import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GRID_ROW_HEIGHT,
  GridButton,
  gridRowStyle,
} from '../../components/quran/GridButton';
import {useOpenReader} from '../../components/quran/useOpenReader';
import {space} from '../../theme';
import type {VerseId} from '../../types/quran';
import {RowList} from './RowList';

interface Props {
  /** The grid holds the numbers from 1 to `count`. */
  count: number;
  columnCount: number;
  currentNumber: number | undefined;
  getLabel(number: number): string;
  getVerseId(number: number): VerseId;
}

/** Numbered buttons, each of which opens the reader. */
export function NumberGrid({
  count,
  columnCount,
  currentNumber,
  getLabel,
  getVerseId,
}: Props): ReactElement {
  const openReader = useOpenReader();
  const renderCell = (number: number): ReactElement =>
    number > count ? (
      <View key={number} style={styles.emptyCell} />
    ) : (
      <GridButton
        key={number}
        aria-label={getLabel(number)}
        label={String(number)}
        isCurrent={number === currentNumber}
        onPress={() => openReader({verse: getVerseId(number)})}
      />
    );
  return (
    <RowList
      key={columnCount}
      rowCount={Math.ceil(count / columnCount)}
      rowHeight={GRID_ROW_HEIGHT}
      currentIndex={Math.floor(((currentNumber ?? 1) - 1) / columnCount)}
      renderRow={rowIndex => (
        <View style={styles.row}>
          {Array.from({length: columnCount}, (_, columnIndex) =>
            renderCell(rowIndex * columnCount + columnIndex + 1),
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {...gridRowStyle, paddingHorizontal: space.m},
  emptyCell: {flex: 1, borderWidth: 1, borderColor: 'transparent'},
});
