import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { OpenBoard } from '@/services/sync';

/** Whether the server has let this person on to the board, and so into its call's documents. */
export const useSeated = (board: OpenBoard) =>
  useStore(board.members, (members) => board.place.kind === 'board' && members !== null);

/** Names come from memberships, which only the server writes, so nobody can pose as another. */
export function useNames(board: OpenBoard): (uid: string) => string {
  const { t } = useTranslation('call');
  const members = useStore(board.members);
  return (uid) => members?.find((member) => member.uid === uid)?.name ?? t('formerMember');
}
