import { useTranslation } from 'react-i18next';
import { FormDateTime, FormDialog, FormText, useNewId, useSchemaForm } from '@/components';
import { entryNote, postEntry } from '@/domain/billing/contracts';
import { plainAmount, positiveAmount } from '@/domain/billing/money';
import { localDate } from '@/domain/fields';
import { useServices } from '@/services/context';
import { money } from '@/services/i18n/money';
import { showToast } from '@/state/toast';
import { amountFields, withAmount } from '../amountForm';
import { useLedgerToday } from '../hooks/useLedgerToday';
import { FormAmount } from './FormAmount';

const schema = withAmount(
  amountFields.extend({ date: localDate, note: entryNote }),
  positiveAmount,
);

interface PaymentDialogProps {
  accountId: string;
  currency: string;
  /** Offered as the amount, since most payments settle what is owed. */
  owedMinor: number;
  onClose: () => void;
}

export function PaymentDialog({ accountId, currency, owedMinor, onClose }: PaymentDialogProps) {
  const { t } = useTranslation('billing');
  const id = useNewId();
  const { server } = useServices();
  const amount = owedMinor > 0 ? plainAmount(owedMinor, currency) : '';
  const form = useSchemaForm(
    schema,
    { amount, currency, date: useLedgerToday(), note: '' },
    async (payment) => {
      await server.call(postEntry, { type: 'payment', id, accountId, ...payment });
      showToast(t('payment.done', { amount: money(payment.amountMinor, payment.currency) }));
      onClose();
    },
  );

  return (
    <FormDialog
      title={t('payment.action')}
      submitLabel={t('payment.submit')}
      form={form}
      onClose={onClose}
    >
      <FormAmount form={form} autoFocus />
      <FormDateTime form={form} name="date" mode="date" label={t('date')} />
      <FormText form={form} name="note" label={t('note')} hint={t('adjustment.reasonHint')} />
    </FormDialog>
  );
}
