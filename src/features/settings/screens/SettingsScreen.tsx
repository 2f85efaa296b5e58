import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { Row, Section, Stack, useCell } from '@/design-system';
import { ConfirmAddressBanner } from '@/features/auth';
import { PracticeSwitcher } from '@/features/organisation';
import { AccountCard } from '../components/AccountCard';
import { DeviceCard } from '../components/DeviceCard';
import { ProfileCard } from '../components/ProfileCard';

export default function SettingsScreen() {
  const { t } = useTranslation('accounts', { keyPrefix: 'settings' });
  const column = useCell(360);
  return (
    <Screen title={t('title')} width="wideColumn">
      <ConfirmAddressBanner />
      <Row wrap gap="xl" align="flex-start">
        <Stack gap="xl" style={column}>
          <Section title={t('profile')}>
            <ProfileCard />
          </Section>
          <PracticeSwitcher />
        </Stack>
        <Stack gap="xl" style={column}>
          <Section title={t('device')}>
            <DeviceCard />
          </Section>
          <Section title={t('account')}>
            <AccountCard />
          </Section>
        </Stack>
      </Row>
    </Screen>
  );
}
