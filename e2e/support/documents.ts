import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import JSZip from 'jszip';
import { insert } from './board';
import { exportBoard, inDialog, newProject } from './library';
import { button, expect } from './test';

const FILE_TYPES = {
  '.pdf': 'application/pdf',
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
  '.gif': 'image/gif',
};

export const typeOf = (name) => FILE_TYPES[extname(name).toLowerCase()];

/** "Page 2" or "Image", once it has been drawn. */
export const picture = (page, name) => page.getByRole('img', { name, exact: true });

export async function openProject(device, options = {}) {
  const page = await device(options);
  await button(page, 'Use offline').click();
  await newProject(page, 'Past paper');
  return page;
}

export async function openPicker(page, entry = 'PDF or image') {
  const choosing = page.waitForEvent('filechooser');
  await insert(page, entry);
  return choosing;
}

export async function chooseFile(page, name, buffer, entry?) {
  await (await openPicker(page, entry)).setFiles({ name, buffer, mimeType: typeOf(name) });
}

export async function givePassword(page, password) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

export async function insertAllPages(page) {
  await inDialog(page, /^Insert all/).click();
  await expect(picture(page, 'Page 1')).toBeVisible();
}

/** Fires `paste` or `drop` with a file, as the browser does for one from outside it. */
export const deliverFile = (page, event, name, buffer) =>
  page.evaluate(
    ([event, name, type, bytes]) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], name, { type }));
      const details = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data };
      document.body.dispatchEvent(
        new (event === 'drop' ? DragEvent : ClipboardEvent)(event, details),
      );
    },
    [event, name, typeOf(name), [...buffer]],
  );

export const exported = async (page, format) =>
  readFileSync(await exportBoard(page, new RegExp(`^${format}`)));

export async function assetsInBoardFile(page) {
  const zip = await JSZip.loadAsync(await exported(page, 'Board file'));
  return Promise.all(zip.file(/^assets\//).map((file) => file.async('nodebuffer')));
}
