import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { LIMITS, type BoardElement } from '@/domain/board';
import type { Lesson } from '@/domain/lessons/lesson';
import { nextSectionTop, sectionAt } from '@/domain/lessons/notebook';
import { headingId, sectionsAmong } from '@/domain/lessons/sections';
import { assetIdsOf } from '@/domain/library/assetIds';
import type { Contact } from '@/domain/people/contact';
import { boardPath, boardSchema } from '@/domain/sharing/board';
import { elementId } from '@/domain/sync/edit';
import { appendEdit } from '../boards/appendEdit';
import { boardFields } from '../library/newBoards';
import { readLiveElements } from '../boards/log';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { findBoard, requireBoard } from '../lib/rows';
import { copyAssets } from '../media/copyAssets';

export async function findNotebook(studentId: string, within?: Transaction) {
  const theirs = db.collection('boards').where('notebookOf', '==', studentId);
  return (await listRows(boardSchema, theirs, within))[0];
}

/** The id of a student's notebook, which is made the first time that it is wanted. */
export function notebookFor(student: Contact, ownerId: string): Promise<string> {
  return db.runTransaction(async (transaction) => {
    const existing = await findNotebook(student.id, transaction);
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

/** The template as it is now, if it still exists. Its paper gives way to the notebook's own. */
async function templateFor({ templateId }: Lesson, notebook: readonly BoardElement[]) {
  if (!templateId || !(await findBoard(templateId))) return [];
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
}
