import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { Banner, Button, IconButton } from '@/design-system';
import { DEVICE_KINDS } from '@/services/call/transport';
import type { SessionProps } from './callProps';
import { SettingsLink } from './SettingsLink';

/** Says which device cannot be used, what that means for the call, and how to mend it. */
export function DeviceBanner({ session }: SessionProps) {
  const { t } = useTranslation('call');
  const status = useStore(
    session.devices,
    useShallow(({ microphone, camera }) => ({
      microphone: microphone.status,
      camera: camera.status,
    })),
  );
  const failed = DEVICE_KINDS.filter((kind) => ['refused', 'unavailable'].includes(status[kind]));
  const [first] = failed;
  if (!first) return null;

  const fault = failed.some((kind) => status[kind] === 'refused') ? 'refused' : 'unavailable';
  const tryAgain = () => failed.forEach((kind) => session.turn(kind, true));
  const doWithout = () => failed.forEach((kind) => session.turn(kind, false));
  return (
    <Banner
      icon={first === 'camera' ? VideoOff : MicOff}
      message={t(`faults.${fault}.${failed.length > 1 ? 'both' : first}`)}
    >
      {fault === 'refused' ? (
        <SettingsLink onReturn={tryAgain} />
      ) : (
        <Button variant="quiet" label={t('faults.tryAgain')} onPress={tryAgain} />
      )}
      <IconButton icon={X} label={t('faults.dismiss')} onPress={doWithout} />
    </Banner>
  );
}
