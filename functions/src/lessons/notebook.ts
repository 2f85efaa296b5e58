import { randomUUID } from 'node:crypto';
import { LIMITS, type BoardElement } from '@/domain/board';
import { lessonSchema, type Lesson } from '@/domain/lessons/lesson';
import { nextSectionTop, sectionAt } from '@/domain/lessons/notebook';
import { headingId, sectionsAmong } from '@/domain/lessons/sections';
import { assetIdsOf } from '@/domain/library/assetIds';
import type { Contact } from '@/domain/people/contact';
import { boardPath, boardSchema } from '@/domain/sharing/board';
import { elementId } from '@/domain/sync/edit';
import { appendEdit } from '../boards/appendEdit';
import { boardFields } from '../boards/createBoards';
import { readLiveElements, requireBoard } from '../boards/log';
import { changeBoard } from '../boards/people';
import { db } from '../lib/admin';
import { findRow, listRows } from '../lib/documents';
import { findStaff } from '../lib/staff';
import { copyAssets } from '../media/copyAssets';

/** The id of a student's notebook, which is made the first time that it is wanted. */
export function notebookFor(student: Contact, ownerId: string): Promise<string> {
  return db.runTransaction(async (transaction) => {
    const theirs = db.collection('boards').where('notebookOf', '==', student.id);
    const [existing] = await listRows(boardSchema, theirs, transaction);
    if (existing) return existing.id;
    const notebook = {
      id: randomUUID(),
      ownerId,
      practiceId: student.practiceId,
      title: `${student.name}’s notebook`,
      notebookOf: student.id,
      students: [student],
    };
    transaction.create(db.doc(boardPath(notebook.id)), boardFields(notebook));
    return notebook.id;
  });
}

/**
 * Opens a notebook to those who still have a lesson to teach in it, and to no other cover teacher.
 * If its owner has left the team, one of them takes it over.
 */
export async function shareNotebook(boardId: string): Promise<void> {
  const notebook = await findRow(boardSchema, boardPath(boardId));
  if (!notebook?.practiceId) return;
  const toTeach = db
    .collection('lessons')
    .where('boardId', '==', boardId)
    .where('state', 'in', ['scheduled', 'live']);
  const teacherIds = (await listRows(lessonSchema, toTeach)).map(({ teacherId }) => teacherId);
  const coverIds = [...new Set(teacherIds)].filter((id) => id !== notebook.ownerId);
  const heir = (await findStaff(notebook.ownerId, notebook.practiceId)) ? null : coverIds[0];
  await changeBoard(boardId, { ownerId: heir ?? notebook.ownerId, coverIds });
}

/** The template as it is now, if it still exists. Its paper gives way to the notebook's own. */
async function templateFor({ templateId }: Lesson, notebook: readonly BoardElement[]) {
  if (!templateId || !(await findRow(boardSchema, boardPath(templateId)))) return [];
  const hasPaper = notebook.some(({ kind }) => kind === 'paper');
  return (await readLiveElements(templateId)).filter(({ kind }) => !hasPaper || kind !== 'paper');
}

async function newSection(lesson: Lesson, notebook: readonly BoardElement[]) {
  const { teacherId: authorId, timezone: timeZone } = lesson;
  const day = new Date().toLocaleDateString('en-GB', { dateStyle: 'long', timeZone });
  const top = nextSectionTop(notebook, sectionsAmong(notebook).at(-1)?.y);
  const drafts = sectionAt(top, `${day} · ${lesson.title}`, await templateFor(lesson, notebook));
  const firstZ = notebook.reduce((highest, { z }) => Math.max(highest, z), 0) + 1;
  return drafts.map((draft, index): BoardElement => ({
    locked: false,
    ...draft,
    id: index === 0 ? headingId(authorId, lesson.id) : elementId(authorId, randomUUID()),
    z: Math.min(firstZ + index, LIMITS.z),
    authorId,
    updatedAt: Date.now(),
    deleted: false,
  }));
}

/** Gives a lesson that has just started its dated section, once however often it is asked. */
export async function openNotebookSection(lesson: Lesson): Promise<void> {
  if (!lesson.inNotebook) return;
  const { id: lessonId, boardId, templateId } = lesson;
  const notebook = await readLiveElements(boardId);
  if (sectionsAmong(notebook).some((section) => section.lessonId === lessonId)) return;

  const section = await newSection(lesson, notebook);
  if (templateId) await copyAssets(templateId, boardId, assetIdsOf(section));
  await db.runTransaction(async (transaction) => {
    if ((await requireBoard(boardId, transaction)).lessonId === lessonId) return;
    appendEdit(transaction, boardId, lesson.teacherId, section);
    transaction.update(db.doc(boardPath(boardId)), { lessonId });
  });
  await shareNotebook(boardId);
}
