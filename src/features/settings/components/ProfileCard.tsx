import { useTranslation } from 'react-i18next';
import { ErrorBanner, useSchemaForm } from '@/components';
import { FormTimeZone } from '@/components/forms/FormTimeZone';
import { Avatar, Button, Card, Row, Stack, Text } from '@/design-system';
import { profileDetails, updateProfile } from '@/domain/accounts/contracts';
import type { Profile } from '@/domain/accounts/profile';
import { NameField } from '@/features/auth';
import { useServices } from '@/services/context';
import { dotted } from '@/services/i18n/dotted';
import { useAccount } from '@/state/session';
import { showToast } from '@/state/toast';

function ProfileForm({ displayName, timezone }: Profile) {
  const { t } = useTranslation('accounts', { keyPrefix: 'settings' });
  const { server } = useServices();
  const form = useSchemaForm(profileDetails, { displayName, timezone }, async (details) => {
    await server.call(updateProfile, details);
    showToast(t('saved'));
  });
  return (
    <>
      <NameField form={form} />
      <FormTimeZone form={form} name="timezone" hint={t('zoneHint')} />
      <ErrorBanner error={form.failure} />
      <Button label={t('save')} disabled={!form.dirty} busy={form.busy} onPress={form.submit} />
    </>
  );
}

export function ProfileCard() {
  const { t } = useTranslation('accounts');
  const { profile, email } = useAccount();
  const { displayName, timezone, role } = profile;
  return (
    <Card gap="lg">
      <Row gap="md">
        <Avatar name={displayName} size={56} />
        <Stack gap="none" grow>
          <Text variant="heading">{displayName}</Text>
          <Text variant="caption" color="muted">
            {dotted(t(`roles.${role}`), email)}
          </Text>
        </Stack>
      </Row>
      <ProfileForm key={displayName + timezone} {...profile} />
    </Card>
  );
}
