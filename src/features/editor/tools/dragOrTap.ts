import { distance, type Point } from '@/domain/board';
import type { Drag } from '../extension';
import type { EditorSession } from '../model/session';

const TAP_SLOP_PIXELS = 5;

/** Waits to see whether a press moves before starting a drag; if it never does, it was a tap. */
export function dragOrTap(
  editor: EditorSession,
  from: Point,
  { onDrag, onTap }: { onDrag: () => Drag; onTap?: () => void },
): Drag {
  let drag: Drag | null = null;
  const isAway = (point: Point) => distance(from, point) * editor.view.zoom > TAP_SLOP_PIXELS;
  return {
    move(samples) {
      if (!drag && samples.some(isAway)) drag = onDrag();
      drag?.move(samples);
    },
    end: () => (drag ? drag.end() : onTap?.()),
    cancel: () => drag?.cancel(),
  };
}

/** A drag that cares only where the pointer is now. `finish` gets null if it was cancelled. */
export function following<Result>(
  follow: (to: Point) => Result,
  finish: (result: Result | null) => void,
): Drag {
  let result: Result | null = null;
  return {
    move(samples) {
      const last = samples.at(-1);
      if (last) result = follow({ x: last.x, y: last.y });
    },
    end: () => finish(result),
    cancel: () => finish(null),
  };
}
