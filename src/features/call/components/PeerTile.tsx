import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { isTeacher } from '@/domain/sharing/member';
import { showError } from '@/state/toast';
import { useNames } from '../hooks/useMembers';
import type { CallProps } from './callProps';
import { Tile } from './Tile';

export function PeerTile({ board, session, uid }: CallProps & { uid: string }) {
  const { t } = useTranslation('call');
  const name = useNames(board)(uid);
  const teaching = useStore(board.status, isTeacher);
  const peer = useStore(
    session.company,
    useShallow(({ peers }) => peers.find((other) => other.uid === uid)),
  );
  if (!peer) return null;

  const connected = peer.link === 'connected';
  const weakness = peer.video === 'paused' ? t('tile.paused') : undefined;
  const mute = {
    label: t('tile.mute', { name }),
    icon: Mic,
    onPress: () => session.mute(uid).catch(showError),
  };

  return (
    <Tile
      name={name}
      muted={connected && !peer.microphone}
      speaking={connected && peer.speaking}
      trouble={connected ? weakness : t(`health.${peer.link}`)}
      action={teaching && peer.microphone && mute}
      picture={connected && peer.video === 'on' && <session.Picture uid={uid} />}
    />
  );
}
