import { writeBoardFile } from '@/domain/library/boardFile';
import { boardAction, boardReady } from './board';
import { button, expect } from './test';

/** The card of a project, a board or a template. */
export const card = (page, name) => page.getByRole('button', { name: `${name}, Edited` });

export const inDialog = (page, name) => page.getByRole('dialog').getByRole('button', { name });

export async function cardAction(page, name, action) {
  await button(page, `More actions for ${name}`).click();
  await inDialog(page, new RegExp(`^${action}`)).click();
}

export async function giveName(page, name) {
  const field = page.getByRole('textbox', { name: 'Name' });
  await field.fill(name);
  await field.press('Enter');
  await expect(field).toBeHidden();
}

export async function newProject(page, name) {
  await button(page, 'New project').click();
  await giveName(page, name);
  await boardReady(page);
}

export async function importFile(page, bytes) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import').click();
  const file = { name: 'board.chalkhour', mimeType: 'application/octet-stream' };
  await (await choosing).setFiles({ ...file, buffer: Buffer.from(bytes) });
}

export async function importBoard(page, title, elements, assets = []) {
  await importFile(page, await writeBoardFile({ title, elements, assets }));
  await expect(card(page, title)).toBeVisible();
}

/** Picks a format on the open Export sheet, and returns the path of the download. */
export async function download(page, format) {
  const downloading = page.waitForEvent('download');
  await inDialog(page, format).click();
  return (await downloading).path();
}

export async function exportBoard(page, format) {
  await boardAction(page, 'Export');
  return download(page, format);
}
