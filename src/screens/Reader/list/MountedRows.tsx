import {
  memo,
  startTransition,
  useCallback,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type LayoutRectangle} from 'react-native';
import type {RowWindow} from './RowWindow';
import {useReflowCheck} from './useReflowCheck';

export interface RowsProps {
  /** May render nothing until its data is loaded. */
  Row: ComponentType<{row: number}>;
  /** Follows the last row, in enough room for that row to reach the top. */
  footer: ReactNode;
  /** Called when a change of width has changed the size of the rows. Must be stable. */
  onReflow(): void;
}

/** How much of the last row stays in view at the very end. */
const LAST_ROW_VISIBLE_HEIGHT = 40;

interface CellProps {
  row: number;
  onLayout(row: number, layout: LayoutRectangle): void;
  minHeight?: number;
  children: ReactNode;
}

function Cell({row, onLayout, minHeight, children}: CellProps): ReactElement {
  return (
    <View
      style={minHeight !== undefined && {minHeight}}
      onLayout={({nativeEvent}) => onLayout(row, nativeEvent.layout)}
    >
      {children}
    </View>
  );
}

const RowCell = memo(function MemoRowCell({
  row,
  onLayout,
  Row,
}: Pick<CellProps, 'row' | 'onLayout'> & Pick<RowsProps, 'Row'>) {
  return (
    <Cell row={row} onLayout={onLayout}>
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
  onReflow,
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

  const hasReflowed = useReflowCheck();
  const handleRowLayout = useCallback(
    (row: number, {width, height}: LayoutRectangle) => {
      if (height === 0) {
        return;
      }
      // A pending scroll offset must not be resolved against heights from another width.
      if (hasReflowed(width)) {
        onReflow();
      } else {
        rowWindow.setRowHeight(row, height);
      }
    },
    [hasReflowed, onReflow, rowWindow],
  );

  const cells = Array.from(
    {length: frame.last - frame.first + 1},
    (_, index) => {
      const row = frame.first + index;
      return row === footerRow ? (
        <Cell
          key={row}
          row={row}
          onLayout={handleRowLayout}
          minHeight={viewportHeight - LAST_ROW_VISIBLE_HEIGHT}
        >
          {footer}
        </Cell>
      ) : (
        <RowCell key={row} row={row} Row={Row} onLayout={handleRowLayout} />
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
