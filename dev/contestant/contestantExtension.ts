import { useEffect } from 'react';
import { STRIDE, type BoardElement, type Camera } from '@/domain/board';
import { sum } from '@/domain/numbers';
import type { BoardExtension, ExtensionProps } from '@/features/editor';
import { WHEEL_ZOOM_PIXELS } from '@/features/editor/input/listeners.web';
import type { OpenBoard } from '@/services/sync';

interface GivenStroke {
  color: string;
  width: number;
  points: [number, number, number][];
}

const ID_DIGITS = 7;

function elementsOf(strokes: GivenStroke[], board: OpenBoard): BoardElement[] {
  const total = sum(strokes.map(({ points }) => points.length));
  // One buffer for all, as when a board is read from the device.
  const packed = new Float32Array(total * STRIDE);
  // A board that is loaded has its ids already. These are as long as real ones.
  const idStem = board.newId().slice(0, -ID_DIGITS);
  let end = 0;
  return strokes.map(({ color, width, points }, z) => {
    const start = end;
    for (const point of points) {
      packed[end++] = point[0];
      packed[end++] = point[1];
      packed[end++] = point[2];
    }
    return {
      id: idStem + String(z).padStart(ID_DIGITS, '0'),
      kind: 'stroke',
      data: { tool: 'pen', points: packed.subarray(start, end), hidden: [] },
      color,
      width,
      z,
      authorId: board.authorId,
      updatedAt: 0,
      deleted: false,
      locked: false,
    };
  });
}

function useParts({ board, editor }: ExtensionProps) {
  useEffect(() => {
    const contestant = {
      load: ({ strokes }: { strokes: GivenStroke[] }) => board.commit(elementsOf(strokes, board)),
      setCamera: (camera: Camera) => editor.view.moveTo(camera),
      wheelDeltaForZoom: (from: number, to: number) => WHEEL_ZOOM_PIXELS * Math.log(from / to),
      strokeCount: () => board.scene.size,
    };
    Object.assign(window, { contestant });
  }, [board, editor]);
  return {};
}

/** Hands the editor to the peer comparison, as bench/peers/README.md describes. */
export const contestantExtension: BoardExtension = { useParts };
