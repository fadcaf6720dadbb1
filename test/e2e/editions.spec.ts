import {expect, expectAccessible, open, restart, test} from './support/preview';

test('a footnote marker opens its footnote and bookmarks nothing', async ({
  page,
}) => {
  await open(page);
  await page.evaluate(() => window.preview.openVerse(1, 2));

  await page.getByTestId('verse-1-2').getByText('[4]', {exact: true}).click();

  await expect(page.getByRole('dialog')).toContainText(
    '[4] When referring to Allāh',
  );
  await expect(page.getByTestId('bookmark-mark')).toHaveCount(0);
  await expectAccessible(page);
});

test('a translation chosen in the reader is shown again after a restart', async ({
  page,
}) => {
  await open(page);
  await page.evaluate(() => window.preview.openVerse(2, 255));
  await page.getByRole('button', {name: 'Reading settings'}).click();
  await page.getByTestId('choose-translation').click();
  await page.getByRole('radio', {name: /Français/}).waitFor();
  await expectAccessible(page);

  await page.getByRole('radio', {name: /Français/}).click();
  await expect(page.getByTestId('verse-2-255')).toContainText(
    'Point de divinité',
  );
  await restart(page);
  await page.evaluate(() => window.preview.openVerse(2, 255));

  await expect(page.getByTestId('verse-2-255')).toContainText(
    'Point de divinité',
  );
});
