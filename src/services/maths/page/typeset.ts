import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import type { FigurePath } from '@/domain/board';
import { AppError } from '@/domain/errors';
import type { Figure } from '@/domain/maths/figure';
import { movePath } from '@/domain/maths/movePath';
import { piecesIn, viewBoxOf } from './flatten';

const UNITS_PER_EM = 1000;
/** Italic letters lean a little out of their box. In ems. */
const OVERHANG = 0.06;
const MOST_LETTERS = 600;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const output = new SVG({ fontData: MathJaxTexFont, fontCache: 'none' });

function svgOf(latex: string): LiteElement | undefined {
  // A new reader each time, so that nothing declared in one equation changes the next.
  const input = new TeX({
    packages: ['base', 'ams', 'boldsymbol', 'cancel', 'gensymb'],
    formatError(_input: unknown, { message }: { message: string }) {
      throw new AppError('latexInvalid', { reason: message });
    },
  });
  const converter = mathjax.document('', { InputJax: input, OutputJax: output });
  return adaptor.tags(converter.convert(latex, { display: true }) as LiteElement, 'svg')[0];
}

export function typeset(latex: string, size: number): Figure {
  const svg = svgOf(latex);
  // Numbered equations are laid out against the width of a page, and have no size of their own.
  if (!svg?.attributes.viewBox) throw new AppError('latexNeedsPage');
  if (adaptor.tags(svg, 'path').length > MOST_LETTERS) throw new AppError('mathsTooComplex');
  const { left, top, width, height } = viewBoxOf(svg);
  const scale = size / UNITS_PER_EM;
  const edge = OVERHANG * size;
  const paths = new Map<string, FigurePath>();
  for (const { d, tag, strokeWidth } of piecesIn(svg)) {
    const style = `${tag}/${strokeWidth}`;
    const placed = movePath(d, ({ x, y }) => ({
      x: edge + (x - left) * scale,
      y: edge + (y - top) * scale,
    }));
    paths.set(style, {
      d: (paths.get(style)?.d ?? '') + placed,
      strokeWidth: strokeWidth * scale,
      color: null,
    });
  }
  return {
    width: width * scale + 2 * edge,
    height: height * scale + 2 * edge,
    paths: [...paths.values()],
  };
}
