import { toBoard } from '@/domain/board';
import type { Drag, Sample } from '../extension';
import { gather } from '../model/parts';
import { usePreferences } from '../model/preferences';
import type { EditorSession } from '../model/session';
import { TOOLS } from '../tools';
import type { Action, Circumstances } from './pointers';

/** Carries out what the pointers ask for, with the tool in hand. */
export class Performer {
  private drag: Drag | null = null;

  constructor(private readonly editor: EditorSession) {}

  circumstances(): Omit<Circumstances, 'camera'> {
    const { tool, guestTool, stylusSeen } = this.editor.state.getState();
    return {
      hasTool: guestTool !== null || (this.editor.canEdit && tool !== 'hand'),
      stylusOnly: usePreferences.getState().stylusOnly ?? stylusSeen,
    };
  }

  readonly perform = (action: Action): void => {
    const { view, state, board } = this.editor;
    switch (action.type) {
      case 'press':
        return this.press(this.onBoard(action.at), action.erase);
      case 'drag':
        return this.move(action.samples.map(this.onBoard));
      case 'lift':
        return this.letGo()?.end();
      case 'abort':
        return this.letGo()?.cancel();
      case 'hover':
        return board.presence.update({ cursor: toBoard(view.camera.getState(), action.at) });
      case 'camera':
        return view.steer(action.camera);
      case 'fling':
        return view.fling(action.velocity);
      case 'grab':
        return this.touchBoard();
      case 'stylus':
        return state.setState({ stylusSeen: true });
    }
  };

  private readonly onBoard = (sample: Sample): Sample => ({
    ...toBoard(this.editor.view.camera.getState(), sample),
    pressure: sample.pressure,
  });

  private touchBoard(): void {
    this.editor.view.halt();
    this.editor.showOptions(false);
  }

  private press(at: Sample, erase: boolean): void {
    const { editor } = this;
    this.touchBoard();
    // The tap that ends typing does nothing else.
    if (editor.typing.finish()) return;
    const { tool, guestTool } = editor.state.getState();
    const guests = gather(editor.parts.getState(), ({ tools }) => tools);
    const guest = guests.find(({ name }) => name === guestTool);
    const own = TOOLS[erase ? 'eraser' : tool];
    this.drag = guest ? guest.start(at) : (own.start?.(editor, at) ?? null);
    editor.board.presence.update({ cursor: { x: at.x, y: at.y } });
  }

  private move(samples: Sample[]): void {
    const last = samples.at(-1);
    if (!last || !this.drag) return;
    this.drag.move(samples);
    this.editor.board.presence.update({ cursor: { x: last.x, y: last.y } });
  }

  private letGo(): Drag | null {
    const { drag } = this;
    this.drag = null;
    return drag;
  }
}
