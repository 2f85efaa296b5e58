import { fileNameFor } from '@/domain/library/fileName';
import { searchKeyFor, searchKeysOf } from '@/domain/library/searchKeys';

test.each([
  ['Fractions 1/2: "halves"', 'Fractions 1 2 halves.png'],
  ['Solving x^2 [Year 9]', 'Solving x 2 Year 9.png'],
  ['../../secret', 'secret.png'],
  ['分数 π', '分数 π.png'],
  [' ?. ', 'Chalkhour.png'],
  ['😀'.repeat(120), `${'😀'.repeat(60)}.png`],
])('the title %j makes a safe file name', (title, name) => {
  expect(fileNameFor(title, 'png')).toBe(name);
});

test.each(['zoe', ' ZOË ', 'tri', 'trigonometrical', 'with zo', '10b', '分数', '(year'])(
  'typing %j finds the board',
  (typed) => {
    const keys = searchKeysOf('Trigonometrical 分数の計算 with Zoë (Year 10B)');
    expect(keys).toContain(searchKeyFor(typed));
  },
);
