import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { requestLink } from '@/domain/accounts/contracts';
import { useServices } from '@/services/context';
import { useAccount } from '@/state/session';
import { showError, showToast } from '@/state/toast';
import { inTime } from '../inTime';

export type LinkRequest = z.input<typeof requestLink.input>;

/** Its `data` is the request that was last sent. */
export function useLinkRequest() {
  const { server } = useServices();
  return useMutation({
    mutationFn: (request: LinkRequest) =>
      inTime(server.call(requestLink, request)).then(() => request),
  });
}

/** Mails a link to whoever is signed in, and says so in a toast. */
export function useOwnLink(purpose: LinkRequest['purpose']) {
  const { t } = useTranslation('accounts');
  const { email } = useAccount();
  const { mutate, isPending } = useLinkRequest();
  const onSuccess = () => showToast(t('sent.toast', { email }));
  return {
    busy: isPending,
    send: () => mutate({ purpose, email }, { onSuccess, onError: showError }),
  };
}
