import fc from 'fast-check';
import {
  findLineFaults,
  SWEEP_VIEWPORTS,
} from '../../dev/bench/mushaf/lineFaults';
import {
  openMushafPage,
  swipeRight,
  waitForMushafPage,
} from '../../dev/bench/mushaf/navigation';
import {parseCitation} from '../quran/support/citations';
import {expect, expectAccessible, open, test} from './support/preview';

/** The opening pages, the narrowest line (193), the widest (570) and the last page, then a seeded sample. */
const SAMPLE_PAGES = [
  1,
  2,
  193,
  570,
  604,
  ...fc.sample(fc.noBias(fc.integer({min: 3, max: 603})), {
    seed: 1405,
    numRuns: 12,
  }),
];

test.use({hasTouch: true});

test.beforeEach(async ({page}) => {
  await open(page);
  await page.evaluate(() =>
    window.preview.services.settings.update({readerView: 'pages'}),
  );
});

for (const viewport of SWEEP_VIEWPORTS) {
  test(`no sampled line wraps, overflows, is clipped or is ragged at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    for (const pageNumber of SAMPLE_PAGES) {
      await openMushafPage(page, pageNumber);
      expect(await findLineFaults(page, pageNumber)).toEqual([]);
    }
  });

  test(`a bookmark's notice leaves the last line uncovered at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openMushafPage(page, 51);
    const lastLine = page
      .getByTestId('mushaf-page-51')
      .getByTestId('mushaf-line')
      .last();
    await lastLine.tap();
    const notice = (await page.getByTestId('notice').boundingBox())!;
    const {y, height} = (await lastLine.boundingBox())!;
    expect(y + height).toBeLessThanOrEqual(notice.y);
  });
}

test('the line check reports text that is too large for its line', async ({
  page,
}) => {
  await openMushafPage(page, 3);
  await page.addStyleTag({
    content: '[data-testid="mushaf-line"] [dir] {font-size: 32px !important}',
  });
  expect(await findLineFaults(page, 3)).toEqual(
    expect.arrayContaining(['3:2 wraps', '3:3 is clipped', '3:15 overflows']),
  );
});

test('a swipe to the right turns to the next page', async ({page}) => {
  await openMushafPage(page, 50);
  await swipeRight(page);
  await waitForMushafPage(page, 51);
  await expect(page.getByTestId('go-to')).toContainText('Page 51');
  await expectAccessible(page);
});

test('a tap on a line of three verses bookmarks the verse under the finger', async ({
  page,
}) => {
  await openMushafPage(page, 50);
  const verseNumber = page
    .getByTestId('mushaf-page-50')
    .getByText('\u202e٢\u202c', {exact: true});
  const {x, y, width, height} = (await verseNumber.boundingBox())!;
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect
    .poll(() =>
      page.evaluate(() => [
        ...(window.preview.services.bookmarks.get()?.keys() ?? []),
      ]),
    )
    .toEqual([parseCitation('3:2')]);
});

test('rotating keeps the page, which then fills the width and scrolls to the opened verse', async ({
  page,
}) => {
  await page.evaluate(() => window.preview.openVerse(3, 8));
  await waitForMushafPage(page, 50);
  await page.setViewportSize({width: 740, height: 360});
  const lines = page.getByTestId('mushaf-page-50').getByTestId('mushaf-line');
  await expect(lines.first()).toHaveCSS('width', '740px');
  await expect(page.getByTestId('verse-3-8')).toBeInViewport({ratio: 1});
  await expect(lines.first()).not.toBeInViewport();
});

test('returning from Go to keeps the page that was turned to', async ({
  page,
}) => {
  await openMushafPage(page, 603);
  await swipeRight(page);
  await waitForMushafPage(page, 604);
  await page.getByTestId('go-to').click();
  await expect(
    page.getByRole('radio', {name: '112. Al-Ikhlas'}),
  ).toBeInViewport();
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await expect(page.getByTestId('mushaf-page-604')).toBeInViewport({ratio: 1});
});
