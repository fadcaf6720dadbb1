import type {Page} from '@playwright/test';
import {expect, expectAccessible, LONDON, open, test} from './support/preview';

const NEW_YORK = '40.7128,-74.006';

async function openQibla(page: Page, switches = {}) {
  await open(page, {place: LONDON, ...switches});
  await page.evaluate(() => window.preview.navigation.navigate('Qibla'));
}

async function openMosques(page: Page, switches = {}) {
  await openQibla(page, switches);
  await page.getByTestId('qibla-mosques').click();
}

function updateSwitches(page: Page, changes: Record<string, string>) {
  return page.evaluate(values => {
    const {switches} = window.preview.device;
    switches.set({...switches.get(), ...values});
  }, changes);
}

/** Reads the inline style, because the computed matrix drops multiples of 360°. */
function expectRotation(page: Page, testId: string, expectedDegrees: number) {
  const getRotation = () =>
    page
      .getByTestId(testId)
      .evaluate(view =>
        parseFloat(view.style.transform.replace('rotate(', '')),
      );
  return expect.poll(getRotation).toBeCloseTo(expectedDegrees, 0);
}

test('7. Qibla bearing', async ({page}) => {
  await openQibla(page);
  await expect(page.getByTestId('qibla-bearing')).toHaveText('119°');
  await expect(page.getByTestId('qibla-distance')).toHaveText('4,794 km');
  await expect(page.getByTestId('qibla-needle')).toBeVisible();
});

test('8. No compass', async ({page}) => {
  await openQibla(page, {compass: 'none'});
  await expect(
    page.getByText('Compass not available on this device'),
  ).toBeVisible();
  await expect(page.getByTestId('qibla-bearing')).toHaveText('119°');
  await expect(page.getByTestId('qibla-needle')).toHaveCount(0);
  await expectAccessible(page);
});

test('9. Mosque search offline', async ({page}) => {
  await openMosques(page, {mosques: 'offline'});
  await expect(
    page.getByText('Mosque search needs a connection'),
  ).toBeVisible();
  await expectAccessible(page);
});

test('10. Mosque search refused', async ({page}) => {
  await openMosques(page, {mosques: 'refused'});
  await expect(
    page.getByText('Mosque search is unavailable right now'),
  ).toBeVisible();
  await updateSwitches(page, {mosques: ''});
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByTestId('mosque')).toHaveCount(6);
  await expect(page.getByTestId('mosque-marker')).toHaveCount(6);
});

test('in New York, magnetic heading 71° points the needle straight ahead', async ({
  page,
}) => {
  await openQibla(page, {place: NEW_YORK, heading: '71'});
  await expect(page.getByTestId('qibla-bearing')).toHaveText('58.5°');
  await expectRotation(page, 'qibla-needle', 0);
  await expect(page.getByText('You are facing the Qibla')).toBeVisible();
  await expectAccessible(page);
});

test('the dial takes the shortest rotation through a full circle', async ({
  page,
}) => {
  const initialRotation = 13.5;
  await openQibla(page, {place: NEW_YORK, heading: '359'});
  await expectRotation(page, 'qibla-dial', initialRotation);
  for (const [heading, totalRotation] of [
    [1, 2],
    [120, 121],
    [240, 241],
    [1, 362],
  ]) {
    await updateSwitches(page, {heading: String(heading)});
    await expectRotation(page, 'qibla-dial', initialRotation - totalRotation);
  }
});

test('at the Kaaba, a message replaces the bearing', async ({page}) => {
  await openQibla(page, {place: '21.4225,39.8262'});
  await expect(page.getByText('You are at the Kaaba')).toBeVisible();
  await expect(page.getByText(/NaN/)).toHaveCount(0);
});

test('tapping a mosque opens directions', async ({page}) => {
  await openMosques(page);
  await page.getByText('Central Mosque').click();
  expect(
    await page.evaluate(() => window.preview.device.effects.get()),
  ).toEqual([
    {kind: 'openUrl', text: 'geo:0,0?q=51.510400,-0.123800(Central%20Mosque)'},
  ]);
});

test('an empty result shows the empty state', async ({page}) => {
  await openMosques(page, {mosques: 'empty'});
  await expect(page.getByText('No mosques found within 5 km')).toBeVisible();
});

test('a denied location permission asks for a manual location', async ({
  page,
}) => {
  await openMosques(page, {location: 'denied'});
  await expect(page.getByText('Enter your location manually')).toBeVisible();
  await expectAccessible(page);
});
