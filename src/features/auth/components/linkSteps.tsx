import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, useSchemaForm } from '@/components';
import { Button, Stack, Text } from '@/design-system';
import type { LinkPreview } from '@/domain/accounts/contracts';
import { credentials } from '@/domain/accounts/credentials';
import { profileChoices } from '@/domain/accounts/profile';
import { useServices } from '@/services/context';
import { useAskingGuestFirst } from '@/state/guestBoard';
import type { Redeem } from '../hooks/useEmailLink';
import { blankProfile } from '../hooks/useSignUpForm';
import { inTime } from '../inTime';
import { NameField, PasswordField, RoleField } from './fields';

export interface LinkStepProps {
  link: LinkPreview;
  redeem: Redeem;
}

/** Mail scanners open links, so even with nothing to ask, a link waits for a tap. */
export function TapStep({ link, redeem }: LinkStepProps) {
  const { t } = useTranslation('accounts');
  const askingGuestFirst = useAskingGuestFirst();
  const tap = useMutation({ mutationFn: () => askingGuestFirst(redeem) });
  return (
    <>
      <ErrorBanner error={tap.error} />
      <Button
        label={t(`link.actions.${link.purpose}`)}
        busy={tap.isPending}
        onPress={() => tap.mutate()}
      />
    </>
  );
}

export function NewAccountStep({ link, redeem, disown }: LinkStepProps & { disown?: boolean }) {
  const { t } = useTranslation('accounts');
  const askingGuestFirst = useAskingGuestFirst();
  const form = useSchemaForm(
    profileChoices,
    { ...blankProfile(), ...link.suggested },
    (newProfile) => askingGuestFirst(() => redeem({ newProfile, disown })),
  );
  return (
    <>
      {!link.invitedBy && <RoleField form={form} />}
      <NameField form={form} />
      <ErrorBanner error={form.failure} />
      <Button
        label={t(link.invitedBy ? `link.actions.${link.purpose}` : 'signUp.submit')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}

/** Anyone may have registered an unconfirmed address, so its password stays only if it is known. */
export function ProveStep({ link, redeem }: LinkStepProps) {
  const { t } = useTranslation('accounts');
  const { auth } = useServices();
  const askingGuestFirst = useAskingGuestFirst();
  const form = useSchemaForm(credentials, { email: link.email, password: '' }, (typed) =>
    askingGuestFirst(async () => {
      await inTime(auth.signIn(typed));
      await redeem();
    }),
  );
  const reclaim = useMutation({ mutationFn: () => askingGuestFirst(redeem) });
  return (
    <>
      <Text>{t('link.unconfirmed')}</Text>
      <PasswordField form={form} />
      <ErrorBanner error={form.failure ?? reclaim.error} />
      <Stack gap="sm">
        <Button label={t(`link.actions.${link.purpose}`)} busy={form.busy} onPress={form.submit} />
        <Button
          variant="secondary"
          label={t('link.noPassword')}
          busy={reclaim.isPending}
          onPress={() => reclaim.mutate()}
        />
      </Stack>
    </>
  );
}
