import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
} from 'react';
import {ScrollView} from 'react-native';
import type {Device} from '../../src/types/device';

/** Whether `records` add nodes, all of them after `lastChild`. */
function isAppend(records: MutationRecord[], lastChild?: Element): boolean {
  const addedNodes = records.flatMap(record => [...record.addedNodes]);
  return (
    addedNodes.length > 0 &&
    addedNodes.every(
      node =>
        lastChild?.compareDocumentPosition(node) ===
        Node.DOCUMENT_POSITION_FOLLOWING,
    )
  );
}

/**
 * Does what `maintainVisibleContentPosition` does on phones, with the browser's
 * own scroll anchoring off: the first child that was in view before a change
 * keeps its offset in the viewport.
 */
function maintainContentPosition(
  scroller: HTMLElement,
  minIndex: number,
): () => void {
  const content = scroller.firstElementChild as HTMLElement;
  let frames: {child: Element; top: number; bottom: number}[] = [];

  const adjustScrollOffset = (): void => {
    if (scroller.offsetParent === null) {
      return;
    }
    const origin = content.getBoundingClientRect().top;
    const anchor =
      frames.find(({bottom}) => bottom > scroller.scrollTop) ?? frames.at(-1);
    frames = [...content.children].slice(minIndex).map(child => {
      const {top, bottom} = child.getBoundingClientRect();
      return {child, top: top - origin, bottom: bottom - origin};
    });
    const moved = frames.find(({child}) => child === anchor?.child);
    if (anchor && moved && moved.top !== anchor.top) {
      scroller.scrollTop += moved.top - anchor.top;
    }
  };

  scroller.style.overflowAnchor = 'none';
  const mutations = new MutationObserver(records => {
    // An append leaves the anchor in place, so its layout can wait for the frame.
    if (!isAppend(records, frames.at(-1)?.child)) {
      adjustScrollOffset();
    }
  });
  const resizes = new ResizeObserver(adjustScrollOffset);
  mutations.observe(content, {
    attributeFilter: ['style'],
    childList: true,
    subtree: true,
  });
  resizes.observe(content);
  return () => {
    mutations.disconnect();
    resizes.disconnect();
  };
}

export function SteadyScrollView({
  ref,
  ...props
}: ComponentProps<Device['SteadyScrollView']>): ReactElement {
  const view = useRef<ScrollView>(null);
  const minIndex = props.maintainVisibleContentPosition?.minIndexForVisible;
  useImperativeHandle(ref, () => view.current as ScrollView, []);
  useLayoutEffect(
    () =>
      minIndex === undefined
        ? undefined
        : maintainContentPosition(view.current?.getScrollableNode(), minIndex),
    [minIndex],
  );
  // The mouse stands in for a finger.
  const mouseHandlers = {
    onMouseDown: props.onTouchStart,
    onMouseUp: props.onTouchEnd,
    onMouseLeave: props.onTouchCancel,
  };
  return <ScrollView ref={view} {...props} {...mouseHandlers} />;
}
