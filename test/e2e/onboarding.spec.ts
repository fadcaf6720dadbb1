import type {Page} from '@playwright/test';
import {clickButton} from './support/alarms';
import {expect, expectAccessible, open, restart, test} from './support/preview';

async function openManualEntry(page: Page) {
  await open(page, {location: 'denied'}, '2027-02-10T10:00:00Z');
  await clickButton(page, 'Get started');
  await clickButton(page, 'Use my location');
}

test('1. Location refused', async ({page}) => {
  await openManualEntry(page);
  await page.getByTestId('city-search').pressSequentially('london');
  await clickButton(page, 'London England, United Kingdom');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Allow notifications');

  await expect(page.getByTestId('open-location')).toContainText('London');
  await expect(page.getByTestId('time-fajr')).toHaveText('05:31');
  for (const prayer of ['dhuhr', 'asr', 'maghrib', 'isha']) {
    await expect(page.getByTestId(`time-${prayer}`)).toHaveText(/^1\d:\d\d$/);
  }

  await restart(page);
  await expect(page.getByTestId('open-location')).toContainText('London');
});

test('an out-of-range latitude names the range', async ({page}) => {
  await openManualEntry(page);
  await page.getByRole('tab', {name: 'Coordinates'}).click();
  await page.getByLabel('Latitude').fill('91');
  await page.getByLabel('Longitude').fill('−0.1278');
  await clickButton(page, 'Use these coordinates');
  await expect(page.getByRole('alert')).toHaveText(
    'Latitude must be between −90 and 90.',
  );
  await expectAccessible(page);

  await page.getByLabel('Latitude').fill('٥١٫٥');
  await clickButton(page, 'Use these coordinates');
  await expect(page.getByText('Times for London')).toBeVisible();
});

test('every onboarding step is accessible', async ({page}) => {
  await open(page, {location: 'denied'});
  await expectAccessible(page);
  await clickButton(page, 'Get started');
  await expectAccessible(page);
  await clickButton(page, 'Use my location');
  await expect(page.getByTestId('location-error')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('city-search').fill('jakrata');
  await expect(page.getByText('Did you mean')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('city-result').first().click();
  await expectAccessible(page);
  await clickButton(page, 'Continue');
  await expectAccessible(page);
});
