import fc from 'fast-check';
import { AppError } from '@/domain/errors';
import { readAxis } from '@/domain/maths/axis';
import { readFormula, splitFormulas } from '@/domain/maths/formula';
import { displayLatex, nextSlot, SLOT, withSnippet } from '@/domain/maths/latex';
import { trace } from '@/domain/maths/trace';

const { sin, cos, sqrt, PI } = Math;

test.each([
  ['y = 2x^2 - 3sin(x)', (x) => 2 * x * x - 3 * sin(x)],
  [' Y=2X² − 3 SIN X ', (x) => 2 * x * x - 3 * sin(x)],
  ['f(x) = -x^2', (x) => -(x * x)],
  ['2^-x^2 * 3', (x) => 2 ** -(x * x) * 3],
  ['2^x^2', (x) => 2 ** (x * x)],
  ['(x+1)(x-2)x', (x) => (x + 1) * (x - 2) * x],
  ['0,5x + .5', (x) => x / 2 + 0.5],
  ['1½x', (x) => 1.5 * x],
  ['sin 2x cos x', (x) => sin(2 * x) * cos(x)],
  ['sin^2(x) + cos²x', () => 1],
  ['tan^-1(x)', Math.atan],
  ['2|x-1| + ln|x|', (x) => 2 * Math.abs(x - 1) + Math.log(Math.abs(x))],
  ['√(x+4) ÷ 2', (x) => sqrt(x + 4) / 2],
  ['xe^x', (x) => x * Math.exp(x)],
  ['x^(1/3)', Math.cbrt],
  ['sin(x°) + π', (x) => sin((x * PI) / 180) + PI],
  ['x**3 - -x', (x) => x ** 3 + x],
])('reads %s', (typed, expected) => {
  for (const x of [-2.5, 0.7, 3]) expect(readFormula(typed).y(x)).toBeCloseTo(expected(x), 9);
});

test.each([
  ['2x +', 'formulaInvalid'],
  ['sin(x', 'formulaInvalid'],
  ['2 3', 'formulaInvalid'],
  ['x^2 = 4', 'formulaInvalid'],
  ['x.e', 'formulaInvalid'],
  ['alert(1)', 'formulaUnknownName'],
  ['constructor', 'formulaUnknownName'],
  ['1/2x', 'formulaAmbiguous'],
  ['e^-2x', 'formulaAmbiguous'],
])('refuses %s', (typed, code) => expect(() => readFormula(typed)).toThrow(code));

test('any text is either a formula or a worded refusal', () => {
  const piece = fc.constantFrom(
    ...'x e pi sin √ ( ) | ^ - + * / 2 .5 , = y ² [ " ? : #'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      try {
        const formula = readFormula(pieces.join(''));
        return typeof (formula.x ?? formula.y(1)) === 'number';
      } catch (error) {
        return error instanceof AppError;
      }
    }),
    { seed: 4, numRuns: 3000 },
  );
});

test('separates formulas, but not at a decimal comma', () => {
  expect(splitFormulas('y=0,5x; y=2, x=3;')).toEqual(['y=0,5x', 'y=2', 'x=3']);
  expect(readFormula('x=3').x).toBe(3);
});

test('a curve is broken at an asymptote and a step, and reaches the end of its domain', () => {
  const pieces = (at) => trace(at, 100, 100).split('M').slice(1);
  expect(pieces((x) => 50 + 20 / (x - 50.2))).toHaveLength(2);
  expect(pieces((x) => 10 * Math.floor(x / 30.1))).toHaveLength(4);
  expect(pieces((x) => 50 + 400 * (x - 50.2))).toHaveLength(1);
  expect(pieces((x) => 50 - 5 * sqrt(x - 20.2))[0]).toMatch(/^20.2 50L/);
});

test('axes are marked in round numbers, or in π', () => {
  const labels = (from, to) => readAxis('x', from, to).ticks.map(({ label }) => label);
  expect(labels('0', '0,3')).toEqual(['0', '0.05', '0.1', '0.15', '0.2', '0.25', '0.3']);
  expect(labels('-pi/2', 'π')).toEqual(['-\\pi/2', '0', '\\pi/2', '\\pi']);
  expect(() => labels('5', '5')).toThrow('invalidAxisRange');
  expect(() => labels('x', '5')).toThrow('invalidAxisEnd');
});

test('copied LaTeX loses its delimiters, and the palette wraps a selection', () => {
  expect(displayLatex('$$20% x²$$')).toBe('20\\% x^{2}');
  expect(nextSlot('\\frac{1}{}', { start: 7, end: 7 })).toBe(9);
  const fraction = `\\frac{${SLOT}}{}`;
  expect(withSnippet('a+b', { start: 3, end: 3 }, fraction)).toEqual({
    text: 'a+b\\frac{}{}',
    caret: 9,
  });
  expect(withSnippet('a+b', { start: 0, end: 3 }, fraction)).toEqual({
    text: '\\frac{a+b}{}',
    caret: 11,
  });
});
