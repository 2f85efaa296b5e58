import { useServices } from '@/services/context';
import { hasUnsentWork } from '@/services/hasUnsentWork';
import { i18n } from '@/services/i18n';
import { confirm } from './confirm';
import { useSession } from './session';

export const confirmLeavingBoard = (losesWork: boolean) =>
  confirm({
    title: i18n.t('sharing:returning.question'),
    message: i18n.t(`sharing:returning.${losesWork ? 'unsentMessage' : 'message'}`),
    confirmLabel: i18n.t('sharing:returning.confirm'),
    destructive: losesWork,
  });

/** Wraps a sign-in. It ends a guest's session for good, so one with unsent work is asked first. */
export function useAskingGuestFirst() {
  const services = useServices();
  const session = useSession();
  return async (signIn: () => Promise<void>) => {
    const losesWork =
      session.status === 'guest' && (await hasUnsentWork(services, session.boardId));
    if (!losesWork || (await confirmLeavingBoard(true))) await signIn();
  };
}
