import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/context';
import { forgetAccount } from '@/services/forgetAccount';
import { confirm } from '@/state/confirm';
import { showError } from '@/state/toast';

/** The one board that a guest's sign-in opens, and the way to give it up. */
export function useGuestBoard({ uid, boardId }: { uid: string; boardId: string }) {
  const { t } = useTranslation('sharing');
  const services = useServices();
  const { boards, media, auth } = services;

  const { data: title } = useQuery({
    queryKey: ['guestBoard', uid],
    queryFn: async () => (await boards.onDevice()).find(({ id }) => id === boardId)?.title ?? null,
    enabled: useIsFocused(),
  });

  async function leave() {
    // A board with unsent work always opens, so one that does not has none.
    const hasUnsentEdits = await boards
      .borrow({ kind: 'board', id: boardId }, ({ status }) => status.getState().unsaved > 0)
      .catch(() => false);
    const hasUnsent = hasUnsentEdits || media.outbox.uploads.getState().length > 0;
    const sure = await confirm({
      title: t('returning.question'),
      message: t(hasUnsent ? 'returning.unsentMessage' : 'returning.message'),
      confirmLabel: t('returning.confirm'),
      destructive: hasUnsent,
    });
    if (!sure) return;
    await auth.signOut();
    await forgetAccount(services, uid);
  }

  const leaving = useMutation({ mutationFn: leave, onError: showError });
  return { title, leave: () => leaving.mutate(), isLeaving: leaving.isPending };
}
