import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { callersOf } from '@/services/api/call.api';
import { useLiveList } from '@/services/api/hooks';
import type { OpenBoard } from '@/services/sync';
import { useSeated } from './useMembers';

/** A sentence saying who else is in the board's call, or null if nobody is. */
export function useCallers(board: OpenBoard): string | null {
  const { t } = useTranslation('call');
  const members = useStore(board.members);
  const { data: callers = [] } = useLiveList(useSeated(board) ? callersOf(board.place.id) : null);
  const [first, ...rest] = callers
    .filter(({ id }) => id !== board.authorId)
    .flatMap(({ id }) => members?.find(({ uid }) => uid === id) ?? []);
  return first ? t('present', { name: first.name, count: rest.length }) : null;
}
