import { useSchemaForm } from '@/components';
import { createProfile, requestLink } from '@/domain/accounts/contracts';
import { credentials, newPassword, type Credentials } from '@/domain/accounts/credentials';
import { profileChoices, type ProfileChoices } from '@/domain/accounts/profile';
import { useServices } from '@/services/context';
import { deviceTimeZone } from '@/services/device/locale';
import { useAskingGuestFirst } from '@/state/guestBoard';
import { useSession } from '@/state/session';
import { showError } from '@/state/toast';
import { inTime } from '../inTime';

const signUpSchema = credentials.extend({ ...profileChoices.shape, password: newPassword });

export const blankProfile = (): ProfileChoices => ({
  role: 'teacher',
  displayName: '',
  timezone: deviceTimeZone(),
});

export function useSignUpForm() {
  const { auth, server } = useServices();
  const session = useSession();
  const askingGuestFirst = useAskingGuestFirst();

  async function signUp({ email, password, ...choices }: Credentials & ProfileChoices) {
    const gotHalfway = session.status === 'newcomer' && session.email === email;
    await (gotHalfway ? auth.setPassword(password) : auth.signUp({ email, password }));
    await server.call(createProfile, choices);
    server.call(requestLink, { purpose: 'confirm', email }).catch(showError);
  }

  return useSchemaForm(signUpSchema, { ...blankProfile(), email: '', password: '' }, (values) =>
    askingGuestFirst(() => inTime(signUp(values))),
  );
}
