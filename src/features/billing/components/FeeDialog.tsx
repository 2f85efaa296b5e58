import { useTranslation } from 'react-i18next';
import { FormDialog, FormText, useSchemaForm } from '@/components';
import { priceOf } from '@/domain/billing/charge';
import { entryNote, postEntry, type Quote } from '@/domain/billing/contracts';
import { plainAmount, positiveAmount } from '@/domain/billing/money';
import type { Lesson } from '@/domain/lessons/lesson';
import { useServices } from '@/services/context';
import { useDateFormats } from '@/state/session';
import { showToast } from '@/state/toast';
import { amountFields, withAmount } from '../amountForm';
import { FormAmount } from './FormAmount';

const schema = withAmount(amountFields.extend({ note: entryNote }), positiveAmount);

interface FeeDialogProps {
  lesson: Lesson;
  student: Quote['students'][number];
  currency: string;
  onClose: () => void;
}

export function FeeDialog({ lesson, student, currency, onClose }: FeeDialogProps) {
  const { id, name, rate } = student;
  const { t } = useTranslation('billing');
  const formats = useDateFormats();
  const { server } = useServices();
  const form = useSchemaForm(
    schema,
    {
      amount: rate ? plainAmount(priceOf(rate, lesson.plannedMinutes), rate.currency) : '',
      currency,
      note: t('lesson.feeNote', { date: formats.date(lesson.startAt) }),
    },
    async (fee) => {
      await server.call(postEntry, {
        type: 'lateCancellation',
        lessonId: lesson.id,
        studentId: id,
        ...fee,
      });
      showToast(t('lesson.feeCharged'));
      onClose();
    },
  );

  return (
    <FormDialog
      title={t('lesson.chargeFeeFor', { name })}
      submitLabel={t('lesson.submitFee')}
      form={form}
      onClose={onClose}
    >
      <FormAmount form={form} hint={t('lesson.feeHint')} fixedCurrency={rate !== null} autoFocus />
      <FormText form={form} name="note" label={t('note')} />
    </FormDialog>
  );
}
