import { PNG } from 'pngjs';
import { adminDb } from '../../../dev/node/admin';
import { createPerson } from '../../../dev/node/client';
import {
  drawWithThumbnail,
  drawWorksheet,
  EQUATIONS,
  PYTHAGORAS,
  QUADRATICS,
} from '../../../dev/seed/worksheets';
import { mediaStoreOf, onBoard } from '../../support/media';

test('the demo boards have thumbnails before anyone opens them', async () => {
  const teacher = await createPerson('teacher');
  for (const worksheet of [EQUATIONS, PYTHAGORAS, QUADRATICS]) {
    const boardId = await drawWorksheet(teacher, worksheet, 'board', drawWithThumbnail);
    const assetId = (await adminDb.doc(`boards/${boardId}`).get()).get('thumbnailPath');
    const { bytes } = await mediaStoreOf(teacher).read(assetId, onBoard(boardId));
    expect(PNG.sync.read(Buffer.from(bytes))).toMatchObject({ width: 480, height: 320 });
  }
});
