import { draw } from '@/services/maths/page/draw';

const equation = (latex) => draw({ type: 'equation', latex });
const graph = (formulas) =>
  draw({ type: 'graph', formulas, xFrom: '-5', xTo: '5', yFrom: '-5', yTo: '5' });
const pointsOf = ({ d }) => [...d.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => [+x, +y]);

test.each([
  String.raw`x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}`,
  String.raw`\begin{pmatrix} 1 \\ 2 \\ 3 \\ 4 \\ 5 \end{pmatrix}`,
  String.raw`\overline{AB} \le \boxed{\cancel{π}} \\ 30°`,
])('every path of %s lies within its frame', async (latex) => {
  const { width, height, paths } = await equation(latex);
  const outside = paths
    .flatMap(pointsOf)
    .filter(([x, y]) => x < 0 || y < 0 || x > width || y > height);
  expect(outside).toEqual([]);
});

test.each([
  ['an open brace', '\\frac{1}{', 'latexInvalid'],
  ['a macro that calls itself', '\\def\\a{\\a\\a}\\a', 'latexInvalid'],
  ['a link', '\\href{https://example.invalid}{x}', 'latexInvalid'],
  ['doubling', `${'\\pmb{'.repeat(10)}x${'}'.repeat(10)}`, 'mathsTooComplex'],
  ['a vast rule', '\\rule{99999em}{99999em}', 'mathsTooComplex'],
  ['a letter that the font lacks', '\\text{日}', 'latexUnknownLetter'],
  ['a numbered line', 'x \\tag{1}', 'latexNeedsPage'],
  ['nothing', '{}', 'latexEmpty'],
])('refuses %s', (_name, latex, code) => expect(equation(latex)).rejects.toThrow(code));

test('y = x runs from corner to corner of the grid', async () => {
  const { paths } = await graph('y = x');
  const grid = pointsOf(paths[0]).map(([x]) => x);
  const [least, most] = [Math.min(...grid), Math.max(...grid)];
  const curve = pointsOf(paths.find(({ strokeWidth }) => strokeWidth > 2));
  expect(curve).toEqual(
    expect.arrayContaining([
      [least, most],
      [most, least],
    ]),
  );
});

test('a wild function is bounded, and one that never shows is named', async () => {
  await expect(graph('tan(9999x); 9^9^9^x')).rejects.toMatchObject({
    code: 'formulaOutOfView',
    values: { formula: '9^9^9^x' },
  });
  await expect(graph('1;2;3;4;x;-x')).rejects.toThrow('tooManyFormulas');
});
