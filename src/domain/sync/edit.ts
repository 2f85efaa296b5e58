import * as z from 'zod';
import type { BoardElement } from '../board';
import { instant } from '../fields';
import { boardPath, type Scope } from '../sharing/board';
import { joinBytes } from '../storedBytes';
import { MINUTE_MS } from '../time';

export const MAX_EDIT_BYTES = 256 * 1024;

/**
 * A server timestamp is when a write was asked for, not when it was committed, so an edit can turn
 * up behind newer ones. Only what is older than this is taken to be all there.
 */
export const SETTLING_MS = 5 * MINUTE_MS;

/** A writer marks a board as changed at most this often. */
export const MARK_INTERVAL_MS = MINUTE_MS;

/** The author of everything in a local project. */
export const LOCAL_AUTHOR = 'local';

const piece = z.custom<Uint8Array>((value) => ArrayBuffer.isView(value));

/** Reads what `storedBytes` wrote. */
export const bytesField = z.union([piece, z.array(piece).transform(joinBytes)]);

/** `boards/{boardId}/edits/{id}`: created by its writer, and never changed. */
export const storedEditSchema = z.object({
  id: z.string(),
  writerId: z.string(),
  at: instant,
  /** The rules check this against the writer's scope, and the merge holds the edit to it. */
  touchesOthers: z.boolean(),
  elements: bytesField,
});

export type StoredEdit = z.infer<typeof storedEditSchema>;

/** An edit with only those of its elements that are valid and were its writer's to change. */
export interface Edit {
  id: string;
  writerId: string;
  /** The server's time, in milliseconds. */
  at: number;
  elements: BoardElement[];
}

/** `boards/{boardId}/checkpoints/{id}`: one part of a checkpoint. */
export const checkpointPartSchema = z.object({ checkpointId: z.string(), versions: bytesField });

export const editsPath = (boardId: string) => `${boardPath(boardId)}/edits`;
export const checkpointsPath = (boardId: string) => `${boardPath(boardId)}/checkpoints`;

/** Each writer's own note that the board has changed, which tells the sweep to pack it. */
export const changeMarksPath = (boardId: string) => `${boardPath(boardId)}/changeMarks`;

export const elementId = (authorId: string, unique: string) => `${authorId}:${unique}`;

type Authored = Pick<BoardElement, 'authorId' | 'kind'>;

/** The paper is under everyone's work, so it is nobody's own mark. */
export const isOwnMark = ({ authorId, kind }: Authored, uid: string) =>
  authorId === uid && kind !== 'paper';

export const isInScope = (element: Authored, uid: string, scope: Scope) =>
  scope === 'all' || (scope === 'own' && isOwnMark(element, uid));
