import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system';
import { ErrorBanner } from '../ErrorBanner';
import { Dialog } from '../overlays/Dialog';
import type { SheetProps } from '../overlays/Sheet';
import { confirmDiscard, useDiscardGuard } from './discardGuard';
import type { FormStatus } from './useSchemaForm';

interface FormDialogProps extends Omit<SheetProps, 'footer'> {
  form: FormStatus;
  submitLabel?: string;
  destructive?: boolean;
}

export function FormDialog(props: FormDialogProps) {
  const { form, submitLabel, destructive, onClose, ...dialog } = props;
  const { t } = useTranslation();
  useDiscardGuard(form.dirty && !form.busy);
  return (
    <Dialog
      {...dialog}
      onClose={async () => {
        if (!form.dirty || (await confirmDiscard())) onClose();
      }}
      footer={
        <>
          <ErrorBanner error={form.failure} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={submitLabel ?? t('save')}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    />
  );
}
