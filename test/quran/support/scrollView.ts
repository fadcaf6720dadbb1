interface Content {
  above: number;
  below: number;
  rows: {key: unknown; height: number}[];
}

/** Simulates a native scroll view with `maintainVisibleContentPosition`. */
export function createScrollView(viewportHeight: number) {
  let rows: {key: unknown; top: number; bottom: number}[] = [];
  const scrollView = {
    scrollY: 0,
    contentHeight: 0,

    /** Returns the first mounted row that intersects the viewport, or else the last mounted row. */
    getTopRow: () =>
      rows.find(row => row.bottom > scrollView.scrollY) ?? rows.at(-1),

    isViewportFilled: () =>
      rows[0].top <= scrollView.scrollY &&
      rows.at(-1)!.bottom >= scrollView.scrollY + viewportHeight,

    /** Returns the offset of row `key` from the viewport's top, or undefined if it is unmounted. */
    getRowOffset(key: unknown) {
      const row = rows.find(candidate => candidate.key === key);
      return row && row.top - scrollView.scrollY;
    },

    /** Returns the distance scrolled after clamping to the content. */
    scrollBy(distance: number) {
      const previousY = scrollView.scrollY;
      const maxY = scrollView.contentHeight - viewportHeight;
      scrollView.scrollY = Math.max(0, Math.min(previousY + distance, maxY));
      return scrollView.scrollY - previousY;
    },

    /** Lays out `content` and returns the scroll adjustment that keeps the anchor row stationary. */
    mountContent(content: Content) {
      const anchorBefore = scrollView.getTopRow();
      let nextTop = content.above;
      rows = content.rows.map(({key, height}) => {
        const top = nextTop;
        nextTop += height;
        return {key, top, bottom: nextTop};
      });
      scrollView.contentHeight = nextTop + content.below;
      if (!anchorBefore) {
        return 0;
      }
      const anchorAfter = rows.find(row => row.key === anchorBefore.key);
      if (!anchorAfter) {
        throw new Error(`Anchor row ${anchorBefore.key} was unmounted`);
      }
      return scrollView.scrollBy(anchorAfter.top - anchorBefore.top);
    },
  };
  return scrollView;
}
