import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/design-system';
import { updateProfile } from '@/domain/accounts/contracts';
import { ReminderSwitch } from '@/features/reminders';
import { useServerCall } from '@/services/api/hooks';
import { useAccount } from '@/state/session';
import { showError } from '@/state/toast';

export function DeviceCard() {
  const { t } = useTranslation('accounts', { keyPrefix: 'settings' });
  const navigation = useNavigation();
  const { profile } = useAccount();
  const update = useServerCall(updateProfile);
  const { reminders = false } = update.isPending ? update.variables : profile;
  return (
    <ListCard>
      <ReminderSwitch
        value={reminders}
        onChange={(on) => update.mutate({ reminders: on }, { onError: showError })}
      />
      <ListRow
        title={t('projects')}
        subtitle={t('projectsHint')}
        onPress={() => navigation.navigate('LocalProjects')}
      />
    </ListCard>
  );
}
