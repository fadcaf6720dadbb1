import {
  memo,
  startTransition,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import type {RowWindow} from './RowWindow';

export interface RowsProps {
  /** May render nothing until its data is loaded. */
  Row: ComponentType<{row: number}>;
  /** Follows the last row, in enough room for that row to reach the top. */
  footer: ReactNode;
}

/** How much of the last row stays in view at the very end. */
const LAST_ROW_VISIBLE_HEIGHT = 40;

interface CellProps {
  rowWindow: RowWindow;
  row: number;
  minHeight?: number;
  children: ReactNode;
}

function Cell({rowWindow, row, minHeight, children}: CellProps): ReactElement {
  return (
    <View
      style={minHeight !== undefined && {minHeight}}
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && rowWindow.setRowHeight(row, layout.height)
      }
    >
      {children}
    </View>
  );
}

const RowCell = memo(function MemoRowCell({
  rowWindow,
  row,
  Row,
}: Pick<CellProps, 'rowWindow' | 'row'> & Pick<RowsProps, 'Row'>) {
  return (
    <Cell rowWindow={rowWindow} row={row}>
      <Row row={row} />
    </Cell>
  );
});

interface Props extends RowsProps {
  rowWindow: RowWindow;
  footerRow: number;
  viewportHeight: number;
  /** Called in the same transition as the change of rows. */
  onSpaceBelowChange(height: number): void;
}

/** The scroll view's children. They hold the frame as their own state, so adding a row does not render the scroll view. */
export function MountedRows({
  Row,
  footer,
  rowWindow,
  footerRow,
  viewportHeight,
  onSpaceBelowChange,
}: Props): ReactElement {
  const [frame, setFrame] = useState(rowWindow.frame);
  useEffect(() => {
    // Rows are added off screen, so React may split their rendering across frames.
    rowWindow.onFrame = nextFrame =>
      startTransition(() => {
        setFrame(nextFrame);
        onSpaceBelowChange(nextFrame.below);
      });
  }, [rowWindow, onSpaceBelowChange]);
  useEffect(() => rowWindow.commitFrame(frame), [rowWindow, frame]);

  const cells = Array.from(
    {length: frame.last - frame.first + 1},
    (_, index) => {
      const row = frame.first + index;
      return row === footerRow ? (
        <Cell
          key={row}
          rowWindow={rowWindow}
          row={row}
          minHeight={viewportHeight - LAST_ROW_VISIBLE_HEIGHT}
        >
          {footer}
        </Cell>
      ) : (
        <RowCell key={row} rowWindow={rowWindow} row={row} Row={Row} />
      );
    },
  );

  return (
    <>
      <View style={{marginTop: frame.above}} />
      {cells}
    </>
  );
}
