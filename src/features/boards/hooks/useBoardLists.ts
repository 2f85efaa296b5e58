import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Loadable } from '@/components';
import { hasCode } from '@/domain/errors';
import type { Board } from '@/domain/sharing/board';
import { liveListOptions } from '@/services/api/hooks';
import { useServices } from '@/services/context';
import type { ListSource } from '@/services/firebase/database';
import { useOnline } from '@/state/connection';

type Source = ListSource<Board> | null;

interface BoardList extends Loadable<Board[]> {
  /** Only the boards that this device holds are listed. */
  offline: boolean;
  /** A query filled its limit. */
  mayHaveMore: boolean;
}

function newestFirst(boards: Board[]): Board[] {
  const distinct = new Map(boards.map((board) => [board.id, board]));
  return [...distinct.values()].sort(
    (one, other) => other.updatedAt.getTime() - one.updatedAt.getTime(),
  );
}

function useRows(source: Source) {
  const options = liveListOptions(useServices().database, source);
  const { data, error, refetch } = useQuery({ ...options, placeholderData: keepPreviousData });
  const rows = source ? data : [];
  return {
    rows,
    error,
    full: rows?.length === (source?.limit ?? -1),
    retry: () => source && refetch(),
  };
}

/** Two queries as one list. Offline, it is the boards on this device that `belong` in it. */
export function useBoardLists(
  sources: [Source, Source],
  belongs: (board: Board) => boolean,
): BoardList {
  const { boards } = useServices();
  const first = useRows(sources[0]);
  const second = useRows(sources[1]);
  const error = first.error ?? second.error;
  const offline = !useOnline() || hasCode(error, 'offline');
  const onDevice = useQuery({
    queryKey: ['boardsOnDevice'],
    queryFn: () => boards.onDevice(),
    enabled: offline,
  });

  if (offline) {
    const held = onDevice.data?.filter((board) => board.listing !== 'uploading' && belongs(board));
    return { ...onDevice, data: held && newestFirst(held), offline, mayHaveMore: false };
  }
  return {
    data: first.rows && second.rows && newestFirst([...first.rows, ...second.rows]),
    error,
    refetch: () => [first.retry(), second.retry()],
    offline,
    mayHaveMore: first.full || second.full,
  };
}
