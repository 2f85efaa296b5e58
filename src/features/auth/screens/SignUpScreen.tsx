import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/components';
import { Button, Stack } from '@/design-system';
import { useSession } from '@/state/session';
import { EntranceFailure } from '../components/EntranceFailure';
import { EntranceForm } from '../components/EntranceForm';
import { EmailField, NameField, PasswordField, RoleField } from '../components/fields';
import { FinishProfile } from '../components/FinishProfile';
import { LinkSent } from '../components/LinkSent';
import { OtherWayIn } from '../components/OtherWayIn';
import { useLinkRequest } from '../hooks/useLinkRequest';
import { useSignUpForm } from '../hooks/useSignUpForm';

function SignUpForm() {
  const { t } = useTranslation('accounts');
  const goBack = useGoBack();
  const form = useSignUpForm();
  const link = useLinkRequest();

  async function sendLink() {
    form.clearErrors();
    if (!(await form.trigger(['displayName', 'email'], { shouldFocus: true }))) return;
    const { email, role, displayName } = form.getValues();
    link.mutate({ purpose: 'signIn', email, suggested: { role, displayName } });
  }

  if (link.data) return <LinkSent request={link.data} onBack={link.reset} />;
  return (
    <EntranceForm title={t('signUp.title')} onBack={goBack}>
      <RoleField form={form} />
      <NameField form={form} />
      <EmailField form={form} />
      <PasswordField form={form} isNew />
      <EntranceFailure error={form.failure ?? link.error} />
      <Stack gap="sm">
        <Button label={t('signUp.submit')} busy={form.busy} onPress={form.submit} />
        <Button
          variant="secondary"
          icon={Mail}
          label={t('signUp.link')}
          busy={link.isPending}
          onPress={sendLink}
        />
        <OtherWayIn to="SignIn" />
      </Stack>
    </EntranceForm>
  );
}

export default function SignUpScreen() {
  const session = useSession();
  // The form's own sign-up passes through this state too, and must stay in view while it does.
  const [arrivedHalfway] = useState(session.status === 'newcomer');
  if (arrivedHalfway && session.status === 'newcomer')
    return <FinishProfile email={session.email} />;
  return <SignUpForm />;
}
