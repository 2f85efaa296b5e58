import {
  distance,
  isPicture,
  rubOut,
  tombstoneOf,
  type BoardElement,
  type Point,
} from '@/domain/board';
import type { Drag } from '../extension';
import { usePreferences } from '../model/preferences';
import type { EditorSession } from '../model/session';
import { elementsAt } from './picking';

/** The rub is previewed as it goes, and saved as one step when the eraser lifts. */
class Erasing implements Drag {
  private readonly preferences = usePreferences.getState();
  private readonly radius: number;
  /** Text and the like go only if the rub met no ink, so that working over them can be erased. */
  private readonly underneath = new Set<BoardElement>();

  constructor(
    private readonly editor: EditorSession,
    private at: Point,
  ) {
    this.radius = this.preferences.eraser.size / 2 / editor.view.zoom;
    this.rub(at);
    this.showRing();
  }

  move(samples: readonly Point[]): void {
    for (const to of samples) {
      const from = this.at;
      const steps = Math.ceil(distance(from, to) / (this.radius / 2));
      for (let step = 1; step <= steps; step++) {
        const along = step / steps;
        this.rub({ x: from.x + (to.x - from.x) * along, y: from.y + (to.y - from.y) * along });
      }
      this.at = to;
    }
    this.showRing();
  }

  end(): void {
    const { stage, board } = this.editor;
    const rubbed = stage.previewed();
    const erased = rubbed.length > 0 ? rubbed : [...this.underneath].map(tombstoneOf);
    this.editor.commit(erased.filter(({ id }) => board.scene.get(id)));
    stage.settle();
  }

  cancel(): void {
    this.editor.stage.settle();
  }

  private rub(centre: Point): void {
    const { editor, radius } = this;
    const inParts = this.preferences.erasing === 'parts';
    for (const element of elementsAt(editor, centre, radius)) {
      if (isPicture(element) || !editor.isFree(element)) continue;
      if (element.kind === 'stroke' && inParts) {
        editor.stage.preview([rubOut(element, centre, radius)]);
      } else if (element.kind === 'stroke' || (element.kind === 'shape' && !inParts)) {
        editor.stage.hide([element]);
      } else {
        this.underneath.add(element);
      }
    }
  }

  private showRing(): void {
    const { editor, at, radius } = this;
    const from = { x: at.x - radius, y: at.y - radius };
    const to = { x: at.x + radius, y: at.y + radius };
    const { color } = this.preferences.eraser;
    const width = 1.5 / editor.view.zoom;
    editor.stage.sketch([{ kind: 'shape', data: { shape: 'ellipse', from, to }, color, width }]);
  }
}

export const startErasing = (editor: EditorSession, at: Point): Drag => new Erasing(editor, at);
