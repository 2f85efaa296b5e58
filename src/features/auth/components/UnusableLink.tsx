import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, useGoHome } from '@/components';
import { Button } from '@/design-system';
import { hasCode } from '@/domain/errors';
import { useSession } from '@/state/session';
import { EntranceForm } from './EntranceForm';

export function UnusableLink({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useNavigation();
  const goHome = useGoHome();
  const isVisitor = useSession().status === 'visitor';
  const mayPass = hasCode(error, 'offline', 'timedOut', 'unknown');
  const signIn = () => navigation.reset({ routes: [{ name: 'Welcome' }, { name: 'SignIn' }] });
  return (
    <EntranceForm title={t(mayPass ? 'common:loadFailed' : 'link.unusable')}>
      <ErrorBanner error={error} />
      {mayPass && <Button label={t('common:retry')} onPress={() => onRetry()} />}
      {!mayPass && isVisitor ? (
        <Button label={t('link.toSignIn')} onPress={signIn} />
      ) : (
        <Button variant="secondary" label={t('link.leave')} onPress={goHome} />
      )}
    </EntranceForm>
  );
}
