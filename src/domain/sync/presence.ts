import * as z from 'zod';
import { coordinate, type Draft } from '../board';
import { documentId, instant } from '../fields';
import { boardPath } from '../sharing/board';
import { bytesField, elementId } from './edit';
import { packElements, readElements } from './packedEdit';
import { finish } from './steps';

const LASER_POINTS = 32;
const MAX_DRAFT_BYTES = 32 * 1024;

const point = z.object({ x: coordinate, y: coordinate });
const box = z
  .object({ minX: coordinate, minY: coordinate, maxX: coordinate, maxY: coordinate })
  .refine(({ minX, minY, maxX, maxY }) => minX < maxX && minY < maxY);

const signalsSchema = z.object({
  cursor: point.nullable().catch(null),
  /** The latest points of their laser pointer, oldest first. */
  laser: z.array(point).max(LASER_POINTS).nullable().catch(null),
  /** The part of the board that they see. */
  view: box.nullable().catch(null),
  /** The uid of the person whose view they follow. */
  following: documentId.nullable().catch(null),
  /** When, by the server's clock, they last called everyone to their view. */
  summonedAt: z.number().nullable().catch(null),
});

/** What a participant is doing this moment. None of it is kept. */
export interface Activity extends z.infer<typeof signalsSchema> {
  /** The stroke or shape that they are drawing. */
  draft: Draft | null;
}

export const IDLE: Activity = { ...signalsSchema.parse({}), draft: null };

/** `boards/{boardId}/presence/{uid}`, written only by that person. */
export const storedPresenceSchema = z.object({
  uid: z.string(),
  at: instant,
  signals: z.string(),
  draft: bytesField.nullable(),
});

export type StoredPresence = z.infer<typeof storedPresenceSchema>;

export const presencePath = (boardId: string) => `${boardPath(boardId)}/presence`;

/** A draft travels as an element, so that readers hold it to the same limits. */
function packDraft(draft: Draft, authorId: string): Uint8Array | null {
  const identity = { id: elementId(authorId, 'draft'), authorId, z: 0, updatedAt: 0 };
  const bytes = packElements([{ ...draft, ...identity, deleted: false, locked: false }]);
  return bytes.length <= MAX_DRAFT_BYTES ? bytes : null;
}

export function packActivity({ draft, laser, ...signals }: Activity, uid: string) {
  return {
    uid,
    signals: JSON.stringify({ ...signals, laser: laser?.slice(-LASER_POINTS) }),
    draft: draft && packDraft(draft, uid),
  };
}

export function readActivity({ signals, draft }: StoredPresence): Activity {
  try {
    const [element = null] = draft ? finish(readElements(draft)) : [];
    return { ...signalsSchema.parse(JSON.parse(signals)), draft: element };
  } catch {
    return IDLE;
  }
}
