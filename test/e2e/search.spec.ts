import {expect, expectAccessible, test} from './support/preview';
import {expectVerseAtTop, openQuranTab} from './support/reader';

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

test('a typed query leads to its verse', async ({page}) => {
  await openQuranTab(page);
  await page.getByTestId('quran-search').pressSequentially('الکوثر');
  await expect(page.getByTestId('result-surah-108')).toBeVisible();
  await expect(page.getByTestId('search-match')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('result-verse-108-1').click();
  await expectVerseAtTop(page, '108:1');
});

test('a press that starts while a result is loading opens its verse', async ({
  page,
}) => {
  await openQuranTab(page);
  const loadGate = await page.evaluateHandle(() => {
    const {editions} = window.preview.services;
    const {load} = editions;
    const gate = Promise.withResolvers<void>();
    editions.load = (...range) => gate.promise.then(() => load(...range));
    return gate;
  });
  await page.getByTestId('quran-search').fill('108:1');
  const result = page.getByTestId('result-verse-108-1');
  await result.hover();
  await page.mouse.down();
  await loadGate.evaluate(gate => gate.resolve());
  await expect(result).toContainText('We have');
  await page.mouse.up();
  await expectVerseAtTop(page, '108:1');
});
