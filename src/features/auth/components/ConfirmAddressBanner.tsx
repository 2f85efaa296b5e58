import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/design-system';
import { useAccount } from '@/state/session';
import { useOwnLink } from '../hooks/useLinkRequest';

/** Draws nothing once the account's address is confirmed. */
export function ConfirmAddressBanner() {
  const { t } = useTranslation('accounts');
  const { email, emailVerified } = useAccount();
  const link = useOwnLink('confirm');
  if (emailVerified) return null;
  return (
    <Banner icon={Mail} message={t('confirmAddress', { email })}>
      <Button variant="quiet" label={t('sent.again')} busy={link.busy} onPress={link.send} />
    </Banner>
  );
}
