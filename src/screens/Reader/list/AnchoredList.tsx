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
import {useServices} from '../../../contexts/ServicesContext';
import {RowWindow, type Frame, type RowWindowOptions} from './RowWindow';

export interface AnchoredListProps extends Omit<RowWindowOptions, 'onFrame'> {
  /** May render nothing until its data is loaded. */
  Row: ComponentType<{row: number}>;
  /** Follows the last row, in enough room for that row to reach the top. */
  end: ReactNode;
}

/** Index 0 is the space above the rows. */
const HOLD_STILL = {minIndexForVisible: 1};

/** React Native merges commits that precede one UI frame into one mount, and has no mount event. */
export const PREPEND_DELAY_MS = 200;

/** How much of the last row stays in view at the very end. */
const LAST_ROW_SHOWN = 40;

interface CellProps {
  rows: RowWindow;
  row: number;
  minHeight?: number;
  children: ReactNode;
}

function Cell({rows, row, minHeight, children}: CellProps): ReactElement {
  return (
    <View
      style={minHeight !== undefined && {minHeight}}
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && rows.didMeasure(row, layout.height)
      }
    >
      {children}
    </View>
  );
}

const RowCell = memo(function MemoRowCell({
  rows,
  row,
  Row,
}: Pick<CellProps, 'rows' | 'row'> & Pick<AnchoredListProps, 'Row'>) {
  return (
    <Cell rows={rows} row={row}>
      <Row row={row} />
    </Cell>
  );
});

/** Opens with `start` at the top. Its geometry is read once: give it a new key when rows change size. */
export function AnchoredList({
  Row,
  end,
  rowCount,
  guess,
  ...options
}: AnchoredListProps): ReactElement {
  const {SteadyScrollView} = useServices().device;
  const endRow = rowCount + 1;
  const [viewport, setViewport] = useState(options.viewport);
  const [nextFrame, setFrame] = useState<Frame>();
  const [rows] = useState(
    () =>
      new RowWindow({
        ...options,
        rowCount: endRow,
        guess: row => (row === endRow ? viewport : guess(row)),
        // Rows are added off screen, so React may split their rendering across frames.
        onFrame: frame => startTransition(() => setFrame(frame)),
      }),
  );
  const frame = nextFrame ?? rows.frame;
  useEffect(() => {
    const timer = setTimeout(() => rows.enablePrepending(), PREPEND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [rows]);
  useEffect(() => rows.didCommit(frame), [rows, frame]);

  const cells = Array.from(
    {length: frame.last - frame.first + 1},
    (_, index) => {
      const row = frame.first + index;
      return row === endRow ? (
        <Cell
          key={row}
          rows={rows}
          row={row}
          minHeight={viewport - LAST_ROW_SHOWN}
        >
          {end}
        </Cell>
      ) : (
        <RowCell key={row} rows={rows} row={row} Row={Row} />
      );
    },
  );

  return (
    <SteadyScrollView
      testID="reader-list"
      maintainVisibleContentPosition={HOLD_STILL}
      // The content is a moving window, so neither its top nor a scroll bar would mean anything.
      scrollsToTop={false}
      showsVerticalScrollIndicator={false}

      scrollEventThrottle={1}
      contentContainerStyle={{paddingBottom: frame.below}}
      onLayout={({nativeEvent: {layout}}) => {
        if (layout.height > 0) {
          setViewport(layout.height);
          rows.didResize(layout.height);
        }
      }}
      onScroll={({nativeEvent: {contentOffset, contentSize}}) =>
        contentSize.height > 0 &&
        rows.didScroll(contentOffset.y, contentSize.height)
      }
    >
      <View style={{marginTop: frame.above}} />
      {cells}
    </SteadyScrollView>
  );
}
