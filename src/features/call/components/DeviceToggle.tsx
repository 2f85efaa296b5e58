import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '@/design-system';
import { isSwitchedOn, type DeviceKind } from '@/services/call/transport';
import type { SessionProps } from './callProps';

const ICONS = {
  microphone: { on: Mic, off: MicOff },
  camera: { on: Video, off: VideoOff },
};

export function DeviceToggle({ session, kind }: SessionProps & { kind: DeviceKind }) {
  const { t } = useTranslation('call');
  const on = useStore(session.devices, (devices) => isSwitchedOn(devices[kind]));
  return (
    <IconButton
      icon={ICONS[kind][on ? 'on' : 'off']}
      label={t(`${kind}.${on ? 'turnOff' : 'turnOn'}`)}
      variant={on ? 'plain' : 'accent'}
      onPress={() => session.turn(kind, !on)}
    />
  );
}
