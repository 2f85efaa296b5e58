import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { Button } from '@/design-system';
import { showError } from '@/state/toast';

/** Opens the app's page in the phone's settings. `onReturn` is called on coming back from it. */
export function SettingsLink({ onReturn }: { onReturn: () => void }) {
  const { t } = useTranslation('call');

  function openSettings() {
    const changes = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      changes.remove();
      onReturn();
    });
    Linking.openSettings().catch(showError);
  }

  return <Button variant="quiet" label={t('settings.open')} onPress={openSettings} />;
}
