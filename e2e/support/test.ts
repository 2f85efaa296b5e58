import { test as base, expect } from '@playwright/test';
import { closeClients } from '../../dev/node/client';
import { openDevice, signInAs } from './devices';

export { expect };

export const test = base.extend({
  /**
   * `device({ as: person, path, ...contextOptions })` opens the app on a new device. An uncaught
   * error on any of them fails the test.
   */
  device: async ({ browser }, use, testInfo) => {
    const pages = [];
    const crashes = [];
    await use(async ({ as = null, path = '/', ...options } = {}) => {
      const page = await openDevice(browser, options);
      pages.push(page);
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      await (as ? signInAs(page, as, path) : page.goto(path));
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        const path = testInfo.outputPath(`device-${index + 1}.png`);
        await page.screenshot({ path, timeout: 5000 }).catch(() => {});
      }
      await page.context().close();
    }
    await closeClients();
    expect(crashes).toEqual([]);
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Screens under the current one stay in the page, so text is looked for only where it shows. */
export const shown = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

/** Opens a `Select` by its label and picks one of its choices. */
export async function choose(page, label, choice) {
  await page
    .getByRole('button', { name: `${label}:` })
    .last()
    .click();
  await page.getByRole('dialog', { name: label }).getByRole('radio', { name: choice }).click();
}

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

/** A dialog steps back off its history entry as it closes, which would cancel a `goto` under way. */
export async function gotoAfterDialog(page, path) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.waitForFunction(() => navigation.canGoForward);
  await page.goto(path);
}
