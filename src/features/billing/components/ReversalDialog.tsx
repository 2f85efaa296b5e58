import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormDialog, FormText, useSchemaForm } from '@/components';
import { Stack, Text } from '@/design-system';
import { entryReason, postEntry } from '@/domain/billing/contracts';
import type { Entry } from '@/domain/billing/ledger';
import { useServices } from '@/services/context';
import { showToast } from '@/state/toast';
import { EntryRow } from './EntryRow';

const schema = z.object({ note: entryReason });

export function ReversalDialog({ entry, onClose }: { entry: Entry; onClose: () => void }) {
  const { id, kind } = entry;
  const { t } = useTranslation('billing');
  const { server } = useServices();
  const form = useSchemaForm(schema, { note: t('reversal.usualReason') }, async ({ note }) => {
    await server.call(postEntry, { type: 'reversal', entryId: id, note });
    showToast(t('reversal.done'));
    onClose();
  });
  const action = t(`reversal.${kind}`);

  return (
    <FormDialog title={action} submitLabel={action} form={form} onClose={onClose}>
      <Stack gap="none">
        <EntryRow entry={entry} />
        <Text color="muted">{t('reversal.effect')}</Text>
      </Stack>
      <FormText form={form} name="note" label={t('reason')} selectTextOnFocus />
    </FormDialog>
  );
}
