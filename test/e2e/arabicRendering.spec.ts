import {getVerseTestId} from '../quran/support/citations';
import {expect, test} from './support/preview';
import {LARGEST_TEXT, openQuranTab, openVerse} from './support/reader';

const CITATIONS = ['2:2', '2:72', '2:219', '2:245', '4:27', '11:41', '77:33'];

const getArabicSelector = (citation: string) =>
  `[data-testid="${getVerseTestId(citation)}"] [data-testid="arabic"]`;

/** Runs in the page. Measures the ink of `element` against its line box. */
function measureInk(element: HTMLElement) {
  const {font, lineHeight} = getComputedStyle(element);
  const context = new OffscreenCanvas(1, 1).getContext('2d')!;
  context.font = font;
  context.direction = 'rtl';
  const text = element.textContent!;
  const metrics = context.measureText(text);
  const halfLeading =
    (parseFloat(lineHeight) -
      metrics.fontBoundingBoxAscent -
      metrics.fontBoundingBoxDescent) /
    2;
  return {
    topClearance:
      metrics.fontBoundingBoxAscent +
      halfLeading -
      metrics.actualBoundingBoxAscent,
    bottomClearance:
      metrics.fontBoundingBoxDescent +
      halfLeading -
      metrics.actualBoundingBoxDescent,
    width: metrics.width,
    widthWithOneDigit: context.measureText(text.replace(/[٠-٩]+/, '١')).width,
  };
}

async function measureVerse(page, citation: string) {
  await openVerse(page, citation);
  return page.locator(getArabicSelector(citation)).first().evaluate(measureInk);
}

test.describe('at the largest size', () => {
  test.beforeEach(({page}) => openQuranTab(page, LARGEST_TEXT));

  test('no fallback font is used', async ({page}) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('DOM.enable');
    await devTools.send('CSS.enable');
    for (const citation of CITATIONS) {
      await openVerse(page, citation);
      const {root} = await devTools.send('DOM.getDocument');
      const {nodeId} = await devTools.send('DOM.querySelector', {
        nodeId: root.nodeId,
        selector: getArabicSelector(citation),
      });
      const {fonts} = await devTools.send('CSS.getPlatformFontsForNode', {
        nodeId,
      });
      expect(
        fonts.map(font => font.postScriptName),
        citation,
      ).toEqual(['KFGQPCHAFSUthmanicScript-Regula']);
    }
  });

  test('every mark is inside its line box', async ({page}) => {
    for (const citation of CITATIONS) {
      const {topClearance, bottomClearance} = await measureVerse(
        page,
        citation,
      );
      expect(topClearance, citation).toBeGreaterThanOrEqual(0);
      expect(bottomClearance, citation).toBeGreaterThanOrEqual(0);
    }
  });

  test('the verse number is one ornament for any digit count', async ({
    page,
  }) => {
    for (const citation of CITATIONS) {
      const {width, widthWithOneDigit} = await measureVerse(page, citation);
      expect(Math.abs(width - widthWithOneDigit), citation).toBeLessThan(2);
    }
  });
});
