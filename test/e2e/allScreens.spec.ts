import {SCREEN_CATALOG} from '../../dev/bench/screenCatalog';
import {expect, expectAccessible, LONDON, open, test} from './support/preview';

/** A day in Ramadan, so that Today includes the fast card. */
const START_TIME = '2027-02-15T10:00:00Z';

async function visitEveryScreen(page, checkScreen = async () => {}) {
  await open(page, {place: LONDON}, START_TIME);
  await test.step('Today', checkScreen);
  for (const [name, {route, params, loadedText}] of Object.entries(
    SCREEN_CATALOG,
  )) {
    await test.step(name, async () => {
      await page.evaluate(
        payload =>
          window.preview.navigation.dispatch({type: 'NAVIGATE', payload}),
        {name: route, params},
      );
      await expect(
        page.getByText(loadedText).filter({visible: true}).first(),
      ).toBeVisible();
      await checkScreen();
      await page.evaluate(() => window.preview.navigation.goBack());
    });
  }
}

test('no screen makes a request to another origin', async ({page, baseURL}) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await visitEveryScreen(page);
  expect([...origins]).toEqual([baseURL]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({colorScheme});
    await visitEveryScreen(page, () => expectAccessible(page));
  });
}
