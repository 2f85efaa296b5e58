import { figureData as figureSchema } from '@/domain/board/kinds/figure';
import { AppError } from '@/domain/errors';
import { figureData, type Figure } from '@/domain/maths/figure';
import { drawGraph } from '@/domain/maths/graph';
import { displayLatex } from '@/domain/maths/latex';
import type { MathsSource } from '@/domain/maths/source';
import { typeset } from './typeset';

const EQUATION_SIZE = 30;

function figureOf(source: MathsSource): Figure {
  try {
    if (source.type === 'graph') return drawGraph(source, typeset);
    return typeset(displayLatex(source.latex), EQUATION_SIZE);
  } catch (cause) {
    // Such as a stack that overflows on a thousand nested brackets.
    throw cause instanceof AppError ? cause : new AppError('mathsTooComplex', {}, { cause });
  }
}

/** Returns only what every reader's board will accept. */
export async function draw(source: MathsSource): Promise<Figure> {
  const figure = figureOf(source);
  if (figure.paths.length === 0) throw new AppError('latexEmpty');
  if (!figureSchema.safeParse(figureData(source, figure)).success)
    throw new AppError('mathsTooComplex');
  return figure;
}
