import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useNames } from '../hooks/useMembers';
import type { CallProps } from './callProps';
import { Tile } from './Tile';

export function OwnTile({ board, session }: CallProps) {
  const { t } = useTranslation('call');
  const camera = useStore(session.devices, (devices) => devices.camera);
  const muted = useStore(session.devices, ({ microphone }) => microphone.status !== 'on');
  const speaking = useStore(session.devices, (devices) => devices.speaking);
  const filming = camera.status === 'on';
  const flip = { label: t('flipCamera'), icon: SwitchCamera, onPress: session.flipCamera };

  return (
    <Tile
      name={useNames(board)(board.authorId)}
      caption={t('you')}
      muted={muted}
      speaking={speaking}
      action={filming && camera.choices.length > 1 && flip}
      picture={filming && <session.Picture uid={board.authorId} />}
    />
  );
}
