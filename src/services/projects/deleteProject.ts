import { deleteBoard } from '@/domain/library/contracts';
import type { Project } from '@/domain/library/project';
import type { Services } from '../createServices';
import { removeProject } from './projectList';

export async function eraseContents(
  { boards, media }: Pick<Services, 'boards' | 'media'>,
  id: string,
) {
  await Promise.all([boards.forget({ kind: 'project', id }), media.removeProject(id)]);
}

export async function deleteProject(services: Services, project: Project, uid: string | null) {
  await removeProject(project.id);
  await eraseContents(services, project.id);
  const upload = uid ? project.uploads[uid] : undefined;
  if (upload && !upload.sentUpTo) {
    // No list shows half an upload, so failing to clear it away costs only storage.
    services.server.call(deleteBoard, { boardId: upload.boardId }).catch(() => undefined);
  }
}
