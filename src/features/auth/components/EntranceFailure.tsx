import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components';
import { Button } from '@/design-system';
import { hasCode } from '@/domain/errors';

/** Says why signing in failed, and offers the whiteboard anyway when the server is out of reach. */
export function EntranceFailure({ error }: { error: unknown }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  return (
    <ErrorBanner error={error}>
      {hasCode(error, 'offline', 'timedOut') && (
        <Button
          variant="quietDanger"
          label={t('welcome.offline')}
          onPress={() => navigation.navigate('LocalProjects')}
        />
      )}
    </ErrorBanner>
  );
}
