import { boardElementSchema, STRIDE, type BoardElement } from '../board';
import { AppError } from '../errors';
import { elementId } from './edit';
import type { Version } from './merge';

/** Tombstones are kept for ever, so a stroke's holds one point instead of the erased ink. */
function withoutErasedInk(element: BoardElement): BoardElement {
  if (!element.deleted || element.kind !== 'stroke') return element;
  const { tool, points } = element.data;
  return { ...element, data: { tool, points: points.slice(0, STRIDE), hidden: [] } };
}

/** An element exactly as its readers will see it. One that they would skip is refused here. */
export function checked(element: BoardElement): BoardElement {
  const { data } = boardElementSchema.safeParse(element);
  if (!data) throw new AppError('elementTooLarge');
  if (!data.id.startsWith(elementId(data.authorId, ''))) throw new AppError('outsideScope');
  return withoutErasedInk(data);
}

/** Later than the version being changed, however slow this device's clock is. */
export const stamped = (element: BoardElement, before: Version | undefined, now: number) => ({
  ...element,
  updatedAt: Math.max(now, (before?.time ?? 0) + 1),
});

/** For an element that keeps its stamp: whether sending it could change the board. */
export const isNews = ({ updatedAt }: BoardElement, held: Version | undefined) =>
  !held || (updatedAt > held.time && updatedAt !== held.element.updatedAt);
