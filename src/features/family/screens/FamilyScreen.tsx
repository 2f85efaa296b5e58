import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen } from '@/components';
import { ConfirmAddressBanner } from '@/features/auth';
import { Homework } from '@/features/wrapUp';
import { useAccount } from '@/state/session';
import { TutorSection } from '../components/TutorSection';
import { useFamily } from '../hooks/useFamily';

export default function FamilyScreen() {
  const { t } = useTranslation('people', { keyPrefix: 'family' });
  const { email } = useAccount();
  const query = useFamily();
  return (
    <Screen title={t('title')} width="wideColumn">
      <ConfirmAddressBanner />
      <Loaded query={query}>
        {(family) => (
          <>
            {family.contacts.length === 0 && (
              <EmptyState
                icon={Users}
                title={t('empty.title')}
                message={t('empty.message', { email })}
              />
            )}
            {family.contacts
              .filter(({ kind }) => kind === 'parent')
              .sort((one, other) => one.practiceName.localeCompare(other.practiceName))
              .map((parent) => (
                <TutorSection key={parent.id} parent={parent} {...family} />
              ))}
            <Homework />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
