import {act, screen, within} from '@testing-library/react-native';
import {parseTestId} from './citations';
import {createScrollView} from './scrollView';

const VIEWPORT_HEIGHT = 700;
const LINE_HEIGHT = 60;
const CHARACTERS_PER_LINE = 60;
const MAX_SCROLL_STEPS = 500;

const getText = node =>
  typeof node === 'string' ? node : node.children.map(getText).join('');

const getHostChildren = node =>
  node.children.flatMap(child =>
    typeof child.type === 'string' ? [child] : getHostChildren(child),
  );

function measureCell(cell) {
  const [verse] = within(cell).queryAllByTestId(/^verse-/, {
    includeHiddenElements: true,
  });
  const lineCount = 2 + Math.ceil(getText(cell).length / CHARACTERS_PER_LINE);
  return {
    key: verse ? parseTestId(verse.props.testID) : 'end',
    height: lineCount * LINE_HEIGHT + (cell.props.style?.minHeight ?? 0),
  };
}

/** Sends layout and scroll events to the mounted reader, because the test renderer emits neither. */
export async function layOutReader() {
  const list = await screen.findByTestId('reader-list');
  const scrollView = createScrollView(VIEWPORT_HEIGHT);
  const emitEvent = (handler, nativeEvent) =>
    act(async () => handler({nativeEvent}));
  const emitScrollEvent = () =>
    emitEvent(list.props.onScroll, {
      contentOffset: {y: scrollView.scrollY},
      contentSize: {height: scrollView.contentHeight},
    });

  /** Runs one layout pass and returns the serialized layout. */
  async function runLayoutPass() {
    const [spacer, ...cells] = getHostChildren(getHostChildren(list)[0]);
    const content = {
      above: spacer.props.style.marginTop,
      below: list.props.contentContainerStyle.paddingBottom,
      rows: cells.map(measureCell),
    };
    const scrollAdjustment = scrollView.mountContent(content);
    await act(async () =>
      cells.forEach((cell, index) =>
        cell.props.onLayout({nativeEvent: {layout: content.rows[index]}}),
      ),
    );
    if (scrollAdjustment !== 0) {
      await emitScrollEvent();
    }
    return JSON.stringify(content);
  }

  async function layOutUntilStable() {
    let previousLayout;
    let layout;
    do {
      previousLayout = layout;
      layout = await runLayoutPass();
    } while (layout !== previousLayout);
  }

  async function scrollBy(distance: number) {
    scrollView.scrollBy(distance);
    await emitScrollEvent();
    await layOutUntilStable();
  }

  /** Scrolls forward until `citation` is mounted, then aligns it with the viewport's top. */
  async function scrollToVerse(citation: string) {
    for (let step = 0; step < MAX_SCROLL_STEPS; step += 1) {
      const offset = scrollView.getRowOffset(citation);
      if (offset === 0) {
        return;
      }
      await scrollBy(offset ?? 3 * VIEWPORT_HEIGHT);
    }
    throw new Error(
      `Verse ${citation} not reached in ${MAX_SCROLL_STEPS} scroll steps`,
    );
  }

  /** Returns the top row's citation, with "+<offset>" if it is partly scrolled out. */
  function getTopVerse() {
    const {key} = scrollView.getTopRow()!;
    const hiddenHeight = -scrollView.getRowOffset(key)!;
    return hiddenHeight ? `${key}+${hiddenHeight}` : key;
  }

  await emitEvent(list.props.onLayout, {layout: {height: VIEWPORT_HEIGHT}});
  await layOutUntilStable();
  return {layOutUntilStable, scrollBy, scrollToVerse, getTopVerse};
}
