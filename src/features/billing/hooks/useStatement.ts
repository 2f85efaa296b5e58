import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { issueStatement } from '@/domain/billing/contracts';
import type { Period } from '@/domain/billing/period';
import { AppError } from '@/domain/errors';
import type { Contact } from '@/domain/people/contact';
import { useServices } from '@/services/context';
import { confirm } from '@/state/confirm';
import { showError, showToast } from '@/state/toast';

/** Never kept, so that a statement always shows the ledger as it is when opened. */
export function useStatement(accountId: string, period: Period) {
  const { server } = useServices();
  return useQuery({
    queryKey: ['statement', accountId, period],
    queryFn: () => server.call(issueStatement, { accountId, period }),
    gcTime: 0,
  });
}

export function useSendStatement({ id: accountId, name, email }: Contact, period: Period) {
  const { t } = useTranslation('billing');
  const { server } = useServices();
  return useMutation({
    onError: showError,
    async mutationFn() {
      if (!email) throw new AppError('payerHasNoEmail', { name });
      const agreed = await confirm({
        title: t('statement.emailTitle'),
        message: t('statement.emailMessage', { name, email }),
        confirmLabel: t('statement.send'),
      });
      if (!agreed) return;
      await server.call(issueStatement, { accountId, period, byEmail: true });
      showToast(t('statement.sent', { email }));
    },
  });
}
