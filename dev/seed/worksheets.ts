import { randomUUID } from 'node:crypto';
import { createBoard } from '@/domain/library/contracts';
import { drawnBy, enter, writeElements } from '../../tests/support/boards';

const [INK, BLUE, RED] = ['#1f2b2a', '#2457c5', '#c92a2a'];

const text = (x, y, words, size = 22, color = INK) => ({
  kind: 'text',
  color,
  data: { x, y, text: words, size },
});

const shape = (name, [x1, y1, x2, y2], color = INK) => ({
  kind: 'shape',
  color,
  data: { shape: name, from: { x: x1, y: y1 }, to: { x: x2, y: y2 } },
});

function curve(pointAt, color) {
  const points = Array.from({ length: 41 }, (_, step) => [...pointAt(step / 40), 0.5]);
  const data = { tool: 'pen', points: Float32Array.from(points.flat()), hidden: [] };
  return { kind: 'stroke', color, data };
}

const squared = { kind: 'paper', color: INK, data: { pattern: 'squared' } };

export const PYTHAGORAS = {
  title: 'Pythagoras’ theorem',
  drafts: [
    squared,
    text(120, 110, 'Pythagoras’ theorem', 36),
    shape('line', [160, 460, 480, 460]),
    shape('line', [160, 460, 160, 220]),
    shape('line', [160, 220, 480, 460], BLUE),
    shape('rectangle', [160, 432, 188, 460]),
    text(90, 325, '6 cm'),
    text(295, 472, '8 cm'),
    text(335, 295, 'c', 26, BLUE),
    text(560, 220, 'a² + b² = c²', 32, BLUE),
    text(
      560,
      300,
      '1. Find c.\n2. A 13 m ladder reaches 12 m up a wall.\n    How far out is its foot?',
    ),
  ],
};

export const QUADRATICS = {
  title: 'Sketching quadratics',
  drafts: [
    squared,
    text(120, 110, 'Sketching quadratics', 36),
    shape('arrow', [130, 420, 520, 420]),
    shape('arrow', [280, 560, 280, 200]),
    curve((along) => [200 + 240 * along, 516 - 216 * (2 * along - 1) ** 2], RED),
    text(580, 230, 'y = x² − 2x − 3', 32, RED),
    text(580, 300, 'Factorise, mark both roots,\nthen find the turning point.'),
  ],
};

export async function drawWorksheet(teacher, { title, drafts }, kind) {
  const boardId = randomUUID();
  await teacher.call(createBoard, { boardId, title, kind, practiceId: teacher.practiceId });
  await enter(teacher, boardId);
  const elements = drafts.map((draft, z) => ({
    ...draft,
    z,
    width: 3,
    deleted: false,
    locked: false,
  }));
  await writeElements(teacher, boardId, drawnBy(teacher, elements));
  return boardId;
}
