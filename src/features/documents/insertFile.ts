import type { BoardElement, Draft } from '@/domain/board';
import { imageInView, pageColumn } from '@/domain/documents/placing';
import type { ExtensionProps } from '@/features/editor';
import type { Insertable } from '@/services/documents';
import type { MediaStore } from '@/services/media';
import { assetIdOf } from '@/services/media/assetIdOf';
import { showPage } from './showPage';

type Target = Pick<ExtensionProps, 'board' | 'editor'> & { media: MediaStore };

function elementsFor({ board, editor }: Target, assetId: string, { file, sizes }: Insertable) {
  const { scene, authorId } = board;
  const view = editor.view.clearBox();
  const drafts: Draft[] = file.pageCount
    ? pageColumn(assetId, sizes, view, scene)
    : sizes.map((size) => imageInView(assetId, size, view, scene));
  const fresh = { authorId, updatedAt: 0, deleted: false, locked: false };
  return drafts.map((draft, index): BoardElement => ({
    ...fresh,
    ...draft,
    id: board.newId(),
    z: scene.nextZ(index),
  }));
}

/** The file is on the device before its pages are on the board, so no interruption strands them. */
export async function insertFile(target: Target, name: string, insertable: Insertable) {
  const { board, editor, media } = target;
  const { place } = board;
  const assetId = await assetIdOf(insertable.file.bytes);
  const elements = elementsFor(target, assetId, insertable);
  const elementIds = elements.map(({ id }) => id);
  if (place.kind === 'project') {
    await media.put(place, insertable.file);
    editor.commit(elements);
  } else {
    const upload = await media.outbox.add(place.id, insertable.file, { name, elementIds });
    try {
      editor.commit(elements);
    } catch (error) {
      await media.outbox.discard(upload);
      throw error;
    }
  }
  if (elements[0]?.kind !== 'pdfPage') return editor.select(elementIds);
  if (editor.selection().length > 0) editor.select([]);
  showPage(editor, elements[0]);
}
