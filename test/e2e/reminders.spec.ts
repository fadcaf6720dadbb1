import type {Page} from '@playwright/test';
import {
  clickButton,
  getPendingTimes,
  getRadio,
  openOnRamadanEvening,
} from './support/alarms';
import {expect, expectAccessible, test} from './support/preview';

async function openNewReminder(page: Page) {
  await page.getByTestId('open-reminders').click();
  await expect(page.getByText('No reminders yet')).toBeVisible();
  await clickButton(page, 'Add reminder');
}

async function submitTaraweeh(page: Page) {
  await page.getByTestId('reminder-title').fill('Taraweeh');
  await getRadio(page, 'Isha').click();
  await getRadio(page, 'After').click();
  await page.getByTestId('offset-minutes').fill('30');
  await getRadio(page, 'Daily').click();
  await clickButton(page, 'Save');
}

test.beforeEach(({page}) => openOnRamadanEvening(page));

test('4. Reminder validation', async ({page}) => {
  await openNewReminder(page);
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a title.');

  await submitTaraweeh(page);
  const row = page.getByTestId('reminder-row');
  await expect(row).toContainText('Taraweeh');
  await expect(row).toContainText('30 min after Isha · Daily');
  await expectAccessible(page);
});

test('5. Reminder deletion', async ({page}) => {
  await openNewReminder(page);
  await submitTaraweeh(page);
  await clickButton(page, 'Delete Taraweeh');
  expect(await getPendingTimes(page, 'Taraweeh')).toHaveLength(7);

  await clickButton(page, 'Delete');
  await expect(page.getByText('No reminders yet')).toBeVisible();
  expect(await getPendingTimes(page, 'Taraweeh')).toEqual([]);
});

test('editing a reminder reschedules it', async ({page}) => {
  await openNewReminder(page);
  await submitTaraweeh(page);
  await page.getByRole('button', {name: /^Taraweeh/}).click();
  await getRadio(page, 'Fixed time').click();
  await page.getByTestId('time-field').click();
  await page.getByTestId('time-picker').fill('20:15');
  await getRadio(page, 'Once').click();
  await page.getByTestId('date-field').click();
  await page.getByTestId('date-picker').fill('2027-02-12');
  await clickButton(page, 'Save');

  await expect(page.getByTestId('reminder-row')).toContainText(
    'Rings on Fri 12 Feb at 20:15',
  );
  expect(await getPendingTimes(page, 'Taraweeh')).toEqual(['02-12 20:15']);
});

test('a once reminder for an earlier time today is refused', async ({page}) => {
  await openNewReminder(page);
  await page.getByTestId('reminder-title').fill('Too late');
  await getRadio(page, 'Once').click();
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(
    'That time has already passed',
  );
  await expect(page.getByTestId('error-summary')).toBeInViewport({ratio: 1});
  await expectAccessible(page);
});

test('the form shows the first and last night for an Isha reminder', async ({
  page,
}) => {
  await openNewReminder(page);
  await getRadio(page, 'Isha').click();
  await getRadio(page, 'Ramadan days only').click();
  await expect(page.getByTestId('ramadan-range')).toContainText(
    'from 7 Feb 2027 to 7 Mar 2027',
  );
});

test('"Wake me" rings 45 minutes before Suhoor ends by default', async ({
  page,
}) => {
  await clickButton(page, 'Wake me');
  await expectAccessible(page);
  await clickButton(page, 'Save');
  await expect(page.getByTestId('wake-me')).toContainText(
    'Waking you at 04:36',
  );
  expect((await getPendingTimes(page, 'Wake up for Suhoor'))[0]).toBe(
    '02-10 04:36',
  );
});

test('cancelling the discard dialog keeps the typed title', async ({page}) => {
  await openNewReminder(page);
  await page.getByTestId('reminder-title').fill('Witr');
  await clickButton(page, 'Back');
  await clickButton(page, 'Cancel');
  await expect(page.getByTestId('reminder-title')).toHaveValue('Witr');
});

test('confirming the discard dialog saves nothing', async ({page}) => {
  await openNewReminder(page);
  await page.getByTestId('reminder-title').fill('Witr');
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');
  await expect(page.getByText('No reminders yet')).toBeVisible();
});
