import AxeBuilder from '@axe-core/playwright';
import {test as base, expect, type Page} from '@playwright/test';
import {startPageClock} from '../../../dev/server/pageClock';

export {expect};

export const LONDON = '51.5074,-0.1278';

/** Every browser test fails on a console error, or on a request to anywhere but the preview. */
export const test = base.extend({
  page: async ({page, baseURL}, run) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(String(error.stack)));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(message.text());
      }
    });
    page.on('request', request => {
      const url = request.url();
      if (/^(http|ws)/.test(url) && !url.startsWith(baseURL!)) {
        problems.push(`Outside request: ${url}`);
      }
    });
    await run(page);
    expect(problems).toEqual([]);
  },
});

const ready = (page: Page) =>
  page.waitForFunction(() => Boolean(window.preview), null, {timeout: 90_000});

/** Loads the preview with the given URL switches. The caller must have set the page's clock. */
export async function loadPreview(
  page: Page,
  switches: Record<string, string>,
) {
  await page.goto(`/?${new URLSearchParams(switches)}`);
  await ready(page);
}

/** Opens the preview at a fixed time with the given URL switches; by default, onboarded in London. */
export async function open(
  page: Page,
  switches: Record<string, string> = {place: LONDON},
  startTime?: string,
) {
  await startPageClock(page, startTime);
  await loadPreview(page, switches);
}

export async function restart(page: Page) {
  await page.reload();
  await ready(page);
}

export async function expectAccessible(page: Page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  expect(
    violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .map(({id, nodes}) => ({
        id,
        nodes: nodes.map(
          node => `${node.html.slice(0, 200)} ${node.failureSummary}`,
        ),
      })),
  ).toEqual([]);
}
