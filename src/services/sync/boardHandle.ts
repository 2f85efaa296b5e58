import type { BoardElement } from '@/domain/board';
import { AppError } from '@/domain/errors';
import { elementId, isInScope } from '@/domain/sync/edit';
import { checked, isNews, stamped } from '@/domain/sync/stamp';
import { until } from '../until';
import type { KeptBoard } from './keptBoard';
import type { BoardStatus, OpenBoard } from './openBoard';

const whyCutOff = ({ barred, sync }: BoardStatus) => barred ?? (sync === 'offline' && sync);

function whyUnsaved(status: BoardStatus) {
  if (status.storageFull) return 'storageFull';
  return status.refused ? 'editRefused' : whyCutOff(status);
}

type Extras = Pick<OpenBoard, 'place' | 'now' | 'close'> & { randomId(): string };

/** One opener's hold on a board. */
export function handleOn(board: KeptBoard, { randomId, ...extras }: Extras): OpenBoard {
  const { replica, authorId, status, presence, members } = board;
  const { history, retryRefused, discardRefused } = board;
  const mayChange: OpenBoard['mayChange'] = (element) =>
    isInScope(element, authorId, status.getState().scope);

  const commit: OpenBoard['commit'] = (elements, { keepStamps = false } = {}) => {
    if (!elements.every(mayChange)) throw new AppError('outsideScope');
    const now = extras.now();
    const changes = new Map<string, BoardElement>();
    for (const element of elements) {
      const before = replica.latest(element.id);
      if (keepStamps && !isNews(element, before)) continue;
      changes.set(element.id, checked(keepStamps ? element : stamped(element, before, now)));
    }
    if (changes.size > 0) board.save([...changes.values()]);
  };

  const whenSaved: OpenBoard['whenSaved'] = (onProgress) => {
    let total = 1;
    return until(status, (state) => {
      total = Math.max(total, state.unsaved);
      onProgress?.(1 - state.unsaved / total);
      return state.unsaved === 0 || whyUnsaved(state);
    });
  };

  return {
    ...extras,
    scene: replica.scene,
    authorId,
    status,
    presence,
    members,
    history,
    retryRefused,
    discardRefused,
    mayChange,
    commit,
    whenSaved,
    whenCurrent: () => until(status, (state) => state.current || whyCutOff(state)),
    newId: () => elementId(authorId, randomId()),
    allVersions: () => replica.allVersions(),
  };
}
