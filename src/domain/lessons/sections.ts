import type { BoardElement, Point } from '../board';

/**
 * A notebook's section is known by the id of its heading. The contents list is thus part of the
 * board itself, and works offline and for a guest.
 */
const MARK = ':section-';

export const SECTION_WIDTH = 900;

export interface NotebookSection extends Point {
  lessonId: string;
  heading: string;
}

export const headingId = (authorId: string, lessonId: string) => authorId + MARK + lessonId;

/** From the top of the board down, which is from the first lesson to the latest. */
export function sectionsAmong(elements: readonly BoardElement[]): NotebookSection[] {
  const sections: NotebookSection[] = [];
  for (const element of elements) {
    if (element.kind !== 'text' || element.deleted) continue;
    const lessonId = element.id.split(MARK)[1];
    const { x, y, text: heading } = element.data;
    if (lessonId) sections.push({ lessonId, heading, x, y });
  }
  return sections.sort((one, other) => one.y - other.y);
}
