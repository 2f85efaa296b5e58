import { randomUUID } from 'expo-crypto';
import { byStacking, type BoardElement } from '@/domain/board';
import type { Services } from '../createServices';
import { saveThumbnail } from './saveThumbnail';
import type { BoardPlace } from '../sync';
import { eraseContents } from './deleteProject';
import { addProject } from './projectList';

interface ProjectContents {
  name: string;
  elements: readonly BoardElement[];
  /** Gives the new project the files that its elements show. */
  storeFiles: (place: BoardPlace) => Promise<void>;
}

/** Returns the new project's id. It is listed only once it is whole; a failure leaves nothing. */
export async function createProject(
  services: Pick<Services, 'boards' | 'media'>,
  { name, elements, storeFiles }: ProjectContents,
): Promise<string> {
  const place: BoardPlace = { kind: 'project', id: randomUUID() };
  try {
    await storeFiles(place);
    const scene = await services.boards.borrow(place, async (board) => {
      const { authorId } = board;
      const stacked = [...elements].sort(byStacking);
      board.commit(stacked.map((element, z) => ({ ...element, id: board.newId(), authorId, z })));
      await board.whenSaved();
      return board.scene;
    });
    await addProject(place.id, name);
    void saveThumbnail(services.media, place, scene);
    return place.id;
  } catch (error) {
    await eraseContents(services, place.id).catch(() => undefined);
    throw error;
  }
}
