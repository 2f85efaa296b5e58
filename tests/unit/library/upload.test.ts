import { tombstoneOf } from '@/domain/board';
import { unsentElements } from '@/domain/library/upload';
import { strokeElement } from '../../support/board';

const local = (name, updatedAt) => strokeElement({ id: `local:${name}`, updatedAt });
const uploaded = (name, updatedAt) =>
  strokeElement({ id: `ana:${name}`, authorId: 'ana', updatedAt });

test('an upload sends only what the board lacks, and overwrites nothing newer', () => {
  const project = [
    local('sent', 1),
    local('new', 5),
    local('moved', 5),
    local('erasedOnline', 1),
    tombstoneOf(local('erasedHere', 5)),
    tombstoneOf(local('neverSeen', 5)),
  ];
  const board = [
    uploaded('sent', 1),
    uploaded('moved', 1),
    tombstoneOf(uploaded('erasedOnline', 3)),
    uploaded('erasedHere', 1),
  ];
  expect(unsentElements(project, board, 'ana')).toMatchObject([
    { id: 'ana:new', authorId: 'ana', updatedAt: 5 },
    { id: 'ana:moved' },
    { id: 'ana:erasedHere', deleted: true },
  ]);
});
