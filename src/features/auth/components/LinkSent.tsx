import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/design-system';
import { useLinkRequest, type LinkRequest } from '../hooks/useLinkRequest';
import { EntranceFailure } from './EntranceFailure';
import { EntranceForm } from './EntranceForm';

export function LinkSent({ request, onBack }: { request: LinkRequest; onBack: () => void }) {
  const { t } = useTranslation('accounts');
  const again = useLinkRequest();
  const email = request.email.trim();
  return (
    <EntranceForm
      title={t('sent.title')}
      intro={t(request.purpose === 'reset' ? 'sent.reset' : 'sent.signIn', { email })}
      onBack={onBack}
    >
      {again.isSuccess && <Banner tone="positive" message={t('sent.sentAgain')} />}
      <EntranceFailure error={again.error} />
      <Button
        variant="secondary"
        label={t('sent.again')}
        busy={again.isPending}
        onPress={() => again.mutate(request)}
      />
      <Button variant="quiet" label={t('sent.change')} onPress={onBack} />
    </EntranceForm>
  );
}
