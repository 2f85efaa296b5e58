import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import parsePath from 'svgpath';
import type { FigurePath } from '@/domain/board';
import { AppError } from '@/domain/errors';
import { movePath } from '@/domain/maths/movePath';
import { clamp } from '@/domain/numbers';

/** What MathJax's style sheet gives the rules and frames of tables. */
const TABLE_RULE = 70;

interface Piece extends Omit<FigurePath, 'color'> {
  /** Letters and rules wind opposite ways, so one path of both would be hollow where they meet. */
  tag: string;
}

const numberOf = (node: LiteElement, name: string) => Number(node.attributes[name] ?? 0);

export function viewBoxOf(node: LiteElement) {
  const [left = 0, top = 0, width = 0, height = 0] = String(node.attributes.viewBox)
    .split(' ')
    .map(Number);
  return { left, top, width, height };
}

function outlineOf(node: LiteElement): string {
  const at = (name: string) => numberOf(node, name);
  switch (node.kind) {
    case 'rect':
      return `M${at('x')} ${at('y')}h${at('width')}v${at('height')}h${-at('width')}Z`;
    case 'line':
      return `M${at('x1')} ${at('y1')}L${at('x2')} ${at('y2')}`;
    case 'polygon':
      return `M${node.attributes.points}Z`;
    default:
      return String(node.attributes.d ?? '');
  }
}

function ownPieces(node: LiteElement): Piece[] {
  const d = outlineOf(node);
  const { kind: tag, attributes } = node;
  const isLine = tag === 'line' || attributes.fill === 'none' || 'data-frame' in attributes;
  const strokeWidth = isLine ? numberOf(node, 'stroke-width') || TABLE_RULE : 0;
  return /\d/.test(d) ? [{ d, tag, strokeWidth }] : [];
}

/** An inner `svg` crops the straight middle of a tall bracket, which clamping does as well. */
function cropTo(node: LiteElement): (d: string) => string {
  const { left, top, width, height } = viewBoxOf(node);
  return (d) =>
    movePath(d, ({ x, y }) => ({
      x: numberOf(node, 'x') + clamp(x - left, 0, width),
      y: numberOf(node, 'y') + clamp(y - top, 0, height),
    }));
}

/** The shapes inside an element of MathJax's SVG, with every transform applied. */
export function piecesIn(parent: LiteElement): Piece[] {
  return parent.children.flatMap((node) => {
    // MathJax leaves a letter that its font lacks to the browser, as text.
    if (!('children' in node)) throw new AppError('latexUnknownLetter', { letter: node.value });
    const transform = String(node.attributes.transform ?? '');
    const place =
      node.kind === 'svg'
        ? cropTo(node)
        : (d: string) => parsePath(d).transform(transform).toString();
    return [...ownPieces(node), ...piecesIn(node)].map((piece) => ({
      ...piece,
      d: place(piece.d),
    }));
  });
}
