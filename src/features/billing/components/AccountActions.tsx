import Banknote from 'lucide-react-native/icons/banknote';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system';
import type { Balance } from '@/domain/billing/ledger';
import type { LessonRecord } from '@/domain/billing/record';
import { useUsualCurrency } from '../hooks/usePackages';
import { AdjustmentDialog } from './AdjustmentDialog';
import { PaymentDialog } from './PaymentDialog';

export function PaymentButton({ accountId, balance }: { accountId: string; balance?: Balance }) {
  const { t } = useTranslation('billing');
  const [open, setOpen] = useState(false);
  const usual = useUsualCurrency().data;
  const currency = balance?.currency ?? usual;
  return (
    <>
      <Button icon={Banknote} label={t('payment.action')} onPress={() => setOpen(true)} />
      {open && currency && (
        <PaymentDialog
          {...{ accountId, currency }}
          owedMinor={-(balance?.amountMinor ?? 0)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface AdjustmentButtonProps {
  accountId: string;
  currency?: string | null;
  record?: LessonRecord;
}

export function AdjustmentButton(props: AdjustmentButtonProps) {
  const { t } = useTranslation('billing');
  const [open, setOpen] = useState(false);
  const usual = useUsualCurrency().data;
  const currency = props.currency ?? usual;
  return (
    <>
      <Button
        variant="secondary"
        icon={Scale}
        label={t('adjustment.action')}
        onPress={() => setOpen(true)}
      />
      {open && currency && (
        <AdjustmentDialog {...props} currency={currency} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
