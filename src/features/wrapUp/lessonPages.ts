import { AppError } from '@/domain/errors';
import type { Lesson } from '@/domain/lessons/lesson';
import { MOST_PAGES_BYTES } from '@/domain/wrapUp/contracts';
import { workSince } from '@/domain/wrapUp/workSince';
import { base64Of } from '@/services/base64Of';
import type { Services } from '@/services/createServices';
import { elementsAsPdf } from '@/services/documents';

/** The lesson's work as a PDF in base64, or null if there is none. */
export async function lessonPages({ boards, media }: Services, lesson: Lesson) {
  const place = { kind: 'board', id: lesson.boardId } as const;
  const since = lesson.inNotebook ? (lesson.startedAt ?? lesson.startAt) : new Date(0);
  const elements = await boards.borrow(place, async (board) => {
    await board.whenCurrent();
    return workSince(board.scene, since);
  });
  if (elements.length === 0) return null;
  const pdf = await elementsAsPdf({ media, place }, elements);
  if (pdf.length > MOST_PAGES_BYTES) throw new AppError('pagesTooLarge');
  return base64Of(pdf);
}
