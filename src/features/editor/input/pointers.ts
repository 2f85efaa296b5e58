import { cameraShowing, toBoard, type Camera, type Point } from '@/domain/board';
import type { Sample } from '../extension';

// Decides what each pen, finger and mouse means. On a phone this runs on the UI thread, so every
// function is a worklet, and is written above those that call it.

export type PointerKind = 'pen' | 'touch' | 'mouse';

/** Places are in the window's coordinates, and times in milliseconds. */
export interface PointerInput extends Sample {
  phase: 'down' | 'move' | 'up' | 'cancel';
  id: number;
  kind: PointerKind;
  time: number;
  /** Every place since the last input, if the device reports more than one a frame. */
  trail?: Sample[];
  /** What a held button or key asks for in the place of the tool. */
  wish?: 'pan' | 'erase';
}

export interface Circumstances {
  camera: Camera;
  /** False with the hand tool, and on a board that cannot be edited. */
  hasTool: boolean;
  stylusOnly: boolean;
}

export type Action =
  | { type: 'press'; at: Sample; erase: boolean }
  | { type: 'drag'; samples: Sample[] }
  | { type: 'hover'; at: Point }
  | { type: 'camera'; camera: Camera }
  | { type: 'fling'; velocity: Point }
  | { type: 'lift' | 'abort' | 'grab' | 'stylus' };

interface Contact extends Point {
  id: number;
  kind: PointerKind;
  start: Point;
  /** The furthest that it has been from `start`. */
  travel: number;
}

interface Pointers {
  drawing: Contact | null;
  /** The one or two contacts that hold the board. */
  grips: Contact[];
  /** The board point between the grips, and the zoom for each pixel between them. */
  held: { point: Point; zoomPerPixel: number };
  /** Where the board was before these grips moved it; null until they do. */
  movedFrom: Camera | null;
  velocity: Point;
  movedAt: number;
  penAt: number;
}

export const noPointers = (): Pointers => ({
  drawing: null,
  grips: [],
  held: { point: { x: 0, y: 0 }, zoomPerPixel: 1 },
  movedFrom: null,
  velocity: { x: 0, y: 0 },
  movedAt: 0,
  penAt: -Infinity,
});

/** A touch this soon after the pen was on or over the glass is the writing hand. */
const PALM_MS = 300;
/** A hand settles by a few pixels as it rests; a finger that means to pan goes further. */
const PAN_SLOP = 12;
/** A touch that has gone no further than this may yet turn out to be a palm, or half a pinch. */
const UNDECIDED_PIXELS = 48;
const FLING = { withinMs: 60, leastSpeed: 0.25 };

