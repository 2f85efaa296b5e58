import { once } from 'node:events';
import { createServer } from 'node:http';
import { APP_URL, LOOPBACK } from '../dev/addresses';
import { drawLine, expectInk, waitForSaved } from './support/board';
import { launchOptions } from './support/chromium';
import { PHONE } from './support/devices';
import { card, newProject } from './support/library';
import { button, expect, shown, test } from './support/test';

/** A host of its own for the exported app, which can publish a release or go away. */
async function startHost() {
  let release = 1;
  const server = createServer(async (request, response) => {
    const original = await fetch(APP_URL + request.url);
    response.writeHead(original.status, {
      'content-type': original.headers.get('content-type') ?? '',
    });
    response.write(Buffer.from(await original.arrayBuffer()));
    response.end(request.url === '/sw.js' ? `// release ${release}` : '');
  });
  await once(server.listen(0, LOOPBACK).unref(), 'listening');
  return {
    url: `http://${LOOPBACK}:${server.address().port}`,
    publish: () => release++,
    stop: () => server.close().closeAllConnections(),
  };
}

const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('acceptance 1: a project made with no network survives a relaunch', async ({
  playwright,
}, testInfo) => {
  const host = await startHost();
  async function inBrowser(offline, use) {
    const options = { ...launchOptions, viewport: PHONE, offline, serviceWorkers: 'allow' };
    const browser = await playwright.chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      options,
    );
    try {
      const page = await browser.newPage();
      await page.goto(host.url);
      await use(page);
    } finally {
      await browser.close();
    }
  }

  await inBrowser(false, installed);
  host.stop();

  await inBrowser(true, async (page) => {
    await button(page, 'Use offline').click();
    await expect(shown(page, 'No projects yet')).toBeVisible();
    await newProject(page, 'On the train');
    await drawLine(page, { x: 100, y: 300 }, { x: 300, y: 300 });
    await expectInk(page, { x: 200, y: 300 });
    await waitForSaved(page);
  });

  await inBrowser(true, async (page) => {
    await button(page, 'Use offline').click();
    await card(page, 'On the train').click();
    await waitForSaved(page);
    await expectInk(page, { x: 200, y: 300 });
  });
});

test('updates: the web app asks to keep its storage, and offers a new release', async ({
  device,
}) => {
  const host = await startHost();
  const page = await device({ path: 'about:blank', serviceWorkers: 'allow' });
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await page.goto(host.url);
  await installed(page);
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);

  host.publish();
  await page.reload();
  await expect(shown(page, 'A new version of Chalkhour is ready.')).toBeVisible();
  await Promise.all([page.waitForEvent('load'), button(page, 'Update').click()]);
  const waiting = () => navigator.serviceWorker.ready.then((registration) => registration.waiting);
  expect(await page.evaluate(waiting)).toBeNull();
  host.stop();
});
