import Phone from 'lucide-react-native/icons/phone';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/design-system';
import { AppError } from '@/domain/errors';
import { showError } from '@/state/toast';
import type { Call } from '../hooks/useCall';

interface CallButtonProps {
  call: Call;
  othersInCall: boolean;
  /** Shows or hides the tiles of a call that has been joined. */
  onToggle: () => void;
}

export function CallButton({
  call: { stage, offline, send },
  othersInCall,
  onToggle,
}: CallButtonProps) {
  const { t } = useTranslation('call');
  if (stage === 'joined') {
    return (
      <IconButton icon={PhoneCall} variant="secondary" label={t('title')} onPress={onToggle} />
    );
  }
  if (offline) {
    const explain = () => showError(new AppError('callOffline'));
    return <IconButton icon={PhoneOff} label={t('unavailable')} onPress={explain} />;
  }
  return (
    <IconButton
      icon={othersInCall ? PhoneCall : Phone}
      variant={othersInCall ? 'accent' : 'plain'}
      label={t('title')}
      busy={stage === 'opening'}
      aria-expanded={stage !== 'idle'}
      onPress={() => send({ type: stage === 'idle' ? 'open' : 'leave' })}
    />
  );
}
