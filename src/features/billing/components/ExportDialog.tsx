import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Dialog, ErrorBanner } from '@/components';
import { Button } from '@/design-system';
import { useStaff } from '@/state/session';
import { useCsvExport } from '../hooks/useCsvExport';
import { usePeriod } from '../hooks/usePeriod';
import { PeriodFields } from './PeriodFields';

/** Every payer's transactions in one file. */
export function ExportDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('billing');
  const practiceId = useStaff().practice.id;
  const choice = usePeriod('lastTwelveMonths');
  const { period } = choice;
  const { exportEntries } = useCsvExport();
  const exporting = useMutation({
    mutationFn: () => exportEntries(t('balances.fileTitle', period), { practiceId }, period),
    onSuccess: onClose,
  });

  function submit() {
    if (choice.valid && !exporting.isPending) exporting.mutate();
  }

  return (
    <Dialog
      title={t('balances.exportTitle')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={exporting.error} />
          <Button
            label={t('exportCsv')}
            disabled={!choice.valid}
            busy={exporting.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <PeriodFields choice={choice} onSubmit={submit} />
    </Dialog>
  );
}
