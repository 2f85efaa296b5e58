import * as z from 'zod';
import { documentId, instant } from '../fields';

const uploadSchema = z.object({
  boardId: documentId,
  /** The project's `editedAt` when all of it had arrived. Null while a first upload is unfinished. */
  sentUpTo: instant.nullable(),
});

/** A board that lives on this device. Its elements and files are kept apart, under the same id. */
export const projectSchema = z.object({
  id: documentId,
  name: z.string(),
  editedAt: instant,
  thumbnailId: z.string().nullable(),
  /** By account, since several people may sign in on one device. */
  uploads: z.record(z.string(), uploadSchema),
});

export type Project = z.infer<typeof projectSchema>;
type UploadState = 'never' | 'unfinished' | 'uploaded' | 'editedSince';

export function uploadedBoardIdOf(project: Project, uid: string): string | null {
  const upload = project.uploads[uid];
  return upload?.sentUpTo ? upload.boardId : null;
}

export function uploadStateOf(project: Project, uid: string): UploadState {
  const upload = project.uploads[uid];
  if (!upload) return 'never';
  if (!upload.sentUpTo) return 'unfinished';
  return project.editedAt > upload.sentUpTo ? 'editedSince' : 'uploaded';
}
