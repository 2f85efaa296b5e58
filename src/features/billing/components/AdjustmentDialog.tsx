import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  FormDateTime,
  FormDialog,
  FormSegmented,
  FormText,
  useNewId,
  useSchemaForm,
} from '@/components';
import { entryReason, postEntry } from '@/domain/billing/contracts';
import { positiveAmount } from '@/domain/billing/money';
import type { LessonRecord } from '@/domain/billing/record';
import { localDate } from '@/domain/fields';
import { useServices } from '@/services/context';
import { showToast } from '@/state/toast';
import { amountFields, withAmount } from '../amountForm';
import { useLedgerToday } from '../hooks/useLedgerToday';
import { FormAmount } from './FormAmount';

const directions = z.enum(['credit', 'debit']);
const schema = withAmount(
  amountFields.extend({ direction: directions, date: localDate, note: entryReason }),
  positiveAmount,
);

interface AdjustmentDialogProps {
  accountId: string;
  currency: string;
  /** The record that it corrects. */
  record?: LessonRecord;
  onClose: () => void;
}

export function AdjustmentDialog({ accountId, currency, record, onClose }: AdjustmentDialogProps) {
  const { t } = useTranslation('billing');
  const id = useNewId();
  const { server } = useServices();
  const likely = record?.amountMinor === 0 ? 'debit' : 'credit';
  const form = useSchemaForm(
    schema,
    { direction: likely, amount: '', currency, date: useLedgerToday(), note: '' },
    async ({ direction, ...fields }) => {
      const amountMinor = direction === 'credit' ? fields.amountMinor : -fields.amountMinor;
      await server.call(postEntry, {
        ...fields,
        type: 'adjustment',
        id,
        accountId,
        amountMinor,
        recordId: record?.id,
      });
      showToast(t('adjustment.done'));
      onClose();
    },
  );

  return (
    <FormDialog
      title={t('adjustment.action')}
      submitLabel={t('adjustment.submit')}
      form={form}
      onClose={onClose}
    >
      <FormSegmented
        form={form}
        name="direction"
        label={t('adjustment.direction')}
        hideLabel
        choices={directions.options.map((value) => ({ value, label: t(`adjustment.${value}`) }))}
      />
      <FormAmount form={form} fixedCurrency={Boolean(record?.currency)} autoFocus />
      <FormText form={form} name="note" label={t('reason')} hint={t('adjustment.reasonHint')} />
      <FormDateTime form={form} name="date" mode="date" label={t('date')} />
    </FormDialog>
  );
}
