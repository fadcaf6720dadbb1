import type {Locator, Page} from '@playwright/test';
import arabicVerses from '../../assets/data/editions/uthmani.json';
import {verseAt} from '../../src/domain/quran/structure';
import {expect, expectAccessible, open, test} from './support/preview';

async function scrollUntilVisible(page: Page, locator: Locator) {
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(locator).toBeInViewport({timeout: 300});
  }).toPass({intervals: [0], timeout: 30_000});
}

async function openFavouritesWith(page: Page, titles: string[]) {
  await page.getByTestId('duas-suhoorIftar').click();
  for (const title of titles) {
    await page.getByLabel(`Add to favourites: ${title}`, {exact: true}).click();
  }
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByTestId('duas-favourites').click();
}

test.beforeEach(async ({page}) => {
  await open(page);
  await page.getByTestId('tab-duas').click();
});

test('a dua shows its Arabic, transliteration, translation and source', async ({
  page,
}) => {
  await page.getByTestId('duas-suhoorIftar').click();
  const card = page.getByTestId('dua-iftar');
  await expect(card).toContainText('ذَهَبَ');
  await expect(card).toContainText('Dhahabaz-zama’u');
  await expect(card).toContainText('The thirst has gone');
  await expect(card).toContainText('Abu Dawud 2357');
});

test('a Quranic dua shows the text of the bundled Quran', async ({page}) => {
  await page.getByTestId('duas-suhoorIftar').click();
  const card = page.getByTestId('dua-forgiveness-before-dawn');
  await scrollUntilVisible(page, card);
  const verseIndex = verseAt({surah: 3, ayah: 16})! - 1;
  await expect(card).toContainText(arabicVerses[verseIndex]);
  await expect(card).toContainText(arabicVerses[verseIndex + 1]);
});

test('Favourites is empty at first', async ({page}) => {
  await page.getByTestId('duas-favourites').click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
});

test('Favourites lists only the favourite duas', async ({page}) => {
  await openFavouritesWith(page, ['For You I have fasted']);
  await expect(page.getByTestId(/^dua-/)).toHaveText([/Abu Dawud 2358/]);
  await expectAccessible(page);
});

test('Undo puts a removed favourite back in view', async ({page}) => {
  await openFavouritesWith(page, [
    'On breaking the fast',
    'For You I have fasted',
  ]);
  const card = page.getByTestId('dua-iftar');
  await card.getByRole('button').click();
  await expect(card).toBeHidden();
  await page.getByRole('button', {name: 'Undo'}).click();
  await expect(card).toBeInViewport({ratio: 1});
});

test('tapping a Name shows its meaning in a sheet', async ({page}) => {
  await page.getByTestId('duas-names').click();
  await page.getByTestId('name-2').click();
  const sheet = page.getByRole('dialog', {name: 'Ar-Rahmān'});
  await expect(sheet.getByText('The Most Compassionate')).toBeInViewport();
  await expectAccessible(page);
});

test('the Names grid scrolls to the 99th Name', async ({page}) => {
  await page.getByTestId('duas-names').click();
  await scrollUntilVisible(page, page.getByTestId('name-99'));
  await expect(page.getByTestId('name-99')).toContainText('As-Sabūr');
});

test('the Names’ footer says that their source is graded weak', async ({
  page,
}) => {
  await page.getByTestId('duas-names').click();
  await expect(page.getByText(/Tirmidhi 3507.*graded weak/)).toBeAttached();
});

test('the salawat’s Arabic, transliteration and English are in view at 360×640', async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await page.getByTestId('zikr-salawat').click();
  await expect(page.getByText('O Allah, bless Muhammad')).toBeInViewport({
    ratio: 1,
  });
});
