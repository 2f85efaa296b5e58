import { createPerson } from '../dev/node/client';
import { createBoardFor, createGuest, liveElementsOn } from '../tests/support/boards';
import { worksheet } from '../tests/support/sampleDocuments';
import { boardReady, hasInk, insert, waitForSaved } from './support/board';
import { chooseFile, exported, picture } from './support/documents';
import { findPixels, pictureOfSvg, poppler } from './support/renderings';
import { button, expect, test } from './support/test';

const isBlue = ([red, , blue]) => blue > 180 && red < 90;

test('maths: equations and graphs are typed, corrected, shared and exported', async ({
  device,
}) => {
  const teacher = await createPerson('teacher');
  const boardId = await createBoardFor(teacher);
  const path = `/board/${boardId}`;
  const [page, reader] = await Promise.all(
    [teacher, await createGuest(teacher, boardId)].map((as) => device({ as, path })),
  );
  await Promise.all([page, reader].map(boardReady));
  const [latex, message] = [page.getByLabel('LaTeX', { exact: true }), page.getByRole('alert')];
  async function submit() {
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await test.step('the palette builds an equation, which a reader sees with no engine', async () => {
    await insert(page, 'Equation');
    await button(page, 'Fraction').click();
    await expect(latex).toBeFocused();
    await page.keyboard.type('x+1');
    await button(page, 'Move to the next part').click();
    await button(page, 'Square root').click();
    await expect(latex).toBeFocused();
    await page.keyboard.type('2');
    await expect(latex).toHaveValue('\\frac{x+1}{\\sqrt{2}}');
    await expect(picture(page, 'Preview')).toBeVisible();
    await submit();
    await expect.poll(() => hasInk(reader, { x: 640, y: 400 }, 30)).toBe(true);
    expect(reader.frames()).toHaveLength(1);
  });

  await test.step('bad and explosive LaTeX get a message, and the equation is still edited', async () => {
    await button(page, 'Edit equation').click();
    await expect(picture(page, 'Preview')).toBeVisible();
    const key = await button(page, 'Fraction').boundingBox();
    await latex.fill('\\frac{1}{');
    await expect(message).toContainText('Missing close brace');
    expect(await button(page, 'Fraction').boundingBox()).toEqual(key);
    await latex.fill(`${'\\pmb{'.repeat(40)}x${'}'.repeat(40)}`);
    await expect(message).toContainText('too much to draw');
    await latex.fill('e^{i\\pi} = -1');
    await submit();
    await waitForSaved(page);
    const sources = (await liveElementsOn(boardId)).map(
      ({ data }) => JSON.parse(data.source).latex,
    );
    expect(sources).toEqual(['e^{i\\pi} = -1']);
  });

  await test.step('a graph on a PDF page is in the exports as paths', async () => {
    await chooseFile(page, 'worksheet.pdf', await worksheet(1));
    await expect(picture(page, 'Page 1')).toBeVisible();
    await insert(page, 'Graph');
    await page.getByLabel('Functions', { exact: true }).fill('y = alert(x)');
    await expect(message).toContainText('“alert” isn’t known');
    await page.getByLabel('Functions', { exact: true }).fill('y = 2x^2 - 3sin(x)');
    await submit();
    const pdf = poppler(await exported(page, 'PDF with annotations'));
    expect(pdf.imageCount()).toBe(0);
    for (const shown of [pdf.picture(1), pictureOfSvg(await exported(page, 'SVG'))]) {
      expect(findPixels(shown, isBlue).count).toBeGreaterThan(500);
    }
  });
});
