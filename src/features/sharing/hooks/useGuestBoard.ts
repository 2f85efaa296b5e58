import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useServices } from '@/services/context';
import { forgetAccount } from '@/services/forgetAccount';
import { hasUnsentWork } from '@/services/hasUnsentWork';
import { confirmLeavingBoard } from '@/state/guestBoard';
import { showError } from '@/state/toast';

/** The one board that a guest's sign-in opens, and the way to give it up. */
export function useGuestBoard({ uid, boardId }: { uid: string; boardId: string }) {
  const services = useServices();
  const { boards, auth } = services;

  const { data: title } = useQuery({
    queryKey: ['guestBoard', uid],
    queryFn: async () => (await boards.onDevice()).find(({ id }) => id === boardId)?.title ?? null,
    enabled: useIsFocused(),
  });

  async function leave() {
    if (!(await confirmLeavingBoard(await hasUnsentWork(services, boardId)))) return;
    await auth.signOut();
    await forgetAccount(services, uid);
  }

  const leaving = useMutation({ mutationFn: leave, onError: showError });
  return { title, leave: () => leaving.mutate(), isLeaving: leaving.isPending };
}
