import { button, expect } from './test';

/** Opens End from the board or Lesson Detail, and returns the dialog once it shows the charges. */
export async function openEnd(page) {
  await button(page, 'End lesson').click();
  const dialog = page.getByRole('dialog', { name: 'End lesson' });
  await expect(button(dialog, 'Started by mistake')).toBeVisible();
  return dialog;
}

export async function confirmEnd(dialog) {
  await dialog.getByRole('button', { name: /^(End|Log) (and charge|at no charge)/ }).click();
  await expect(dialog).toBeHidden();
}

export async function chooseCsv(page, lines) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a CSV file').click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await chooser).setFiles({ name: 'students.csv', mimeType: 'text/csv', buffer });
}
