import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useGoBack, useSchemaForm } from '@/components';
import { Button, Row, Stack } from '@/design-system';
import { credentials } from '@/domain/accounts/credentials';
import { useServices } from '@/services/context';
import { useAskingGuestFirst } from '@/state/guestBoard';
import { EntranceFailure } from '../components/EntranceFailure';
import { EntranceForm } from '../components/EntranceForm';
import { EmailField, PasswordField } from '../components/fields';
import { LinkSent } from '../components/LinkSent';
import { OtherWayIn } from '../components/OtherWayIn';
import { useLinkRequest } from '../hooks/useLinkRequest';
import { inTime } from '../inTime';

export default function SignInScreen() {
  const { t } = useTranslation('accounts');
  const { auth } = useServices();
  const goBack = useGoBack();
  const link = useLinkRequest();
  const askingGuestFirst = useAskingGuestFirst();
  const form = useSchemaForm(credentials, { email: '', password: '' }, (typed) => {
    link.reset();
    return askingGuestFirst(() => inTime(auth.signIn(typed)));
  });

  const sendsLink = (purpose: 'signIn' | 'reset') => ({
    busy: link.isPending && link.variables.purpose === purpose,
    async onPress() {
      form.clearErrors();
      const hasAddress = await form.trigger('email', { shouldFocus: true });
      if (hasAddress) link.mutate({ purpose, email: form.getValues('email') });
    },
  });

  if (link.data) return <LinkSent request={link.data} onBack={link.reset} />;
  return (
    <EntranceForm title={t('signIn.title')} onBack={goBack}>
      <EmailField form={form} />
      <Stack gap="none">
        <PasswordField form={form} />
        <Row justify="flex-end">
          <Button variant="quiet" label={t('signIn.forgot')} {...sendsLink('reset')} />
        </Row>
      </Stack>
      <EntranceFailure error={link.error ?? form.failure} />
      <Stack gap="sm">
        <Button label={t('signIn.submit')} busy={form.busy} onPress={form.submit} />
        <Button variant="secondary" icon={Mail} label={t('signIn.link')} {...sendsLink('signIn')} />
        <OtherWayIn to="SignUp" />
      </Stack>
    </EntranceForm>
  );
}
