import { useTranslation } from 'react-i18next';
import { FormDialog, FormText, useSchemaForm } from '@/components';
import { EMAIL_INPUT } from '@/components/forms/emailInput';
import { Text } from '@/design-system';
import { deleteMyAccount } from '@/domain/accounts/contracts';
import { useServices } from '@/services/context';
import { forgetAccount } from '@/services/forgetAccount';
import { useAccount } from '@/state/session';
import { showError, showToast } from '@/state/toast';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('accounts', { keyPrefix: 'deletion' });
  const services = useServices();
  const { auth, server } = services;
  const { uid, email, staff } = useAccount();
  const form = useSchemaForm(deleteMyAccount.input, { email: '' }, async (typed) => {
    await server.call(deleteMyAccount, typed);
    await auth.signOut();
    showToast(t('done'));
    await forgetAccount(services, uid).catch(showError);
  });
  return (
    <FormDialog
      destructive
      title={t('title')}
      submitLabel={t('submit')}
      form={form}
      onClose={onClose}
    >
      <Text>{t(staff ? 'teacher' : 'family')}</Text>
      <Text color="muted">{t('ledgers')}</Text>
      <FormText {...EMAIL_INPUT} form={form} name="email" label={t('confirm')} hint={email} />
    </FormDialog>
  );
}
