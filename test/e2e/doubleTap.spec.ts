import type {Locator, Page} from '@playwright/test';
import {expect, open, test} from './support/preview';

const TAP_INTERVAL_MS = 150;
/** Longer than the guard, and than any effect of a second tap. */
const SETTLE_DELAY_MS = 600;
const MECCA = '21.4225,39.8262';

test.use({hasTouch: true, viewport: {width: 360, height: 640}});

const getButton = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});

/** Each tap has its own timer, so a slow page cannot lengthen the interval. */
async function doubleTap(locator: Locator) {
  const page = locator.page();
  await locator.tap({trial: true});
  const {x, y, width, height} = (await locator.boundingBox())!;
  await Promise.all(
    [0, TAP_INTERVAL_MS].map(async (delayMs, index) => {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      await page.touchscreen.tap(x + width / 2 + index * 4, y + height / 2);
    }),
  );
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

const navigate = (page: Page, name: string, params?: object) =>
  page.evaluate(
    route => window.preview.navigation.navigate(route.name, route.params),
    {name, params},
  );

const countItems = (page: Page, service: 'bookmarks' | 'favouriteDuas') =>
  page.evaluate(name => window.preview.services[name].get()?.size, service);

test.beforeEach(({page}) => open(page));

test.describe('a double tap', () => {
  test('on a bookmark’s delete button removes one bookmark', async ({page}) => {
    await page.evaluate(async () => {
      const {bookmarks, notices} = window.preview.services;
      await Promise.all([2, 3, 4].map(bookmarks.toggle));
      notices.dismiss(notices.get()!.id);
    });
    await page.getByTestId('tab-quran').tap();
    await page.getByRole('tab', {name: 'Bookmarks'}).tap();
    await doubleTap(getButton(page, 'Delete bookmark 1:2'));
    expect(await countItems(page, 'bookmarks')).toBe(2);
  });

  test('on a favourite’s heart removes one favourite', async ({page}) => {
    await page.evaluate(async () => {
      const {duas, favouriteDuas} = window.preview.services;
      const all = await duas.load();
      const index = all.findIndex(({id}) => id === 'iftar');
      await Promise.all(
        all
          .slice(index, index + 2)
          .map(({id}) => favouriteDuas.toggleFavourite(id)),
      );
    });
    await navigate(page, 'DuaList', {category: 'favourites'});
    await doubleTap(page.getByTestId('dua-iftar').getByRole('button'));
    expect(await countItems(page, 'favouriteDuas')).toBe(1);
  });

  test('on Update location changes neither the method nor an alarm', async ({
    page,
  }) => {
    const readChoices = () =>
      page.evaluate(() => {
        const {settings, alarmSettings} = window.preview.services;
        return {method: settings.get().method, alarms: alarmSettings.get()};
      });
    await open(page, {place: MECCA});
    const expected = await readChoices();
    await doubleTap(getButton(page, 'Update location'));
    await expect(getButton(page, 'Update location')).toBeHidden();
    expect(await readChoices()).toEqual(expected);
  });

  test('on the zikr target’s Save counts nothing', async ({page}) => {
    await navigate(page, 'Zikr', {zikrId: 'subhanallah'});
    await getButton(page, 'Target').tap();
    await doubleTap(getButton(page, 'Save'));
    await expect(page.getByTestId('zikr-count')).toHaveText('0/33');
  });

  test('on Undo bookmarks no verse', async ({page}) => {
    await page.evaluate(() => window.preview.openVerse(2, 255));
    await page.getByTestId('verse-2-255').tap({position: {x: 180, y: 100}});
    await doubleTap(getButton(page, 'Undo'));
    expect(await countItems(page, 'bookmarks')).toBe(0);
  });

  test('on a Name leaves its sheet open', async ({page}) => {
    await navigate(page, 'Names');
    await doubleTap(page.getByTestId('name-2'));
    await expect(page.getByRole('dialog')).toBeVisible();
  });

  test('on Delete all my data leaves its question open', async ({page}) => {
    await navigate(page, 'Settings');
    await doubleTap(getButton(page, 'Delete all my data'));
    await expect(page.getByText('Delete all your data?')).toBeVisible();
  });

  test('on a stepper makes two steps', async ({page}) => {
    await navigate(page, 'Settings');
    await doubleTap(getButton(page, 'Increase: Suhoor margin'));
    await expect(page.getByText('12 min', {exact: true})).toBeVisible();
  });
});

test('a notice does not cover the button at the foot of a screen', async ({
  page,
}) => {
  await navigate(page, 'ReminderForm');
  await page.evaluate(() =>
    window.preview.services.notices.show({
      text: 'Could not save.',
      sticky: true,
    }),
  );
  const notice = (await page.getByTestId('notice').boundingBox())!;
  const button = (await getButton(page, 'Save').boundingBox())!;
  expect(button.y + button.height).toBeLessThanOrEqual(notice.y);
});
