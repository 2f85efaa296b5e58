import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormDialog, FormText, useSchemaForm } from '@/components';
import { Stack, Text } from '@/design-system';
import { entryReason, postEntry } from '@/domain/billing/contracts';
import type { Entry } from '@/domain/billing/ledger';
import { useServerCall } from '@/services/api/hooks';
import { dotted } from '@/services/i18n/dotted';
import { signedMoney } from '@/services/i18n/money';
import { showToast } from '@/state/toast';
import { entryLabel, ledgerDate } from '../wording';

const schema = z.object({ note: entryReason });

export function ReversalDialog({ entry, onClose }: { entry: Entry; onClose: () => void }) {
  const { id, kind, amountMinor, currency, date } = entry;
  const { t } = useTranslation('billing');
  const post = useServerCall(postEntry).mutateAsync;
  const form = useSchemaForm(schema, { note: t('reversal.usualReason') }, async ({ note }) => {
    await post({ type: 'reversal', entryId: id, note });
    showToast(t('reversal.done'));
    onClose();
  });
  const action = t(`reversal.${kind}`);

  return (
    <FormDialog title={action} submitLabel={action} form={form} onClose={onClose}>
      <Stack gap="xs">
        <Text variant="strong">
          {dotted(entryLabel(entry), ledgerDate(date), signedMoney(amountMinor, currency))}
        </Text>
        <Text color="muted">
          {t('reversal.effect', { amount: signedMoney(-amountMinor, currency) })}
        </Text>
      </Stack>
      <FormText form={form} name="note" label={t('reason')} selectTextOnFocus />
    </FormDialog>
  );
}
