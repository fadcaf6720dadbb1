import {
  memo,
  startTransition,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Dimensions, View} from 'react-native';
import {useServices} from '../../../contexts/ServicesContext';
import {RowWindow, type Frame, type RowWindowOptions} from './RowWindow';
import {useScrollIdle} from './useScrollIdle';

export interface AnchoredListProps extends Omit<
  RowWindowOptions,
  'onFrame' | 'viewportHeight'
> {
  /** May render nothing until its data is loaded. */
  Row: ComponentType<{row: number}>;
  /** Follows the last row, in enough room for that row to reach the top. */
  footer: ReactNode;
}

/** Index 0 is the space above the rows. */
const ANCHOR_CONFIG = {minIndexForVisible: 1};

/** React Native merges commits that precede one UI frame into one mount, and has no mount event. */
export const PREPEND_DELAY_MS = 200;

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
}: Pick<CellProps, 'rowWindow' | 'row'> & Pick<AnchoredListProps, 'Row'>) {
  return (
    <Cell rowWindow={rowWindow} row={row}>
      <Row row={row} />
    </Cell>
  );
});

/** Opens with `startRow` at the top. Its options are read once: give it a new key when rows change size. */
export function AnchoredList({
  Row,
  footer,
  rowCount,
  estimateRowHeight,
  ...options
}: AnchoredListProps): ReactElement {
  const {SteadyScrollView} = useServices().device;
  const footerRow = rowCount + 1;
  const [viewportHeight, setViewportHeight] = useState(
    () => Dimensions.get('window').height,
  );
  const [nextFrame, setFrame] = useState<Frame>();
  const [rowWindow] = useState(
    () =>
      new RowWindow({
        ...options,
        rowCount: footerRow,
        viewportHeight,
        estimateRowHeight: row =>
          row === footerRow ? viewportHeight : estimateRowHeight(row),
        // Rows are added off screen, so React may split their rendering across frames.
        onFrame: frame => startTransition(() => setFrame(frame)),
      }),
  );
  const frame = nextFrame ?? rowWindow.frame;
  const trackScroll = useScrollIdle(() => rowWindow.finishScrolling());
  useEffect(() => {
    const timer = setTimeout(() => rowWindow.finishOpening(), PREPEND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [rowWindow]);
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
    <SteadyScrollView
      testID="reader-list"
      maintainVisibleContentPosition={ANCHOR_CONFIG}
      // The content is a moving window, so neither its top nor a scroll bar would mean anything.
      scrollsToTop={false}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={1}
      contentContainerStyle={{paddingBottom: frame.below}}
      onLayout={({nativeEvent: {layout}}) => {
        if (layout.height > 0) {
          setViewportHeight(layout.height);
          rowWindow.setViewportHeight(layout.height);
        }
      }}
      onScroll={({nativeEvent: {contentOffset, contentSize}}) => {
        if (contentSize.height > 0) {
          rowWindow.setScrollOffset(contentOffset.y, contentSize.height);
        }
        trackScroll();
      }}
      onTouchStart={() => rowWindow.setTouched(true)}
      onTouchEnd={() => rowWindow.setTouched(false)}
      onTouchCancel={() => rowWindow.setTouched(false)}
    >
      <View style={{marginTop: frame.above}} />
      {cells}
    </SteadyScrollView>
  );
}
