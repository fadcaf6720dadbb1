import type {Page} from '@playwright/test';
import {expect, expectAccessible, open, restart, test} from './support/preview';

test.use({hasTouch: true});

const getCount = (page: Page) => page.getByTestId('zikr-count');
const getButton = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
const countVibrations = (page: Page) =>
  page.evaluate(() => window.preview.vibrations());

async function getTapAreaCenter(page: Page) {
  const box = (await page.getByTestId('zikr-tap-area').boundingBox())!;
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

async function tapCounter(page: Page, tapCount: number) {
  const {x, y} = await getTapAreaCenter(page);
  for (let index = 0; index < tapCount; index++) {
    await page.touchscreen.tap(x, y);
  }
}

async function createTouchDispatcher(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  return (
    type: 'touchStart' | 'touchEnd',
    touchPoints: {x: number; y: number; id?: number}[],
  ) => devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
}

test.beforeEach(async ({page}) => {
  await open(page);
  await page.getByTestId('tab-duas').click();
  await page.getByTestId('zikr-subhanallah').click();
  await expect(getCount(page)).toHaveText('0/33');
});

test('11. Zikr target', async ({page}) => {
  await tapCounter(page, 32);
  await expect(getCount(page)).toHaveText('32/33');
  expect(await countVibrations(page)).toBe(0);

  await tapCounter(page, 1);

  await expect(getCount(page)).toHaveText('33/33');
  expect(await countVibrations(page)).toBe(1);
  await expectAccessible(page);
});

test('no tap is lost at 20 taps a second followed by Back and a restart', async ({
  page,
}) => {
  const center = await getTapAreaCenter(page);
  const dispatchTouch = await createTouchDispatcher(page);
  // Each tap has its own timer, so a slow page cannot lower the rate.
  await Promise.all(
    Array.from({length: 60}, async (_, index) => {
      await new Promise(resolve => setTimeout(resolve, index * 50));
      await Promise.all([
        dispatchTouch('touchStart', [center]),
        dispatchTouch('touchEnd', []),
      ]);
    }),
  );
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('zikr-subhanallah')).toContainText('60 of 33');

  await restart(page);
  await page.getByTestId('tab-duas').click();
  await expect(page.getByTestId('zikr-subhanallah')).toContainText('60 of 33');
});

test('overlapping touches count once each', async ({page}) => {
  const {x, y} = await getTapAreaCenter(page);
  const dispatchTouch = await createTouchDispatcher(page);
  const leftTouch = {id: 0, x: x - 60, y};
  const rightTouch = {id: 1, x: x + 60, y};
  await dispatchTouch('touchStart', [leftTouch]);
  await dispatchTouch('touchStart', [leftTouch, rightTouch]);
  await dispatchTouch('touchEnd', [leftTouch]);
  await dispatchTouch('touchEnd', []);
  await expect(getCount(page)).toHaveText('2/33');
});

test('Undo restores the count after Reset', async ({page}) => {
  await page.getByTestId('zikr-tap-area').click({clickCount: 3});
  await getButton(page, 'Reset').click();
  await expect(getCount(page)).toHaveText('0/33');
  await getButton(page, 'Undo').click();
  await expect(getCount(page)).toHaveText('3/33');
});

test('Next opens the following phrase with its own count', async ({page}) => {
  await tapCounter(page, 3);
  await getButton(page, 'Next').click();
  await expect(page.getByText('Praise be to Allah')).toBeVisible();
  await expect(getCount(page)).toHaveText('0/33');
});

test('a target typed in Arabic digits is saved', async ({page}) => {
  await getButton(page, 'Target').click();
  await page.getByTestId('zikr-target').fill(' ٧٠ ');
  await getButton(page, 'Save').click();
  await expect(getCount(page)).toHaveText('0/70');
});

test('an out-of-range target shows the allowed range', async ({page}) => {
  await getButton(page, 'Target').click();
  await page.getByTestId('zikr-target').fill('0');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'The target must be from 1 to 999,999.',
  );
  await expectAccessible(page);
});

test('Back in the target form returns to the counter', async ({page}) => {
  await getButton(page, 'Target').click();
  await getButton(page, 'Back').click();
  await expect(getCount(page)).toHaveText('0/33');
});
