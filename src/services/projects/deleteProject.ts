import { deleteBoard } from '@/domain/library/contracts';
import type { Project } from '@/domain/library/project';
import { boardById } from '../api/boards.api';
import type { Services } from '../createServices';
import { removeProject } from './projectList';

export async function eraseContents(
  { boards, media }: Pick<Services, 'boards' | 'media'>,
  id: string,
) {
  await Promise.all([boards.forget({ kind: 'project', id }), media.removeProject(id)]);
}

/** An upload can finish without this device hearing of it, and its board then be worked on. */
async function deleteIfUnfinished({ database, server }: Services, boardId: string) {
  const board = await database.get(boardById(boardId));
  if (board?.listing === 'uploading') await server.call(deleteBoard, { boardId });
}

export async function deleteProject(services: Services, project: Project, uid: string | null) {
  await removeProject(project.id);
  await eraseContents(services, project.id);
  const upload = uid ? project.uploads[uid] : undefined;
  if (upload && !upload.sentUpTo) {
    // No list shows half an upload, so failing to clear it away costs only storage.
    deleteIfUnfinished(services, upload.boardId).catch(() => undefined);
  }
}
