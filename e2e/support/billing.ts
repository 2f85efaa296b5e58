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
