import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Select } from '@/components';
import { Stack } from '@/design-system';
import { switchPractice } from '@/domain/organisation/contracts';
import { useServerCall } from '@/services/api/hooks';
import { useAccount } from '@/state/session';
import { showError } from '@/state/toast';
import { usePractices } from '../hooks/usePractices';

/** Draws nothing for someone with only one practice, or none. */
export function PracticeSwitcher() {
  const { t } = useTranslation('organisation');
  const { profile } = useAccount();
  const practices = usePractices();
  const switching = useServerCall(switchPractice);
  if (profile.practiceIds.length < 2) return null;
  return (
    <Stack style={styles.field}>
      <Select
        label={t('switcher.label')}
        choices={practices.map(({ id, name, isCentre }) => ({
          value: id,
          label: isCentre ? name : t('switcher.private'),
        }))}
        value={switching.isPending ? switching.variables.practiceId : profile.practiceId}
        disabled={switching.isPending}
        onChange={(practiceId) => switching.mutate({ practiceId }, { onError: showError })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { maxWidth: 400 } });
