import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { ErrorBanner, useSchemaForm } from '@/components';
import { Button } from '@/design-system';
import { newPassword } from '@/domain/accounts/credentials';
import { useServices } from '@/services/context';
import { showToast } from '@/state/toast';
import { inTime } from '../inTime';
import { EntranceForm } from './EntranceForm';
import { PasswordField } from './fields';

const schema = z.object({ password: newPassword });

export function ChoosePassword({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation('accounts');
  const { auth } = useServices();
  const form = useSchemaForm(schema, { password: '' }, async ({ password }) => {
    await inTime(auth.setPassword(password));
    showToast(t('password.saved'));
    onDone();
  });
  return (
    <EntranceForm title={t('password.title')} intro={t('password.intro')}>
      <PasswordField form={form} isNew />
      <ErrorBanner error={form.failure} />
      <Button label={t('password.submit')} busy={form.busy} onPress={form.submit} />
      <Button variant="quiet" label={t('password.skip')} onPress={onDone} />
    </EntranceForm>
  );
}
