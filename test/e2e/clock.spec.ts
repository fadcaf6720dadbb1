import type {Page} from '@playwright/test';
import {expect, open, restart, test} from './support/preview';

const getAppTime = (page: Page) =>
  page.evaluate(() => window.preview.device.clock.now());

test('the app starts at the same time whenever the tests run', async ({
  page,
}) => {
  await open(page);
  expect(new Date(await getAppTime(page)).toISOString()).toMatch(
    /^2027-01-07T08:3/,
  );
});

test('the app’s clock runs on across a restart', async ({page}) => {
  await open(page);
  const timeBeforeRestart = await getAppTime(page);
  await restart(page);
  expect(await getAppTime(page)).toBeGreaterThan(timeBeforeRestart);
});
