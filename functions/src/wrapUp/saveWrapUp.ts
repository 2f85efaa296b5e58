import { recordIdOf } from '@/domain/billing/ids';
import * as contracts from '@/domain/wrapUp/contracts';
import { lessonNotesPath, wrapUpPath, type WrapUp } from '@/domain/wrapUp/wrapUp';
import { db } from '../lib/admin';
import type { Stored } from '../lib/documents';
import { implement } from '../lib/implement';
import { requireContact } from '../lib/rows';
import { requireTaughtLesson, wrapUpsOf } from './wrapUps';

const filledFrom = (saved: WrapUp, typed: contracts.WrapUpTexts): contracts.WrapUpTexts => ({
  ...typed,
  summary: typed.summary || saved.summary,
  ...(!typed.homework && { homework: saved.homework, dueDate: saved.dueDate ?? '' }),
});

/** Rewording homework does not undo it. */
function homeworkFields({ homework, dueDate }: contracts.WrapUpTexts, before?: WrapUp) {
  if (!homework) return { homework, dueDate: null, doneAt: null, homeworkAt: null };
  return {
    homework,
    dueDate: dueDate || null,
    doneAt: before?.doneAt ?? null,
    homeworkAt: before?.homeworkAt ?? new Date(),
  };
}

export const saveWrapUp = implement(contracts.saveWrapUp, (input, { uid }) =>
  db.runTransaction(async (transaction) => {
    const { lessonId, blanksKeepSaved, ...typed } = input;
    const lesson = await requireTaughtLesson(uid, lessonId, transaction);
    const { practiceId, teacherId, boardId, studentIds } = lesson;
    const students = await Promise.all(studentIds.map((id) => requireContact(id, transaction)));
    const saved = await wrapUpsOf(lessonId, transaction);
    const texts = blanksKeepSaved && saved[0] ? filledFrom(saved[0], typed) : typed;

    for (const { id: studentId, viewerIds } of students) {
      const before = saved.find((wrapUp) => wrapUp.studentId === studentId);
      const wrapUp: Stored<WrapUp> = {
        practiceId,
        teacherId,
        lessonId,
        boardId,
        studentId,
        viewerIds,
        ...homeworkFields(texts, before),
        lessonTitle: lesson.title,
        summary: texts.summary,
        mailedTo: before?.mailedTo ?? [],
      };
      transaction.set(db.doc(wrapUpPath(recordIdOf(lessonId, studentId))), wrapUp);
    }
    const notes = db.collection(lessonNotesPath(uid)).doc(lessonId);
    if (texts.notes) transaction.set(notes, { practiceId, text: texts.notes });
    else if (!blanksKeepSaved) transaction.delete(notes);
  }),
);
