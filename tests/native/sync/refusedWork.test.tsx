import { screen } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { Scene } from '@/domain/board';
import { SavingBanners } from '@/features/sharing';
import { listProjects } from '@/services/projects/projectList';
import { createFakeMediaStore } from '../../../dev/standIns/mediaStore';
import { strokeElement } from '../../support/board';
import { boardsFor } from '../../support/nodeBoards';
import { press } from '../press';
import { renderInApp } from '../render';

jest.mock('@/services/projects/saveThumbnail');

const [PHOTO, WORKSHEET] = ['a', 'b'].map((digit) => digit.repeat(64));
const FILE = { bytes: Uint8Array.of(1), mimeType: 'image/jpeg', pageCount: null };

const imageOf = (assetId, deleted) => ({
  ...strokeElement(),
  id: `anyone:${assetId[0]}`,
  kind: 'image',
  data: { assetId, x: 0, y: 0, w: 100, h: 100 },
  deleted,
});

test.each([
  ['is still on the board', false],
  ['its failed upload took off the board', true],
])('someone removed keeps their own unsent photo, which %s', async (_state, deleted) => {
  const place = { kind: 'board', id: 'board' };
  const media = createFakeMediaStore(async () => PHOTO);
  const boards = await boardsFor({ uid: null });
  const photo = imageOf(PHOTO, deleted);
  const versions = [photo, imageOf(WORKSHEET, false), strokeElement()];
  await media.put(place, FILE);
  const failed = { boardId: place.id, state: 'failed' };
  const upload = { ...failed, id: '1', assetId: PHOTO, elementIds: [photo.id] };
  const awaitedByBoard = { ...failed, id: '2', assetId: 'essay', elementIds: ['anyone:sent'] };
  media.outbox.uploads.setState([upload, awaitedByBoard], true);
  const board = {
    place,
    scene: new Scene(versions),
    allVersions: () => versions,
    status: createStore(() => ({ refused: true, barred: 'removedFromBoard', scope: 'view' })),
    discardRefused: async () => {},
  };
  renderInApp(() => <SavingBanners board={board} />, { services: { boards, media } });

  await press('Save as a local project');
  await screen.findByText('Saved under Local projects');

  const [{ id }] = await listProjects();
  const project = { kind: 'project', id };
  expect(await boards.borrow(project, ({ scene }) => scene.all())).toMatchObject([
    { kind: 'image', data: { assetId: PHOTO } },
    { kind: 'stroke' },
  ]);
  expect(await media.read(PHOTO, project)).toEqual(FILE);
  expect(media.outbox.uploads.getState()).toEqual([awaitedByBoard]);
});
