import {expect, test} from './support/preview';
import {openQuranTab} from './support/reader';

test('going back to the results keeps their mounted cards and scroll position', async ({
  page,
}) => {
  await openQuranTab(page);
  await page.getByTestId('quran-search').fill('Allah');
  const cards = page.locator('[data-testid^="result-verse-"]');
  await page.getByTestId('result-verse-1-1').hover();
  await page.mouse.wheel(0, 400);
  const openedCard = page.getByTestId('result-verse-2-10');
  await openedCard.hover();
  const expectedBox = await openedCard.boundingBox();

  await openedCard.click();
  await expect(page.getByTestId('verse-2-10')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(openedCard).toBeVisible();
  expect(await openedCard.boundingBox()).toEqual(expectedBox);
  expect(await cards.count()).toBeLessThan(20);
});
