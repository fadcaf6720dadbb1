import type {Page} from '@playwright/test';

/** Outside Ramadan, and three and a half hours before London's next prayer alarm. */
const DEFAULT_START_TIME = '2027-01-07T08:30:00Z';

/**
 * Runs the page's `Date.now` on from `startTime`, across reloads, so that no result depends on when it is run.
 * Playwright's own clock would also replace `requestAnimationFrame` and `performance.now`, which the frame checks need.
 */
export async function startPageClock(
  page: Page,
  startTime = DEFAULT_START_TIME,
): Promise<void> {
  await page.addInitScript(
    offsetMs => {
      Date.now = () => new Date().getTime() + offsetMs;
    },
    Date.parse(startTime) - Date.now(),
  );
}
