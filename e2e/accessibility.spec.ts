import { readdirSync, readFileSync } from 'node:fs';
import axe from 'axe-core';
import { recordIdOf } from '@/domain/billing/ids';
import { DAY_MS } from '@/domain/time';
import { drawWorksheet, PYTHAGORAS } from '../dev/seed/worksheets';
import { addPackage, pay, teachLesson } from '../tests/support/billing';
import { bookLesson } from '../tests/support/lessons';
import { createCentre, hireTeacher } from '../tests/support/organisation';
import {
  addParent,
  addStudent,
  inviteContact,
  linkLogin,
  newAddress,
} from '../tests/support/people';
import { boardReady } from './support/board';
import { DESKTOP } from './support/devices';
import { button, expect, test } from './support/test';

const SMALL_PHONE = { width: 360, height: 720 };
const SURNAME = 'Featherstonehaugh-Wolfeschlegelsteinhausen de la Santísima Trinidad';

const VISITS = {
  visitor: ['welcome', 'sign-in', 'sign-up', 'link/:code?', 'join', 'projects'],
  teacher: [
    ...['home', 'calendar', 'schedule', 'lessons/:lessonId', 'lessons/:lessonId/edit'],
    ...['students', 'contacts/:contactId', 'import', 'boards', 'templates', 'board/:boardId'],
    ...['balances', 'balance/:accountId', 'statement/:accountId', 'packages', 'reports'],
    ...['record/:recordId', 'admin', 'admin/team', 'admin/history', 'admin/transactions'],
    ...['admin/plan', 'settings'],
  ],
  parent: ['family', 'children/:studentId', 'reports/:studentId'],
  student: ['home', 'lessons/:lessonId'],
};

async function centreWithLongNames() {
  const teacher = await createCentre({ name: `Maya ${SURNAME}` });
  await hireTeacher(teacher, { name: `Priya ${SURNAME}` });
  const payer = await addParent(teacher, { name: `Grace ${SURNAME}` });
  const packageId = await addPackage(teacher);
  const child = await addStudent(teacher, {
    name: `Leo ${SURNAME}`,
    parentId: payer.id,
    packageId,
  });
  const choices = { studentIds: [child.id], title: `The theorem of ${SURNAME}` };
  const past = await teachLesson(teacher, choices);
  const next = await bookLesson(teacher, { ...choices, startAt: new Date(Date.now() + DAY_MS) });
  await pay(teacher, payer.id, 1000);
  await drawWorksheet(teacher, PYTHAGORAS, 'template');
  return {
    people: {
      teacher,
      parent: await linkLogin(teacher, payer),
      student: await linkLogin(teacher, child),
    },
    params: {
      code: (await inviteContact(teacher, await addParent(teacher), newAddress())).code,
      lessonId: next.id,
      contactId: child.id,
      studentId: child.id,
      accountId: payer.id,
      recordId: recordIdOf(past.id, child.id),
      boardId: await drawWorksheet(teacher, PYTHAGORAS, 'board'),
    },
  };
}

/** Runs in the page: waits for a frame that changes nothing, so a new size and theme are in place. */
async function settle() {
  let before;
  while (before !== document.body.innerHTML) {
    before = document.body.innerHTML;
    await new Promise(requestAnimationFrame);
    // Without a deadline, Chromium can hold an idle callback until a frame that never comes.
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 100 }));
  }
}

/** Runs in the page, once axe is there. */
async function seriousViolations() {
  const { violations } = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Runs in the page: text and controls that stick out past the window's side. */
const spillingOver = () =>
  [...document.querySelectorAll('[role=main] [dir=auto], [role=main] button')]
    .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
    .map((element) => `spills over: ${element.textContent}`);

/** What is wrong with the screen on a desktop in the light theme, and a small phone in the dark. */
async function faultsOf(page) {
  await expect(
    page.getByRole('heading', { level: 1 }).or(button(page, 'Board menu')).first(),
  ).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(button(page, 'Retry')).toBeHidden();
  await page.evaluate(axe.source);
  const faults = [];
  for (const [viewport, colorScheme] of [
    [SMALL_PHONE, 'dark'],
    [DESKTOP, 'light'],
  ]) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(settle);
    for (const check of [seriousViolations, spillingOver]) {
      faults.push(...(await page.evaluate(check)));
    }
  }
  return faults.map((fault) => `${new URL(page.url()).pathname} ${fault}`);
}

test('accessibility: every screen opens from its link, with no serious violation and a clean console', async ({
  device,
}) => {
  test.slow();
  const declared = readdirSync('src/features', { recursive: true })
    .filter((file) => file.endsWith('navigation.ts'))
    .flatMap((file) => readFileSync(`src/features/${file}`, 'utf8').match(/\bpath: /g));
  // A local project has no link that a new device could open.
  expect(new Set([...Object.values(VISITS).flat(), 'project']).size).toBe(declared.length);

  const { people, params } = await centreWithLongNames();
  const faults = [];
  for (const [viewer, patterns] of Object.entries(VISITS)) {
    const page = await device({ as: people[viewer] });
    page.on('console', (message) => {
      const isOurs = !message.text().includes('blocked by Playwright');
      if (isOurs && ['warning', 'error'].includes(message.type()))
        faults.push(`console: ${message.text()}`);
    });
    for (const pattern of patterns) {
      const path = `/${pattern.replace(/:(\w+)\??/, (_, name) => params[name])}`;
      await page.goto(path);
      faults.push(...(await faultsOf(page)));
      expect(decodeURIComponent(new URL(page.url()).pathname)).toBe(path);
      if (await button(page, 'Back').isVisible()) {
        await button(page, 'Back').click();
        await expect(
          page.getByRole('tab', { selected: true }).or(button(page, 'Use offline')),
        ).toBeVisible();
        await expect(page).not.toHaveURL(path);
      }
    }
    if (viewer !== 'visitor') continue;
    await button(page, 'Use offline').click();
    await button(page, 'New').click();
    await button(page, 'Create').click();
    await boardReady(page);
    faults.push(...(await faultsOf(page)));
  }
  expect(faults).toEqual([]);
});
