import { changeBoard } from '../boards/people';
import { finishAll } from '../lib/finishAll';
import { defineFollowUp } from '../lib/followUps';
import { findLesson } from '../lib/rows';
import { studentsIn } from './students';

const shareBoard = (boardId: string) =>
  changeBoard(boardId, async (within, { lessonId }) => {
    const lesson = lessonId && (await findLesson(lessonId, within));
    if (!lesson) return {};
    return { ownerId: lesson.teacherId, students: await studentsIn([lesson], within) };
  });

/** Gives boards that were each made for one lesson the teacher and students that it has now. */
export const shareFreshBoards = defineFollowUp('freshBoards', (...boardIds) =>
  finishAll(boardIds.map(shareBoard)),
);
