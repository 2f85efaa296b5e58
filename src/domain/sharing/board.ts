import * as z from 'zod';
import { documentId, instant } from '../fields';

/** What a member may change: nothing, their own marks, or everything. */
export const scopeSchema = z.enum(['view', 'own', 'all']);
export type Scope = z.infer<typeof scopeSchema>;

/** The merged board as of `through`, stored in `parts` documents. */
const checkpointSchema = z.object({ id: documentId, parts: z.int(), through: instant });
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** `boards/{id}`, written only by functions. */
export const boardSchema = z.object({
  id: documentId,
  /** Its teacher, or the student or parent whose own board it is. */
  ownerId: documentId,
  /** Teachers who run it as its owner does, while they cover a lesson in it. */
  coverIds: z.array(documentId).default([]),
  /** The organisation that keeps it. Null for a student's or a parent's own board. */
  practiceId: documentId.nullable(),
  title: z.string(),
  isTemplate: z.boolean(),
  templateSourceId: documentId.nullable(),
  /** A template that the centre's other teachers may read. */
  sharedWithTeam: z.boolean(),
  /** The lesson that it was made for. A notebook's is the last one started in it. */
  lessonId: documentId.nullable(),
  /** The student whose lasting notebook it is. */
  notebookOf: documentId.nullable(),
  /** Lists leave out an upload until it is whole, and a lesson's board until it is drawn on. */
  listing: z.enum(['uploading', 'unused', 'listed']),
  studentIds: z.array(documentId),
  /** The logins of its students, who may draw. */
  studentLoginIds: z.array(documentId),
  /** Those, and their parents' logins, who may only look. */
  viewerIds: z.array(documentId),
  /** What students and guests get on joining. */
  defaultScope: scopeSchema,
  /** Counts its checkpoints. */
  version: z.int(),
  checkpoint: checkpointSchema.nullable(),
  thumbnailPath: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
});

export type Board = z.infer<typeof boardSchema>;

export const isTaughtBy = ({ ownerId, coverIds }: Board, uid: string) =>
  ownerId === uid || coverIds.includes(uid);

/** Codes are for a teacher's boards: never a template, nor a child's own board. */
export const isShareable = (board: Board): board is Board & { practiceId: string } =>
  board.practiceId !== null && !board.isTemplate;

export const boardPath = (boardId: string) => `boards/${boardId}`;
