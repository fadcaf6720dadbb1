import type {Page} from '@playwright/test';
import {LONDON, open} from './preview';

/** Opens the preview with `Date` fixed at `timestamp`; timers keep running. */
export async function openAtTime(
  page: Page,
  timestamp: string,
  coordinates = LONDON,
) {
  await page.clock.setFixedTime(timestamp);
  await open(page, {place: coordinates});
}
