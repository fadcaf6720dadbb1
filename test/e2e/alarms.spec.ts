import {addDays, MINUTE} from '../../src/domain/calendar/dates';
import {prayerTimes} from '../../src/domain/times/prayerTimes';
import {LONDON} from '../alarms/fixtures';
import {
  clickButton,
  getPending,
  getPendingTimes,
  getRadio,
  openOnRamadanEvening,
  trackAudio,
} from './support/alarms';
import {expect, expectAccessible, test} from './support/preview';

test('2. Fajr offset', async ({page}) => {
  await openOnRamadanEvening(page);
  await page.getByTestId('prayer-fajr').click();
  await getRadio(page, 'Before').click();
  await page.getByTestId('offset-minutes').fill('10');
  await clickButton(page, 'Save');

  const fajrAlarms = (await getPending(page)).filter(({title}) =>
    title.startsWith('Fajr'),
  );
  expect(fajrAlarms).toMatchObject(
    [1, 2, 3, 4, 5, 6, 7].map(dayOffset => ({
      title: 'Fajr in 10 minutes',
      at:
        prayerTimes(addDays('2027-02-09', dayOffset), LONDON).fajr -
        10 * MINUTE,
    })),
  );
});

test("Today's toggles cancel and schedule alarms", async ({page}) => {
  await openOnRamadanEvening(page);
  await page.getByRole('switch', {name: 'Asr alarm'}).uncheck();
  await page.getByRole('switch', {name: 'Sunrise alarm'}).check();
  expect(await getPendingTimes(page, 'Asr')).toEqual([]);
  expect(await getPendingTimes(page, 'Sunrise')).toHaveLength(7);
});

test('denied notifications disable the toggles and link to the system settings', async ({
  page,
}) => {
  await openOnRamadanEvening(page, {notifications: 'denied'});
  await expect(page.getByRole('switch', {disabled: true})).toHaveCount(6);
  await expectAccessible(page);
  await clickButton(page, 'Open settings');
  expect(
    await page.evaluate(() => window.preview.device.effects.get()),
  ).toEqual([{kind: 'openSettings'}]);
});

test('without exact alarms, alarms are scheduled and Today offers the fix', async ({
  page,
}) => {
  await openOnRamadanEvening(page, {exact: 'denied'});
  expect(await getPendingTimes(page, 'Fajr')).toHaveLength(7);
  await clickButton(page, 'Allow exact alarms');
  await expect(page.getByTestId('alarm-banner')).toBeHidden();
});

test('Today reports a scheduling failure and retries it', async ({page}) => {
  await openOnRamadanEvening(page);
  const restoreScheduling = await page.evaluateHandle(() => {
    const center = window.preview.device.notifications;
    const {schedule} = center;
    center.schedule = () => Promise.reject(new Error('schedule failed'));
    return () => (center.schedule = schedule);
  });
  await page.getByRole('switch', {name: 'Sunrise alarm'}).check();
  await expect(page.getByTestId('alarm-banner')).toContainText(
    'could not be set',
  );

  await restoreScheduling.evaluate(restore => restore());
  await clickButton(page, 'Try again');
  expect(await getPendingTimes(page, 'Sunrise')).toHaveLength(7);
});

test('an early Maghrib offset preselects the beep and explains why', async ({
  page,
}) => {
  await openOnRamadanEvening(page);
  await page.getByTestId('prayer-maghrib').click();
  await getRadio(page, 'Before').click();
  await expect(getRadio(page, 'Beep')).toBeChecked();
  await expect(page.getByText('break their fast early')).toBeVisible();
});

test('an alarm offset above 30 minutes cannot be saved', async ({page}) => {
  await openOnRamadanEvening(page);
  await page.getByTestId('prayer-isha').click();
  await getRadio(page, 'After').click();
  await page.getByTestId('offset-minutes').fill('31');
  await expect(page.getByRole('alert')).toHaveText(
    'Enter 30 minutes or fewer.',
  );
  await expect(page.getByRole('button', {name: 'Save'})).toBeDisabled();
  await expectAccessible(page);
});

test('a sound preview plays until the screen closes', async ({page}) => {
  await openOnRamadanEvening(page);
  const listPlayingAudio = await trackAudio(page);
  await page.getByTestId('prayer-sunrise').click();
  await clickButton(page, 'Play the beep');
  await expect.poll(listPlayingAudio).toEqual(['/beep.ogg']);
  await clickButton(page, 'Back');
  await expect.poll(listPlayingAudio).toEqual([]);
});

test('a due notification shows and sounds until it is dismissed', async ({
  page,
}) => {
  await openOnRamadanEvening(page);
  const listPlayingAudio = await trackAudio(page);
  const [fajrAlarm] = await getPending(page);
  await page.clock.setSystemTime(new Date(fajrAlarm.at));
  await expect(page.getByTestId('notification')).toContainText(
    'Fajr is at 05:31',
  );
  await expect.poll(listPlayingAudio).toEqual(['/adhan.ogg']);
  await clickButton(page, 'Dismiss');
  await expect.poll(listPlayingAudio).toEqual([]);
});

test('a zone change in the foreground reschedules', async ({page}) => {
  await openOnRamadanEvening(page);
  await getPending(page);
  await page.evaluate(() =>
    window.preview.device.clock.setTimeZone('Europe/Paris'),
  );
  await expect
    .poll(async () => (await getPending(page))[0].body)
    .toContain('Fajr is at 06:31');
});

test('the preview panel lists the pending notifications', async ({page}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await openOnRamadanEvening(page);
  const items = page.getByTestId('pending-notifications').getByRole('listitem');
  await expect(items).toHaveCount(36);
  await expect(items.first()).toContainText('05:31 · Fajr');
});
