import type { Scene } from '@/domain/board';
import { thumbnailFraming } from '@/domain/library/thumbnail';
import type { MediaFile, MediaStore } from '../media';
import { findProject, updateProject } from './projectList';
import type { BoardPlace } from '../sync';
import { pngOf } from '../exports/pngOf';

async function putInProject(media: MediaStore, place: BoardPlace, file: MediaFile) {
  const project = await findProject(place.id);
  if (!project) return;
  const thumbnailId = await media.put(place, file);
  if (thumbnailId === project.thumbnailId) return;
  await updateProject(place.id, () => ({ thumbnailId }));
  if (project.thumbnailId) await media.remove(project.thumbnailId, place);
}

/** Says whether it worked. A failure costs nobody any work, so it is never shown. */
export async function saveThumbnail(media: MediaStore, place: BoardPlace, scene: Scene) {
  try {
    const bytes = await pngOf({ media, place, scene }, thumbnailFraming(scene));
    const file: MediaFile = { bytes, mimeType: 'image/png', pageCount: null };
    if (place.kind === 'board') await media.putThumbnail(place.id, file);
    else await putInProject(media, place, file);
    return true;
  } catch {
    return false;
  }
}
