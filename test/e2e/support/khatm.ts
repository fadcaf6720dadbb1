import type {Page} from '@playwright/test';
import {pageOf} from '../../../src/domain/quran/structure';
import {parseCitation} from '../../quran/support/citations';
import {expect} from './preview';

const READING_STEP_MS = 20_000;

export const waitForText = (page: Page) =>
  expect(
    page.getByTestId('reader-list').or(page.getByTestId('mushaf-line').first()),
  ).toBeVisible();

export async function lookUp(page: Page, citation: string) {
  const [surah, ayah] = citation.split(':').map(Number);
  await page.evaluate(
    reference => window.preview.openVerse(reference.surah, reference.ayah),
    {surah, ayah},
  );
  await waitForText(page);
}

const getSavedPage = async (page: Page) =>
  pageOf(
    await page.evaluate(
      () => window.preview.services.readingHistory.get().lastPosition!.verseId,
    ),
  );

async function turnPagesTo(page: Page, citation: string) {
  const lastPage = pageOf(parseCitation(citation));
  for (let shown = await getSavedPage(page); shown < lastPage; shown += 1) {
    await page.getByTestId('mushaf-pager').evaluate((pager, stepMs) => {
      const {clock} = window.preview.device;
      clock.set(clock.now() + stepMs);
      pager.scrollLeft -= pager.clientWidth;
    }, READING_STEP_MS);
    await expect
      .poll(() => getSavedPage(page), {intervals: [50]})
      .toBe(shown + 1);
  }
}

/** Runs in the page. */
async function scrollAtReadingPace({citation, edge, stepMs}) {
  const MAX_STEP = 450;
  const {readerProbe, preview} = window;
  const list = readerProbe.getList();
  const getDistance = () => {
    if (edge === 'top') {
      return readerProbe.getVerseOffset(citation) ?? MAX_STEP;
    }
    const testId = `verse-${citation.replace(':', '-')}`;
    const verse = document.querySelector(`[data-testid="${testId}"]`);
    const BOTTOM_MARGIN = 24;
    return verse
      ? verse.getBoundingClientRect().bottom -
          list.getBoundingClientRect().bottom +
          BOTTOM_MARGIN
      : MAX_STEP;
  };
  while (getDistance() >= 1) {
    preview.device.clock.set(preview.device.clock.now() + stepMs);
    list.scrollTop += Math.min(getDistance(), MAX_STEP);
    await readerProbe.waitForPaint();
    await readerProbe.waitForPaint();
  }
}

/**
 * Reads on in any view, advancing the app's clock between steps, until `citation`
 * starts at the top of the screen or ends at its bottom.
 */
export async function readUntil(
  page: Page,
  citation: string,
  edge: 'top' | 'bottom',
) {
  await waitForText(page);
  if (await page.getByTestId('mushaf-pager').isVisible()) {
    await turnPagesTo(page, citation);
  } else {
    await page.evaluate(scrollAtReadingPace, {
      citation,
      edge,
      stepMs: READING_STEP_MS,
    });
  }
}
