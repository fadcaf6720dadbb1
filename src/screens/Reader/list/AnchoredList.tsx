import {useEffect, useState, type ReactElement} from 'react';
import {Dimensions} from 'react-native';
import {useServices} from '../../../contexts/ServicesContext';
import {MountedRows, type RowsProps} from './MountedRows';
import {RowWindow, type RowWindowOptions} from './RowWindow';
import {useReflowCheck} from './useReflowCheck';
import {useScrollIdle} from './useScrollIdle';

type Props = RowsProps & Omit<RowWindowOptions, 'viewportHeight'>;

/** Index 0 is the space above the rows. */
const ANCHOR_CONFIG = {minIndexForVisible: 1};

/** React Native merges commits that precede one UI frame into one mount, and has no mount event. */
export const PREPEND_DELAY_MS = 200;

/** Opens with `startRow` at the top. Its options are read once: give it a new key when rows change size. */
export function AnchoredList({
  Row,
  footer,
  rowCount,
  estimateRowHeight,
  onReflow,
  ...options
}: Props): ReactElement {
  const {SteadyScrollView} = useServices().device;
  const footerRow = rowCount + 1;
  const [viewportHeight, setViewportHeight] = useState(
    () => Dimensions.get('window').height,
  );
  // Padding and not a child view, which the scroll view could choose as its anchor.
  const [spaceBelow, setSpaceBelow] = useState(0);
  const [rowWindow] = useState(
    () =>
      new RowWindow({
        ...options,
        rowCount: footerRow,
        viewportHeight,
        estimateRowHeight: row =>
          row === footerRow ? viewportHeight : estimateRowHeight(row),
      }),
  );
  const hasReflowed = useReflowCheck();
  const trackScroll = useScrollIdle(() => rowWindow.finishScrolling());
  useEffect(() => {
    const timer = setTimeout(() => rowWindow.finishOpening(), PREPEND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [rowWindow]);

  return (
    <SteadyScrollView
      testID="reader-list"
      maintainVisibleContentPosition={ANCHOR_CONFIG}
      // The content is a moving window, so neither its top nor a scroll bar would mean anything.
      scrollsToTop={false}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={1}
      contentContainerStyle={{paddingBottom: spaceBelow}}
      onLayout={({nativeEvent: {layout}}) => {
        if (layout.height === 0) {
          return;
        }
        if (hasReflowed(layout.width)) {
          onReflow();
        } else {
          setViewportHeight(layout.height);
          rowWindow.setViewportHeight(layout.height);
        }
      }}
      onScroll={({nativeEvent}) => {
        const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
        // A rotation moves the offset before any layout event, while the measured heights are still the old ones.
        if (contentSize.height > 0 && !hasReflowed(layoutMeasurement.width)) {
          rowWindow.setScrollOffset(contentOffset.y, contentSize.height);
        }
        trackScroll();
      }}
      onTouchStart={() => rowWindow.setTouched(true)}
      onTouchEnd={() => rowWindow.setTouched(false)}
      onTouchCancel={() => rowWindow.setTouched(false)}
    >
      <MountedRows
        Row={Row}
        footer={footer}
        onReflow={onReflow}
        rowWindow={rowWindow}
        footerRow={footerRow}
        viewportHeight={viewportHeight}
        onSpaceBelowChange={setSpaceBelow}
      />
    </SteadyScrollView>
  );
}
