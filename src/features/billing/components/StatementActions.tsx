import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { ButtonGroup } from '@/components';
import { Button } from '@/design-system';
import type { Period } from '@/domain/billing/period';
import type { Contact } from '@/domain/people/contact';
import { printer } from '@/services/print';
import { showError } from '@/state/toast';
import { useMayPostFor } from '../hooks/useBalances';
import { useSendStatement } from '../hooks/useStatement';

interface StatementActionsProps {
  payer: Contact;
  period: Period;
  /** Missing while the statement loads. */
  html: string | undefined;
}

export function StatementActions({ payer, period, html = '' }: StatementActionsProps) {
  const { t } = useTranslation('billing');
  const maySend = useMayPostFor(payer);
  const title = t('statement.fileTitle', { name: payer.name, ...period });
  const sending = useSendStatement(payer, period);
  const printing = useMutation({ mutationFn: printer.print, onError: showError });
  const saving = useMutation({
    mutationFn: async () => printer.saveAsPdf?.(html, title),
    onError: showError,
  });

  return (
    <ButtonGroup>
      {maySend && (
        <Button
          icon={Mail}
          label={t('statement.email')}
          disabled={!html}
          busy={sending.isPending}
          onPress={() => sending.mutate()}
        />
      )}
      <Button
        variant={maySend ? 'secondary' : 'primary'}
        icon={Printer}
        label={t(printer.saveAsPdf ? 'statement.print' : 'statement.printOrSave')}
        disabled={!html}
        busy={printing.isPending}
        onPress={() => printing.mutate(html)}
      />
      {printer.saveAsPdf && (
        <Button
          variant="secondary"
          icon={FileText}
          label={t('statement.savePdf')}
          disabled={!html}
          busy={saving.isPending}
          onPress={() => saving.mutate()}
        />
      )}
    </ButtonGroup>
  );
}
