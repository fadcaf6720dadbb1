import type {Page} from '@playwright/test';
import {loadPreview, LONDON} from './preview';

/** Opens the preview with `Date` fixed at `timestamp`; timers keep running. */
export async function openAtTime(
  page: Page,
  timestamp: string,
  coordinates = LONDON,
) {
  await page.clock.setFixedTime(timestamp);
  await loadPreview(page, {place: coordinates});
}
