import * as z from 'zod';
import { documentId } from '../fields';
import { FULL_DETAIL, type Drawn, type Viewpoint } from './drawing';
import { heightOf, union, widthOf, type Box, type Transform } from './geometry';
import { figure, figureData } from './kinds/figure';
import type { Kind } from './kinds/kind';
import { paper, paperData } from './kinds/paper';
import { imageData, pdfPageData, picture } from './kinds/picture';
import { shape, shapeData } from './kinds/shape';
import { stroke, strokeData } from './kinds/stroke';
import { text, textData } from './kinds/text';
import { hexColor, inkWidth, LIMITS } from './limits';
import type { Polyline } from './polyline';

const elementOf = <Name extends string, Data extends z.ZodType>(kind: Name, data: Data) =>
  z.object({
    /** `author:uuid`. The board that an element belongs to is where it is stored. */
    id: documentId,
    kind: z.literal(kind),
    data,
    color: hexColor,
    width: inkWidth,
    z: z.int().min(-LIMITS.z).max(LIMITS.z),
    authorId: documentId,
    /** In milliseconds. */
    updatedAt: z.int().nonnegative(),
    deleted: z.boolean(),
    locked: z.boolean(),
  });

const anyElement = z.discriminatedUnion('kind', [
  elementOf('stroke', strokeData),
  elementOf('shape', shapeData),
  elementOf('text', textData),
  elementOf('image', imageData),
  elementOf('pdfPage', pdfPageData),
  elementOf('figure', figureData),
  elementOf('paper', paperData),
]);

/** Never changed in place: an edit makes a new object with the same id. */
export type BoardElement = z.infer<typeof anyElement>;
type ElementKind = BoardElement['kind'];
export type ElementOf<Name extends ElementKind> = Extract<BoardElement, { kind: Name }>;
export type PictureElement = ElementOf<'image' | 'pdfPage'>;

/** An element before a board has given it an id, an author and a place in the stack. */
export type Draft<Name extends ElementKind = ElementKind> = {
  [Each in Name]: Pick<ElementOf<Each>, 'kind' | 'data' | 'color' | 'width'> & { locked?: boolean };
}[Name];

const KINDS: { [Name in ElementKind]: Kind<ElementOf<Name>['data']> } = {
  stroke,
  shape,
  text,
  image: picture(),
  pdfPage: picture(),
  figure,
  paper,
};

const kindOf = (element: Draft): Kind<Draft['data']> => KINDS[element.kind];

export const boundsOf = (element: Draft): Box => kindOf(element).bounds(element);

/** Null when nothing among them takes up room. */
export const boundsOfAll = (elements: readonly Draft[]): Box | null =>
  union(elements.filter(({ kind }) => kind !== 'paper').map(boundsOf));

export const drawingOf = (element: Draft, from: Viewpoint = FULL_DETAIL): Drawn[] =>
  kindOf(element).draw(element, from);

export const linesOf = (element: Draft): Polyline[] | undefined => kindOf(element).lines?.(element);

export const transformElement = <Element extends Draft>(
  element: Element,
  by: Transform,
): Element => ({ ...element, ...kindOf(element).transform(element, by) });

export const isPicture = (element: BoardElement): element is PictureElement =>
  element.kind === 'image' || element.kind === 'pdfPage';

/** Pictures lie under highlights, and highlights under ink, so neither dims anyone's writing. */
function layerOf(element: BoardElement): number {
  if (element.kind === 'stroke') return element.data.tool === 'highlighter' ? 1 : 2;
  return isPicture(element) ? 0 : 2;
}

/** Bottom first. */
export const byStacking = (one: BoardElement, other: BoardElement): number =>
  layerOf(one) - layerOf(other) || one.z - other.z || (one.id < other.id ? -1 : 1);

function isWithinSpan(element: Draft): boolean {
  const box = boundsOf(element);
  return widthOf(box) <= LIMITS.span && heightOf(box) <= LIMITS.span;
}

export const fitsAsText = (draft: Draft<'text'>): boolean =>
  textData.safeParse(draft.data).success && isWithinSpan(draft);

/** Compiled, since every element from every other device passes through it. */
export const boardElementSchema = z.compile(anyElement.refine(isWithinSpan));
