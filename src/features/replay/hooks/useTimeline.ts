import { useQuery } from '@tanstack/react-query';
import { Timeline } from '@/domain/replay/timeline';
import type { OpenBoard } from '@/services/sync';

export async function readTimeline(board: OpenBoard, until?: number): Promise<Timeline> {
  // A change that cannot be saved has its own warning, and is no part of the history.
  await board.whenSaved().catch(() => undefined);
  return new Timeline(await board.history(), until);
}

export function useTimeline(board: OpenBoard, until: number | undefined) {
  return useQuery({
    queryKey: ['timeline', board.place.id, until],
    queryFn: () => readTimeline(board, until),
    staleTime: Infinity,
    gcTime: 0,
  });
}
