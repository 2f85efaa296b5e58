import { AppError } from '@/domain/errors';
import type { Services } from '../createServices';
import { loadBoardFile } from '../exports/loadBoardFile';
import type { PickedFile } from '../files';
import { createProject } from './createProject';

/** Makes a local project of a `.chalkhour` file. */
export async function importProject(services: Services, file: PickedFile) {
  const { readBoardFile } = await loadBoardFile();
  const { title: name, elements, assets } = await readBoardFile(file);
  const id = await createProject(services, {
    name,
    elements,
    async storeFiles(place) {
      for (const { id: assetId, ...asset } of assets) {
        const storedId = await services.media.put(place, asset);
        if (storedId !== assetId) throw new AppError('boardFileCorrupt');
      }
    },
  });
  return { id, name };
}
