import { createHash, randomUUID } from 'node:crypto';
import { tombstoneOf } from '@/domain/board';
import { createBoard, deleteBoard, updateBoard } from '@/domain/library/contracts';
import { searchKeyFor } from '@/domain/library/searchKeys';
import * as api from '@/services/api/boards.api';
import { adminDb } from '../../../dev/node/admin';
import { createClient, createPerson } from '../../../dev/node/client';
import { handwriting } from '../../support/board';
import {
  createBoardFor,
  createGuest,
  drawnBy,
  enter,
  liveElementsOn,
  writeElements,
} from '../../support/boards';
import { bookLesson } from '../../support/lessons';
import { createCentre, hireTeacher, setPlan } from '../../support/organisation';
import { refused } from '../../support/refused';

const staffOf = ({ uid, practiceId }) => ({ practice: { id: practiceId }, member: { id: uid } });
const titles = async (person, source) =>
  (await person.database.list(source)).map(({ title }) => title);
const boardsOf = (teacher, typed = '') =>
  titles(teacher, api.teacherBoards(staffOf(teacher), searchKeyFor(typed), 10));

async function create(person, fields = {}) {
  const { boardId = randomUUID() } = fields;
  await person.call(createBoard, {
    boardId,
    title: 'Fractions',
    practiceId: person.practiceId || null,
    ...fields,
  });
  return boardId;
}

test('lists leave out templates, untouched lesson boards and unfinished uploads', async () => {
  const teacher = await createPerson('teacher');
  await create(teacher, { title: 'Starter', kind: 'template' });
  await bookLesson(teacher, { kind: 'meeting' });
  const boardId = await create(teacher, { title: 'From the train', kind: 'upload' });
  expect(await boardsOf(teacher)).toEqual([]);

  await teacher.call(updateBoard, { boardId, change: 'finishUpload' });
  expect(await boardsOf(teacher)).toEqual(['From the train']);
  expect(await titles(teacher, api.ownTemplates(staffOf(teacher)))).toEqual(['Starter']);

  await teacher.call(updateBoard, { boardId, change: 'rename', title: ' Álgebra II ' });
  expect(await boardsOf(teacher, 'alg')).toEqual(['Álgebra II']);
  expect(await boardsOf(teacher, 'train')).toEqual([]);
});

test('a copy has the live marks under new ids, no erased ones, and is made once', async () => {
  const teacher = await createPerson('teacher');
  const sourceId = await createBoardFor(teacher);
  const [kept, erased] = drawnBy(teacher, handwriting(2));
  await writeElements(teacher, sourceId, [kept, erased]);
  await writeElements(teacher, sourceId, [
    { ...tombstoneOf(erased), updatedAt: erased.updatedAt + 1 },
  ]);

  const boardId = await create(teacher, { sourceId, kind: 'template' });
  await create(teacher, { boardId, sourceId, kind: 'template' });
  const copied = await liveElementsOn(boardId);
  expect(copied.map(({ data }) => [...data.points])).toEqual([[...kept.data.points]]);
  expect(copied[0].id).not.toBe(kept.id);

  await teacher.call(deleteBoard, { boardId: sourceId });
  expect(await adminDb.doc(`boards/${sourceId}`).listCollections()).toEqual([]);
  expect(await liveElementsOn(boardId)).toHaveLength(1);
});

test('only a board’s teacher copies, changes or deletes it, and only through the server', async () => {
  const [teacher, rival, student] = await Promise.all(
    ['teacher', 'teacher', 'student'].map((role) => createPerson(role)),
  );
  const boardId = await createBoardFor(teacher, {
    viewerIds: [student.uid],
    studentLoginIds: [student.uid],
  });
  const guest = await createGuest(teacher, boardId);

  for (const other of [rival, student, guest]) {
    await refused(create(other, { boardId }));
    await refused(create(other, { sourceId: boardId }));
    await refused(create(other, { practiceId: teacher.practiceId }));
    await refused(other.call(updateBoard, { boardId, change: 'rename', title: 'Mine' }));
    await refused(other.call(updateBoard, { boardId, change: 'finishUpload' }));
    await refused(other.call(deleteBoard, { boardId }));
    await refused(other.database.list(api.teacherBoards(staffOf(teacher), null, 10)));
  }
  await refused(create(createClient()), 'signInRequired');
  await refused(teacher.database.update(`boards/${boardId}`, { sharedWithTeam: true }));
  await refused(
    writeElements(rival, await create(teacher, { kind: 'upload' }), drawnBy(rival, handwriting(1))),
  );

  await create(student, { title: 'Revision' });
  await refused(create(student, { kind: 'template' }));
  expect(await titles(student, api.personalBoards(student.uid, 10))).toEqual(['Revision']);
  expect(await titles(student, api.boardsViewedBy(student.uid, 10))).toEqual(['Fractions']);
});

test('the board of a lesson that is still to come cannot be deleted', async () => {
  const teacher = await createPerson('teacher');
  const { boardId } = await bookLesson(teacher, { kind: 'meeting' });
  await refused(teacher.call(deleteBoard, { boardId }), 'boardInUse');
});

test('an admin shares a template with the team while the plan is active', async () => {
  const [admin, outsider] = await Promise.all([createCentre(), createCentre()]);
  const teacher = await hireTeacher(admin);
  const boardId = await create(admin, { title: 'Starter', kind: 'template' });
  const share = (person, id = boardId) =>
    person.call(updateBoard, { boardId: id, change: 'share', sharedWithTeam: true });
  const shared = api.teamTemplates(staffOf(teacher));

  await refused(create(teacher, { sourceId: boardId }));
  await refused(share(teacher, await create(teacher, { kind: 'template' })));
  await refused(share(admin, await create(admin)));
  await refused(share(outsider));
  await share(admin);

  expect(await titles(teacher, shared)).toEqual(['Starter']);
  await create(teacher, { sourceId: boardId, kind: 'template' });
  await enter(teacher, boardId);
  await refused(writeElements(teacher, boardId, drawnBy(teacher, handwriting(1))));
  await refused(teacher.call(deleteBoard, { boardId }));
  await refused(create(teacher, { sourceId: boardId, practiceId: teacher.privatePracticeId }));
  await refused(outsider.database.list(shared));

  for (const status of ['past_due', 'cancelled']) {
    await setPlan(admin, status);
    await refused(share(admin), 'planInactive');
    await refused(create(teacher, { sourceId: boardId }), 'planInactive');
    await refused(teacher.database.list(shared));
    await create(admin, { sourceId: boardId });
  }
  await setPlan(admin, 'active');
  expect(await titles(teacher, shared)).toEqual(['Starter']);
});

test('a teacher cannot have a centre’s lesson taught on a board of their private practice', async () => {
  const teacher = await hireTeacher(await createCentre());
  const id = randomUUID();
  const boardId = createHash('sha256').update(id).digest('hex').slice(0, 32);
  await create(teacher, { boardId, practiceId: teacher.privatePracticeId });
  await refused(bookLesson(teacher, { id }));
});
