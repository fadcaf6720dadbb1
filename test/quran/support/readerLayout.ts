import {act, screen} from '@testing-library/react-native';
import {layOutCell, layOutPassage} from './cellLayout';
import {createScrollView} from './scrollView';

const VIEWPORT_WIDTH = 390;
const VIEWPORT_HEIGHT = 700;
const MAX_SCROLL_STEPS = 500;

const getHostChildren = node =>
  node.children.flatMap(child =>
    typeof child.type === 'string' ? [child] : getHostChildren(child),
  );

/** The flowing view mounts its list only after it has measured the opening passage. */
async function findList() {
  const [element] = await screen.findAllByTestId(
    /^(reader-list|passage-text)$/,
    {includeHiddenElements: true},
  );
  if (element.props.testID === 'passage-text') {
    await act(async () => layOutPassage(element).emitEvents());
  }
  return screen.findByTestId('reader-list');
}

/** Sends layout and scroll events to the mounted reader, because the test renderer emits neither. */
export async function layOutReader() {
  const list = await findList();
  /** The verses of the mounted rows, each with its row's key and its offset in that row. */
  let verses: {citation: string; rowKey: string; offset: number}[] = [];
  const scrollView = createScrollView(VIEWPORT_HEIGHT);
  const viewport = {width: VIEWPORT_WIDTH, height: VIEWPORT_HEIGHT};
  const emitEvent = (handler, nativeEvent) =>
    act(async () => handler({nativeEvent}));
  const emitScrollEvent = () =>
    emitEvent(list.props.onScroll, {
      contentOffset: {y: scrollView.scrollY},
      contentSize: {height: scrollView.contentHeight},
      layoutMeasurement: viewport,
    });
  const emitLayoutEvent = () =>
    emitEvent(list.props.onLayout, {layout: viewport});

  /** Runs one layout pass and returns the serialized layout. */
  async function runLayoutPass() {
    const [spacer, ...cells] = getHostChildren(getHostChildren(list)[0]);
    const content = {
      above: spacer.props.style.marginTop,
      below: list.props.contentContainerStyle.paddingBottom,
      rows: cells.map(cell => layOutCell(cell, viewport.width)),
    };
    const scrollAdjustment = scrollView.mountContent(content);
    verses = content.rows.flatMap(row =>
      row.verses.map(verse => ({...verse, rowKey: row.key})),
    );
    await act(async () => content.rows.forEach(row => row.emitEvents()));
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

  async function scrollWithoutLayout(distance: number) {
    scrollView.scrollBy(distance);
    await emitScrollEvent();
  }

  async function scrollBy(distance: number) {
    await scrollWithoutLayout(distance);
    await layOutUntilStable();
  }

  /** Returns the offset of the verse's start from the viewport's top, or undefined if it is unmounted. */
  function getVerseOffset(citation: string) {
    const verse = verses.find(candidate => candidate.citation === citation);
    return verse && scrollView.getRowOffset(verse.rowKey)! + verse.offset;
  }

  /** Scrolls forward until `citation` is mounted, then aligns it with the viewport's top. */
  async function scrollToVerse(citation: string) {
    for (let step = 0; step < MAX_SCROLL_STEPS; step += 1) {
      const offset = getVerseOffset(citation);
      if (offset === 0) {
        return;
      }
      await scrollBy(offset ?? 3 * VIEWPORT_HEIGHT);
    }
    throw new Error(
      `Verse ${citation} not reached in ${MAX_SCROLL_STEPS} scroll steps`,
    );
  }

  /** Returns the top verse's citation, with "+<offset>" if it is partly scrolled out. */
  function getTopVerse() {
    const {citation} =
      verses.find(verse => getVerseOffset(verse.citation) === 0) ??
      verses.findLast(verse => getVerseOffset(verse.citation)! < 0)!;
    const hiddenHeight = -getVerseOffset(citation)!;
    return hiddenHeight ? `${citation}+${hiddenHeight}` : citation;
  }

  await emitLayoutEvent();
  await layOutUntilStable();
  return {
    viewport,
    emitLayoutEvent,
    runLayoutPass,
    layOutUntilStable,
    scrollWithoutLayout,
    scrollBy,
    scrollToVerse,
    getTopVerse,
    getVerseOffset,
  };
}
