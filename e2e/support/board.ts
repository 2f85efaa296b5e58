import { PNG } from 'pngjs';
import { button, expect } from './test';

const sessions = new WeakMap();

/** Playwright has no pen and only one finger, so both go through the DevTools protocol. */
export function devTools(page) {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  return sessions.get(page);
}

export const boardReady = (page) => expect(button(page, 'Board menu')).toBeVisible();

export const syncState = (page) => page.getByTestId('sync-state').filter({ visible: true });

export const waitForSaved = (page) => expect(syncState(page)).toHaveText('Saved');

/** A stylus. Points are { x, y } in the window, with an optional `force` from 0 to 1. */
export async function penOf(page) {
  const session = await devTools(page);
  const send = (type, buttons, pressed) => (point) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      buttons,
      button: pressed,
      clickCount: 1,
      pointerType: 'pen',
      force: buttons ? 0.5 : 0,
      ...point,
    });
  return {
    hover: send('mouseMoved', 0, 'none'),
    down: send('mousePressed', 1, 'left'),
    move: send('mouseMoved', 1, 'left'),
    up: send('mouseReleased', 0, 'left'),
  };
}

/** Drags the pen through the points with the tool in hand; one point is a tap. */
export async function draw(page, points) {
  const pen = await penOf(page);
  // Sent together, so that a busy machine cannot make it look as if the pen were held still.
  await Promise.all([pen.down(points[0]), ...points.slice(1).map(pen.move), pen.up(points.at(-1))]);
}

export const pointsBetween = (from, to, steps = 8) =>
  Array.from({ length: steps + 1 }, (_, step) => ({
    ...from,
    x: from.x + ((to.x - from.x) * step) / steps,
    y: from.y + ((to.y - from.y) * step) / steps,
  }));

export const drawLine = (page, from, to) => draw(page, pointsBetween(from, to));

/** The [red, green, blue] of every pixel within `reach` of a point. */
export async function pixelsAround(page, { x, y }, reach = 4) {
  const clip = { x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach };
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  return Array.from({ length: data.length / 4 }, (_, i) => [...data.subarray(i * 4, i * 4 + 3)]);
}

/** Darker than paper, its ruling and the toolbars' shadows. */
export const isInk = (pixel) => Math.min(...pixel) < 200;

export const hasInk = async (page, point, reach) =>
  (await pixelsAround(page, point, reach)).some(isInk);

const inkAt = (page, point) =>
  expect.poll(() => hasInk(page, point), { message: `ink at ${point.x}, ${point.y}` });

export const expectInk = (page, point) => inkAt(page, point).toBe(true);
export const expectNoInk = (page, point) => inkAt(page, point).toBe(false);

/** Takes up a tool. Pressing the one in hand would open its options instead. */
export async function pickTool(page, name) {
  const tool = button(page, name);
  if ((await tool.getAttribute('aria-pressed')) !== 'true') await tool.click();
}

async function chooseFromMenu(page, menu, label) {
  await button(page, menu).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).first().click();
}

/** Presses an action in the top bar or, if the window has no room for it there, in the menu. */
export async function boardAction(page, label) {
  await boardReady(page);
  const inTopBar = button(page.getByRole('toolbar', { name: 'Board' }), label);
  if (await inTopBar.isVisible()) await inTopBar.click();
  else await chooseFromMenu(page, 'Board menu', label);
}

export const insert = (page, label) => chooseFromMenu(page, 'Insert', label);
