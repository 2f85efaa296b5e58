import { changeLesson } from '@/domain/lessons/contracts';
import { removeFromTeam } from '@/domain/organisation/contracts';
import { changeContactLogin } from '@/domain/people/contracts';
import { lessonById } from '@/services/api/lessons.api';
import { adminDb } from '../../../dev/node/admin';
import { enter, inviteTo, joinAsGuest } from '../../support/boards';
import { finishFollowUps } from '../../support/followUps';
import { bookLesson } from '../../support/lessons';
import { createCentre, hireTeacher } from '../../support/organisation';
import { addParent, addStudent, linkLogin } from '../../support/people';

let admin;

beforeAll(async () => {
  admin = await createCentre();
});

/** Stops the work that follows a call, as its death would, by making a field unreadable meanwhile. */
async function interruptedAt(paths, field, call) {
  const stored = await Promise.all(paths.map((path) => adminDb.doc(path).get()));
  await Promise.all(stored.map(({ ref }) => ref.update({ [field]: null })));
  await call();
  await Promise.all(stored.map((each) => each.ref.update({ [field]: each.get(field) })));
}

async function lessonSeenByParent() {
  const parent = await addParent(admin);
  const child = await addStudent(admin, { parentId: parent.id });
  const login = await linkLogin(admin, parent);
  const lesson = await bookLesson(admin, { studentIds: [child.id] });
  await enter(login, lesson.boardId);
  return { ...lesson, login, contactId: parent.id };
}

test('the sweep finishes the removal of a parent', async () => {
  const { id, boardId, login, contactId, studentIds } = await lessonSeenByParent();
  await interruptedAt([`lessons/${id}`, `boards/${boardId}`], 'title', () =>
    admin.call(changeContactLogin, { contactId, action: 'remove' }),
  );
  await finishFollowUps(studentIds[0]);
  await expect(login.database.get(lessonById(id))).rejects.toThrow('notAllowed');
  await expect(enter(login, boardId)).rejects.toThrow('notAllowed');
});

test('the sweep finishes taking a student off a lesson', async () => {
  const { id: lessonId, boardId, login } = await lessonSeenByParent();
  const changes = { studentIds: [(await addStudent(admin)).id] };
  await interruptedAt([`boards/${boardId}`], 'title', () =>
    admin.call(changeLesson, { lessonId, changes }),
  );
  await finishFollowUps(boardId);
  await expect(enter(login, boardId)).rejects.toThrow('notAllowed');
});

test('a booking that stopped halfway, and is tried for another student, leaves the first no board', async () => {
  const { id, boardId, login } = await lessonSeenByParent();
  await adminDb.doc(`lessons/${id}`).delete();
  await bookLesson(admin, { id, studentIds: [(await addStudent(admin)).id] });
  await expect(enter(login, boardId)).rejects.toThrow('notAllowed');
});

test('the sweep finishes revoking a removed teacher’s codes', async () => {
  const teacher = await hireTeacher(admin);
  const { code } = await inviteTo(teacher, (await bookLesson(teacher)).boardId);
  await interruptedAt([`inviteCodes/${code}`], 'closed', () =>
    admin.call(removeFromTeam, { practiceId: admin.practiceId, uid: teacher.uid }),
  );
  await finishFollowUps(teacher.uid);
  await expect(joinAsGuest(code)).rejects.toThrow('codeRevoked');
});
