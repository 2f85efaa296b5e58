import type { Sample } from '../extension';
import type { EditorSession } from '../model/session';
import type { Viewport } from '../model/viewport';
import { EVEN_PRESSURE } from '../tools/trace';
import { Performer } from './performer';
import { noPointers, releaseAll, route, type PointerInput } from './pointers';

// The board fills the window, so an event's client coordinates are the editor's own.

export interface Target {
  element: HTMLElement;
  signal: AbortSignal;
}

const BUTTONS = { secondary: 2, middle: 4, eraserEnd: 32 };
const PIXELS_A_LINE = 16;
/** The wheel travel that zooms by a factor of e, which is how browsers report a trackpad's pinch. */
export const WHEEL_ZOOM_PIXELS = 100;
/** One notch of a mouse's wheel reports far more than a step of a pinch. */
const LARGEST_ZOOM_STEP = 25;

const sampleOf = (event: PointerEvent): Sample => ({
  x: event.clientX,
  y: event.clientY,
  pressure: (event.pointerType === 'pen' && event.pressure) || EVEN_PRESSURE,
});

function wishOf({ buttons, pointerType }: PointerEvent): PointerInput['wish'] {
  if (pointerType === 'pen') {
    return buttons & (BUTTONS.eraserEnd | BUTTONS.secondary) ? 'erase' : undefined;
  }
  return buttons & (BUTTONS.middle | BUTTONS.secondary) ? 'pan' : undefined;
}

export function listenToPointers(
  { element, signal }: Target,
  editor: EditorSession,
  wantsToPan: () => boolean,
): void {
  const pointers = noPointers();
  const performer = new Performer(editor);
  const camera = editor.view.camera.getState;

  const heard = (phase: PointerInput['phase']) => (event: PointerEvent) => {
    const { pointerId: id, pointerType, timeStamp: time } = event;
    // Capture brings the lift here even when it happens over a toolbar or outside the window.
    if (phase === 'down') element.setPointerCapture(id);
    // Browsers offer the samples between frames only on secure pages.
    const between = phase === 'move' ? (event.getCoalescedEvents?.() ?? []) : [];
    const input: PointerInput = {
      ...sampleOf(event),
      phase,
      id,
      time,
      kind: pointerType === 'pen' || pointerType === 'touch' ? pointerType : 'mouse',
      trail: between.length > 1 ? between.map(sampleOf) : undefined,
      wish: wantsToPan() ? 'pan' : wishOf(event),
    };
    editor.shiftHeld = event.shiftKey;
    const now = { ...performer.circumstances(), camera: camera() };
    route(pointers, input, now).forEach(performer.perform);
  };
  const letGo = () => releaseAll(pointers, camera()).forEach(performer.perform);
  const refuse = (event: Event) => event.cancelable && event.preventDefault();

  element.addEventListener('pointerdown', heard('down'), { signal });
  element.addEventListener('pointermove', heard('move'), { signal });
  element.addEventListener('pointerup', heard('up'), { signal });
  element.addEventListener('pointercancel', heard('cancel'), { signal });
  element.addEventListener('lostpointercapture', heard('cancel'), { signal });
  element.addEventListener('contextmenu', refuse, { signal });
  // Otherwise the click that follows a tap takes the focus from the text that the tap opened.
  element.addEventListener('touchend', refuse, { signal });
  window.addEventListener('blur', letGo, { signal });
  document.addEventListener('visibilitychange', letGo, { signal });
  signal.addEventListener('abort', () => performer.perform({ type: 'abort' }));
}

export function listenToWheel({ element, signal }: Target, view: Viewport): void {
  const onWheel = (event: WheelEvent) => {
    event.preventDefault();
    const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_A_LINE;
    const [across, down] = [event.deltaX * unit, event.deltaY * unit];
    if (event.ctrlKey || event.metaKey) {
      const step = Math.sign(down) * Math.min(Math.abs(down), LARGEST_ZOOM_STEP);
      view.zoomAbout({ x: event.clientX, y: event.clientY }, Math.exp(-step / WHEEL_ZOOM_PIXELS));
    } else if (event.shiftKey && across === 0) {
      view.panBy(down, 0);
    } else {
      view.panBy(across, down);
    }
  };
  element.addEventListener('wheel', onWheel, { signal, passive: false });
}
