import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createBoard } from '@/domain/library/contracts';
import { drawnBy, enter, writeElements } from '../../tests/support/boards';
import { mediaStoreOf } from '../../tests/support/media';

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
  thumbnail: 'pythagoras.png',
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
  thumbnail: 'quadratics.png',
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

export const EQUATIONS = {
  title: 'Solving equations',
  thumbnail: 'equations.png',
  drafts: [
    squared,
    text(120, 110, 'Solving equations', 36),
    text(160, 200, '3(x − 2) = x + 8', 30),
    text(160, 250, '3x − 6 = x + 8\n2x = 14\nx = 7', 30, BLUE),
    shape('line', [260, 345, 272, 360], RED),
    shape('line', [272, 360, 298, 325], RED),
  ],
};

async function draw(teacher, boardId, { drafts }) {
  await enter(teacher, boardId);
  const elements = drafts.map((draft, z) => ({
    ...draft,
    z,
    width: 3,
    deleted: false,
    locked: false,
  }));
  await writeElements(teacher, boardId, drawnBy(teacher, elements));
}

/** Only the app can draw a thumbnail, so each worksheet's is a file that it once drew. */
export async function drawWithThumbnail(teacher, boardId, worksheet) {
  await draw(teacher, boardId, worksheet);
  const bytes = new Uint8Array(readFileSync(join(__dirname, worksheet.thumbnail)));
  const picture = { bytes, mimeType: 'image/png', pageCount: null };
  await mediaStoreOf(teacher).putThumbnail(boardId, picture);
}

/** The id of a new board or template. */
export async function drawWorksheet(teacher, worksheet, kind, fill = draw) {
  const [boardId, { title }] = [randomUUID(), worksheet];
  await teacher.call(createBoard, { boardId, title, kind, practiceId: teacher.practiceId });
  await fill(teacher, boardId, worksheet);
  return boardId;
}
