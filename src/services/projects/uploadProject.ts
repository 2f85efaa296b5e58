import { randomUUID } from 'expo-crypto';
import { AppError, hasCode } from '@/domain/errors';
import { assetIdsOf } from '@/domain/library/assetIds';
import { createBoard, updateBoard } from '@/domain/library/contracts';
import type { Project } from '@/domain/library/project';
import { unsentElements } from '@/domain/library/upload';
import { boardById } from '../api/boards.api';
import type { Services } from '../createServices';
import { saveThumbnail } from './saveThumbnail';
import type { Transfer } from '../media';
import { stopIfCancelled } from '../media/stopIfCancelled';
import type { BoardPlace } from '../sync';
import { requireProject, updateProject } from './projectList';

interface UploadRequest {
  projectId: string;
  uid: string;
  practiceId: string | null;
  /** Leaves the board of an earlier upload alone, and makes another. */
  asCopy: boolean;
}

const noteUpload = ({ projectId, uid }: UploadRequest, upload: Project['uploads'][string]) =>
  updateProject(projectId, ({ uploads }) => ({ uploads: { ...uploads, [uid]: upload } }));

/** The rules refuse a read of a deleted board just as they do one of somebody else's. */
const isStillThere = ({ database }: Services, boardId: string) =>
  database.get(boardById(boardId)).then(Boolean, (error: unknown) => {
    if (hasCode(error, 'notAllowed')) return false;
    throw error;
  });

/** The board of an unfinished upload, the board to update, or else a new one. */
async function targetBoard(services: Services, project: Project, request: UploadRequest) {
  const earlier = project.uploads[request.uid];
  const continues = earlier && (!earlier.sentUpTo || !request.asCopy);
  if (continues && (await isStillThere(services, earlier.boardId))) return earlier.boardId;

  const boardId = randomUUID();
  const { practiceId } = request;
  await services.server.call(createBoard, {
    boardId,
    title: project.name,
    practiceId,
    kind: 'upload',
  });
  await noteUpload(request, { boardId, sentUpTo: null });
  return boardId;
}

/** Files go first, so that no page on the board is ever without its file. */
async function send({ boards, media }: Services, from: BoardPlace, to: BoardPlace, job: Transfer) {
  const versions = await boards.borrow(from, (project) => project.allVersions());
  const assetIds = assetIdsOf(versions.filter(({ deleted }) => !deleted));
  const filesShare = assetIds.length > 0 ? 0.8 : 0.1;
  const onProgress = (fraction: number) => job.onProgress?.(fraction * filesShare);
  await media.copy(assetIds, from, to, { ...job, onProgress });

  return boards.borrow(to, async (board) => {
    await board.whenCurrent();
    stopIfCancelled(job.signal);
    board.commit(unsentElements(versions, board.allVersions(), board.authorId), {
      keepStamps: true,
    });
    await board.whenSaved((fraction) => job.onProgress?.(filesShare + fraction * (1 - filesShare)));
    return board.scene;
  });
}

/** Returns the board's id. Calling it again after any failure carries on from there. */
export async function uploadProject(services: Services, request: UploadRequest, job: Transfer) {
  const project = await requireProject(request.projectId);
  const boardId = await targetBoard(services, project, request);
  const place: BoardPlace = { kind: 'board', id: boardId };
  const source: BoardPlace = { kind: 'project', id: project.id };
  const scene = await send(services, source, place, job).catch((cause: unknown) => {
    throw hasCode(cause, 'boardNotOnDevice') ? new AppError('offline', {}, { cause }) : cause;
  });
  stopIfCancelled(job.signal);
  await services.server.call(updateBoard, { boardId, change: 'finishUpload' });
  await noteUpload(request, { boardId, sentUpTo: project.editedAt });
  void saveThumbnail(services.media, place, scene);
  return boardId;
}