function gripOf([first, second]: Contact[]): { centre: Point; spread: number } {
  'worklet';
  if (!first || !second) return { centre: first ?? { x: 0, y: 0 }, spread: 1 };
  return {
    centre: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    spread: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

function hold(pointers: Pointers, grips: Contact[], camera: Camera): void {
  'worklet';
  const { centre, spread } = gripOf(grips);
  pointers.grips = grips;
  pointers.held = { point: toBoard(camera, centre), zoomPerPixel: camera.zoom / spread };
  pointers.velocity = { x: 0, y: 0 };
  if (grips.length === 0) pointers.movedFrom = null;
}

/** A pen or a mouse takes over, and undoes what a hand did as it came to rest. */
function takeOver(pointers: Pointers, camera: Camera): Action[] {
  'worklet';
  const { drawing, grips, movedFrom } = pointers;
  const wasNudged = movedFrom && grips.every(({ travel }) => travel < UNDECIDED_PIXELS);
  pointers.drawing = null;
  hold(pointers, [], camera);
  if (drawing) return [{ type: drawing.kind === 'touch' ? 'abort' : 'lift' }];
  return wasNudged ? [{ type: 'camera', camera: movedFrom }] : [];
}

function down(pointers: Pointers, input: PointerInput, now: Circumstances): Action[] {
  'worklet';
  const { id, kind, x, y, pressure, wish } = input;
  const contact = { id, kind, x, y, start: { x, y }, travel: 0 };
  const actions = kind === 'touch' ? [] : takeOver(pointers, now.camera);
  const first = pointers.drawing ?? pointers.grips[0];

  if (kind === 'touch' && input.time - pointers.penAt < PALM_MS) return [];
  if (first) {
    const isWriting = first === pointers.drawing && first.travel > UNDECIDED_PIXELS;
    if (first.kind !== 'touch' || isWriting || pointers.grips.length === 2) return [];
    pointers.drawing = null;
    hold(pointers, [first, contact], now.camera);
    return [{ type: 'abort' }];
  }
  if (kind === 'pen') actions.push({ type: 'stylus' });
  if (wish === 'pan' || !now.hasTool || (kind === 'touch' && now.stylusOnly)) {
    hold(pointers, [contact], now.camera);
    return [...actions, { type: 'grab' }];
  }
  pointers.drawing = contact;
  return [...actions, { type: 'press', at: { x, y, pressure }, erase: wish === 'erase' }];
}

function move(pointers: Pointers, input: PointerInput): Action[] {
  'worklet';
  const { id, x, y, pressure, time } = input;
  const contact = [pointers.drawing, ...pointers.grips].find((each) => each?.id === id);
  if (!contact) return input.kind === 'touch' ? [] : [{ type: 'hover', at: { x, y } }];

  const elapsed = Math.max(time - pointers.movedAt, 4);
  pointers.velocity = {
    x: (pointers.velocity.x + (x - contact.x) / elapsed) / 2,
    y: (pointers.velocity.y + (y - contact.y) / elapsed) / 2,
  };
  pointers.movedAt = time;
  contact.x = x;
  contact.y = y;
  contact.travel = Math.max(contact.travel, Math.hypot(x - contact.start.x, y - contact.start.y));
  return contact === pointers.drawing
    ? [{ type: 'drag', samples: input.trail ?? [{ x, y, pressure }] }]
    : [];
}

function steer(pointers: Pointers, id: number, camera: Camera): Action[] {
  'worklet';
  const grip = pointers.grips.find((each) => each.id === id);
  if (!grip || (!pointers.movedFrom && grip.kind === 'touch' && grip.travel < PAN_SLOP)) return [];
  pointers.movedFrom = pointers.movedFrom ?? camera;
  const { centre, spread } = gripOf(pointers.grips);
  const { point, zoomPerPixel } = pointers.held;
  return [{ type: 'camera', camera: cameraShowing(point, centre, zoomPerPixel * spread) }];
}

function release(pointers: Pointers, input: PointerInput, camera: Camera): Action[] {
  'worklet';
  const { drawing, grips, velocity, movedFrom } = pointers;
  if (drawing?.id === input.id) {
    pointers.drawing = null;
    // The system cancels a touch that it takes for a palm. A pen's ink is always meant.
    return [{ type: input.phase === 'cancel' && drawing.kind === 'touch' ? 'abort' : 'lift' }];
  }
  const others = grips.filter(({ id }) => id !== input.id);
  if (others.length === grips.length) return [];
  hold(pointers, others, camera);
  const isSwipe = input.phase === 'up' && input.kind === 'touch' && others.length === 0;
  const isQuick =
    input.time - pointers.movedAt < FLING.withinMs &&
    Math.hypot(velocity.x, velocity.y) > FLING.leastSpeed;
  return movedFrom && isSwipe && isQuick ? [{ type: 'fling', velocity }] : [];
}

/** Updates `pointers` in place, and returns what the editor should do. */
export function route(pointers: Pointers, input: PointerInput, now: Circumstances): Action[] {
  'worklet';
  if (input.kind === 'pen') pointers.penAt = input.time;
  if (input.phase === 'down') return down(pointers, input, now);
  if (input.phase !== 'move') return release(pointers, input, now.camera);
  return [...move(pointers, input), ...steer(pointers, input.id, now.camera)];
}

/** For when no more will be heard of any contact. */
export function releaseAll(pointers: Pointers, camera: Camera): Action[] {
  'worklet';
  const wasDrawing = pointers.drawing !== null;
  pointers.drawing = null;
  hold(pointers, [], camera);
  return wasDrawing ? [{ type: 'lift' }] : [];
}
