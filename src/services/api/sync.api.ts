import * as z from 'zod';
import { memberSchema, membersPath } from '@/domain/sharing/member';
import { roomPath, roomSchema } from '@/domain/sharing/seats';
import {
  checkpointPartSchema,
  checkpointsPath,
  editsPath,
  storedEditSchema,
  type Edit,
} from '@/domain/sync/edit';
import { presencePath, storedPresenceSchema } from '@/domain/sync/presence';

const heardEditSchema = storedEditSchema.extend({ hasPendingWrites: z.boolean() });
export type HeardEdit = z.infer<typeof heardEditSchema>;

export const partsOfCheckpoint = (boardId: string, checkpointId: string) =>
  ({
    collection: checkpointsPath(boardId),
    schema: checkpointPartSchema.transform(({ versions }) => versions),
    where: [['checkpointId', '==', checkpointId]],
  }) as const;

export const editsAfter = (boardId: string, time: Date) =>
  ({
    collection: editsPath(boardId),
    schema: heardEditSchema,
    orderBy: [['at', 'asc']],
    // A filter would leave out our own pending edits, and the SDK would then fetch each twice.
    startAfter: [time],
  }) as const;

export const pageOfEdits = (boardId: string, after: Edit | undefined, limit: number) =>
  ({
    collection: editsPath(boardId),
    schema: storedEditSchema,
    orderBy: [
      ['at', 'asc'],
      ['__name__', 'asc'],
    ],
    startAfter: after && [new Date(after.at), after.id],
    limit,
  }) as const;

export const roomOf = (boardId: string) => ({ document: roomPath(boardId), schema: roomSchema });

export const presenceOfOthers = (boardId: string, uid: string) =>
  ({
    collection: presencePath(boardId),
    schema: storedPresenceSchema,
    where: [['uid', '!=', uid]],
  }) as const;

export const membersOf = (boardId: string) => ({
  collection: membersPath(boardId),
  schema: memberSchema,
});
