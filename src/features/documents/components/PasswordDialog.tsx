import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormDialog, FormText, useSchemaForm } from '@/components';
import { Text } from '@/design-system';
import { failsWith } from '@/domain/fields';

const schema = z.object({ password: z.string().min(1, failsWith('required')) });

interface PasswordDialogProps {
  name: string;
  tryPassword(password: string): Promise<void>;
  cancel(): void;
}

export function PasswordDialog({ name, tryPassword, cancel }: PasswordDialogProps) {
  const { t } = useTranslation('documents', { keyPrefix: 'password' });
  const form = useSchemaForm(schema, { password: '' }, ({ password }) => tryPassword(password));
  return (
    <FormDialog
      title={t('title')}
      form={{ ...form, dirty: false }}
      submitLabel={t('open')}
      onClose={cancel}
    >
      <Text>{t('message', { name })}</Text>
      <FormText
        form={form}
        name="password"
        label={t('label')}
        hint={t('hint')}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
      />
    </FormDialog>
  );
}
