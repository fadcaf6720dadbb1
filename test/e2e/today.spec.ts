import {openOnRamadanEvening} from './support/alarms';
import {expect, expectAccessible, test} from './support/preview';
import {openAtTime} from './support/times';

test("after Iftar the card shows tomorrow's Suhoor", async ({page}) => {
  await openAtTime(page, '2027-02-09T21:00Z');
  await expect(page.getByTestId('fast-card')).toContainText(
    'Tomorrow’s fast · Day 3',
  );
  await expect(page.getByTestId('fast-suhoor')).toHaveText('05:21');
});

test('midnight rolls the table over and keeps the countdown target', async ({
  page,
}) => {
  await openAtTime(page, '2027-02-09T23:55Z');
  await expect(page.getByTestId('hijri-date')).toHaveText('2 Ramadan 1448');
  await expect(page.getByTestId('time-fajr')).toHaveText('05:33');
  await expect(page.getByTestId('countdown')).toHaveText('05:36:00');
  await expect(page.getByTestId('next-prayer')).toContainText('Tomorrow05:31');

  await page.clock.setFixedTime('2027-02-10T00:05Z');
  await expect(page.getByTestId('hijri-date')).toHaveText('3 Ramadan 1448');
  await expect(page.getByTestId('gregorian-date')).toContainText(
    '10 February 2027',
  );
  await expect(page.getByTestId('time-fajr')).toHaveText('05:31');
  await expect(page.getByTestId('countdown')).toHaveText('05:26:00');
  await expect(page.getByTestId('next-prayer')).toContainText('Today05:31');
});

test("a distant city's times are labelled with the zone difference and the day", async ({
  page,
}) => {
  await openAtTime(page, '2027-02-24T09:00Z', '-6.2088,106.8456');
  await expect(page.getByTestId('zone-note')).toHaveText(
    'Times are in your phone’s time zone, which is 7 h behind Jakarta.',
  );
  await expect(page.getByTestId('time-fajr')).toHaveText('21:48');
  await expect(page.getByTestId('prayer-fajr')).toContainText('Yesterday');
  await expect(page.getByTestId('prayer-dhuhr')).not.toContainText('Yesterday');
  await expectAccessible(page);
});

test('polar-night estimates are labelled', async ({page}) => {
  await openAtTime(page, '2027-01-07T09:00Z', '69.6492,18.9553');
  await expect(page.getByTestId('prayer-maghrib')).toContainText('Estimated');
  await expect(page.getByTestId('prayer-dhuhr')).not.toContainText('Estimated');
});

test('tapping a prayer opens its alarm settings', async ({page}) => {
  await openAtTime(page, '2027-02-09T13:00Z');
  await page.getByTestId('time-asr').click();
  await expect(page.getByRole('heading', {name: 'Asr alarm'})).toBeVisible();
});

test.describe('at 360×640', () => {
  test.use({viewport: {width: 360, height: 640}});

  for (const [occasion, timestamp] of [
    ['the eve of Ramadan', '2027-02-07T20:00Z'],
    ['the afternoon of an unconfirmed thirtieth day', '2027-03-09T16:30Z'],
  ]) {
    test(`the whole fast card is in view on ${occasion}`, async ({page}) => {
      await openAtTime(page, timestamp);
      await expect(page.getByTestId('fast-card')).toBeInViewport({ratio: 1});
    });
  }

  test('an alarm warning is in view below the fast card', async ({page}) => {
    await openOnRamadanEvening(page, {exact: 'denied'});
    await expect(page.getByTestId('alarm-banner')).toBeInViewport({ratio: 1});
  });
});
