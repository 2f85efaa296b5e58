import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Choice } from '@/design-system';
import type { Timeline } from '@/domain/replay/timeline';
import type { OpenBoard } from '@/services/sync';

/** Whoever has drawn on the board, by name while they are still a member of it. */
export function useWriters(board: OpenBoard, timeline: Timeline): Choice[] {
  const { t } = useTranslation('replay');
  const members = useStore(board.members);
  const writerIds = useMemo(
    () => [...new Set(timeline.steps.map(({ writerId }) => writerId))],
    [timeline],
  );
  const nameOf = (writerId: string) => members?.find(({ uid }) => uid === writerId)?.name;
  const gone = writerIds.filter((writerId) => !nameOf(writerId));
  return writerIds.map((value) => ({
    value,
    label: nameOf(value) ?? t('former', { number: gone.indexOf(value) + 1 }),
  }));
}
