import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '@/components';
import { Button } from '@/design-system';
import { createProfile } from '@/domain/accounts/contracts';
import { useServices } from '@/services/context';
import { blankProfile } from '../hooks/useSignUpForm';
import { inTime } from '../inTime';
import { EntranceFailure } from './EntranceFailure';
import { EntranceForm } from './EntranceForm';
import { NameField, RoleField } from './fields';

/** For a login whose sign-up was cut short before it had a profile. */
export function FinishProfile({ email }: { email: string }) {
  const { t } = useTranslation(['accounts', 'common']);
  const { auth, server } = useServices();
  const form = useSchemaForm(createProfile.input, blankProfile(), (choices) =>
    inTime(server.call(createProfile, choices)),
  );
  return (
    <EntranceForm title={t('newcomer.title')} intro={t('newcomer.intro', { email })}>
      <RoleField form={form} />
      <NameField form={form} />
      <EntranceFailure error={form.failure} />
      <Button label={t('newcomer.submit')} busy={form.busy} onPress={form.submit} />
      <Button variant="quiet" label={t('common:signOut')} onPress={() => auth.signOut()} />
    </EntranceForm>
  );
}
