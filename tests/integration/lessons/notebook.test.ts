import { endLesson, quoteLesson, startLesson } from '@/domain/billing/contracts';
import { boundsOf } from '@/domain/board';
import { changeLesson } from '@/domain/lessons/contracts';
import { sectionsAmong } from '@/domain/lessons/sections';
import { revokeInviteCode } from '@/domain/sharing/contracts';
import { createPerson } from '../../../dev/node/client';
import { strokeElement } from '../../support/board';
import * as boards from '../../support/boards';
import { wasInCall } from '../../support/call';
import { bookLesson } from '../../support/lessons';
import { addStudent } from '../../support/people';

let teacher, leo;

beforeAll(async () => {
  teacher = await createPerson('teacher');
  leo = await addStudent(teacher);
});

const inNotebook = (choices?) =>
  bookLesson(teacher, { studentIds: [leo.id], inNotebook: true, withCall: false, ...choices });

test('each lesson opens one dated section, with its template, in the student’s one notebook', async () => {
  const templateId = await boards.createBoardFor(teacher, { isTemplate: true });
  await boards.writeElements(teacher, templateId, boards.drawnBy(teacher, [strokeElement()]));
  const [first, second] = await Promise.all([inNotebook(), inNotebook({ templateId })]);
  expect(second.boardId).toBe(first.boardId);

  const start = ({ id }) => teacher.call(startLesson, { lessonId: id });
  await start(first);
  await Promise.all([start(second), start(second)]);
  await start(first);

  const elements = await boards.liveElementsOn(first.boardId);
  const sections = sectionsAmong(elements);
  expect(sections.map(({ lessonId }) => lessonId)).toEqual([first.id, second.id]);
  expect(sections[1].heading).toMatch(/^\d+ \w+ \d{4} · Maths$/);
  const strokes = elements.filter(({ kind }) => kind === 'stroke');
  expect(strokes).toHaveLength(1);
  expect(boundsOf(strokes[0]).minY).toBeGreaterThan(sections[1].y);
});

test('a lesson left open is not billed for the next one’s call, which must wait for its End', async () => {
  const online = { studentIds: [(await addStudent(teacher)).id], withCall: true };
  const [wrong, right] = [await inNotebook(online), await inNotebook(online)];
  await teacher.call(startLesson, { lessonId: wrong.id });
  await expect(teacher.call(startLesson, { lessonId: right.id })).rejects.toThrow('notebookInUse');

  const now = { startedAt: new Date(), endedAt: new Date() };
  await teacher.call(endLesson, { lessonId: wrong.id, outcome: 'mistake', ...now });
  await teacher.call(startLesson, { lessonId: right.id });
});

test('End does not offer a later lesson’s call as the time of one left open without a call', async () => {
  const studentIds = [(await addStudent(teacher)).id];
  const inPerson = await inNotebook({ studentIds });
  const online = await inNotebook({ studentIds, withCall: true });
  const togetherIn = async ({ id }) => (await teacher.call(quoteLesson, { lessonId: id })).together;
  async function startAndMeet({ id, boardId }) {
    await teacher.call(startLesson, { lessonId: id });
    const now = new Date();
    for (const uid of [teacher.uid, 'guest']) await wasInCall(boardId, uid, now, now);
    return { startedAt: now, endedAt: now };
  }

  const ownCall = await startAndMeet(inPerson);
  expect(await togetherIn(inPerson)).toEqual(ownCall);
  const laterCall = await startAndMeet(online);
  expect(await togetherIn(online)).toEqual(laterCall);
  expect(await togetherIn(inPerson)).toBeNull();
});

test('no other student is let into a notebook', async () => {
  const mia = await addStudent(teacher, { name: 'Mia' });
  const { id: lessonId } = await inNotebook();
  for (const attempt of [
    () => inNotebook({ studentIds: [leo.id, mia.id] }),
    () => teacher.call(changeLesson, { lessonId, changes: { studentIds: [leo.id, mia.id] } }),
    () => teacher.call(changeLesson, { lessonId, changes: { studentIds: [mia.id] } }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ code: 'notebookForOne' });
  }
});

test('its code is the same person on every device, until it is revoked', async () => {
  const { boardId } = await inNotebook();
  const { code } = await boards.inviteTo(teacher, boardId, { lasts: 'term' });
  const tablet = await boards.joinAsGuest(code);
  expect((await boards.joinAsGuest(code)).uid).toBe(tablet.uid);
  await teacher.call(revokeInviteCode, { code });
  await expect(boards.joinAsGuest(code)).rejects.toMatchObject({ code: 'codeRevoked' });
});
