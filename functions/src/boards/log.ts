import { randomUUID } from 'node:crypto';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { byStacking, type BoardElement } from '@/domain/board';
import type { Board } from '@/domain/sharing/board';
import { storedBytes } from '@/domain/storedBytes';
import { rebuildBoard } from '@/domain/sync/checkpoint';
import {
  checkpointPartSchema,
  checkpointsPath,
  editsPath,
  elementId,
  storedEditSchema,
} from '@/domain/sync/edit';
import { liveElementsOf, type Versions } from '@/domain/sync/merge';
import { packEdits } from '@/domain/sync/packedEdit';
import { finish } from '@/domain/sync/steps';
import { db } from '../lib/admin';
import { listRows, rowOf } from '../lib/documents';
import { requireBoard } from '../lib/rows';

/** Streamed, so that a log full of superseded or worthless edits takes no memory. */
async function* editsAfter(boardId: string, time: Date) {
  for await (const edit of db.collection(editsPath(boardId)).where('at', '>', time).stream()) {
    yield rowOf(storedEditSchema, edit as unknown as QueryDocumentSnapshot);
  }
}

export async function readVersionsOf({ id, checkpoint }: Board): Promise<Versions> {
  const parts = checkpoint
    ? await listRows(
        checkpointPartSchema,
        db.collection(checkpointsPath(id)).where('checkpointId', '==', checkpoint.id),
      )
    : [];
  // A checkpoint that was replaced this moment has lost its parts; the log still has everything.
  if (parts.length !== checkpoint?.parts) return rebuildBoard([], editsAfter(id, new Date(0)));
  return rebuildBoard(
    parts.map(({ versions }) => versions),
    editsAfter(id, checkpoint.through),
  );
}

/** Bottom first. */
export async function readLiveElements(boardId: string): Promise<BoardElement[]> {
  return liveElementsOf(await readVersionsOf(await requireBoard(boardId))).sort(byStacking);
}

/** The same marks as new elements by `authorId`, stamped now. */
export function asNewElements(elements: readonly BoardElement[], authorId: string): BoardElement[] {
  const updatedAt = Date.now();
  return elements.map((element) => ({
    ...element,
    id: elementId(authorId, randomUUID()),
    authorId,
    updatedAt,
  }));
}

/** The edits that carry these elements. Their ids begin with `name`. */
export function editsOf(name: string, writerId: string, elements: readonly BoardElement[]) {
  return finish(packEdits(elements)).map(({ packed }, index) => ({
    id: `${name}-${index}`,
    fields: {
      writerId,
      at: FieldValue.serverTimestamp(),
      touchesOthers: true,
      elements: storedBytes(packed),
    },
  }));
}
