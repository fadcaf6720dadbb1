import {useLayoutEffect, useRef, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';

interface Props {
  rowCount: number;
  rowHeight: number;
  /** The row that is in view when the list opens. */
  currentIndex: number;
  renderRow(index: number): ReactElement;
}

function MeasuredList({
  rowCount,
  rowHeight,
  currentIndex,
  renderRow,
  height,
}: Props & {height: number}): ReactElement {
  const wholeRowCount = Math.max(1, Math.floor(height / rowHeight));
  // FlatList mounts the rows above this one only after scrolling to it, so it must be able to reach the top.
  const [initialIndex] = useState(
    Math.max(
      0,
      Math.min(
        currentIndex - Math.floor(wholeRowCount / 3),
        rowCount - wholeRowCount,
      ),
    ),
  );
  const list = useRef<FlatList<number>>(null);
  // FlatList itself scrolls only after it has painted a blank frame.
  useLayoutEffect(() => {
    list.current?.scrollToOffset({
      offset: initialIndex * rowHeight,
      animated: false,
    });
  }, [initialIndex, rowHeight]);
  return (
    <FlatList
      ref={list}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom: height % rowHeight}}
      data={Array.from({length: rowCount}, (_, index) => index)}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: index * rowHeight,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={wholeRowCount + 1}
      windowSize={5}
      renderItem={({index}) => renderRow(index)}
    />
  );
}

/** A list of rows of one height, which first mounts only the screenful around `currentIndex`. */
export function RowList(props: Props): ReactElement {
  const {height, viewProps} = useMeasuredSize();
  return (
    <View {...viewProps} testID="go-to-list" style={styles.viewport}>
      {height > 0 && <MeasuredList {...props} height={height} />}
    </View>
  );
}

const styles = StyleSheet.create({viewport: {flex: 1}});
