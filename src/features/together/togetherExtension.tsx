import Focus from 'lucide-react-native/icons/focus';
import Users from 'lucide-react-native/icons/users';
import Wand from 'lucide-react-native/icons/wand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isTeacher } from '@/domain/sharing/member';
import type { BoardExtension, BoardParts, ExtensionProps } from '@/features/editor';
import { FollowingBanner } from './components/FollowingBanner';
import { LaserLayer } from './components/LaserLayer';
import { ParticipantsDialog } from './components/ParticipantsDialog';
import { useFollowing } from './hooks/useFollowing';
import { useSummons } from './hooks/useSummons';
import { createLaser } from './laser';

function useParts(props: ExtensionProps): BoardParts {
  const { board } = props;
  const { t } = useTranslation('together');
  const [listing, setListing] = useState(false);
  const [laser] = useState(() => createLaser(board.presence));
  const following = useFollowing(props);
  const summon = useSummons(props, following);
  const others = useStore(board.presence.others, ({ length }) => length);
  const teaching = useStore(board.status, isTeacher);
  if (board.place.kind !== 'board') return {};

  const onSummon = teaching && others > 0 ? summon : undefined;
  return {
    menu: [
      {
        label: t('participants'),
        description: t('here', { count: others + 1 }),
        icon: Users,
        prominent: true,
        count: others > 0 ? others + 1 : 0,
        onPress: () => setListing(true),
      },
      onSummon && { label: t('summon'), icon: Focus, onPress: onSummon },
    ],
    tools: [{ name: 'laser', label: t('laser'), icon: Wand, start: laser.start }],
    layer: <LaserLayer {...props} laser={laser} />,
    banner: <FollowingBanner board={board} {...following} />,
    overlay: listing && (
      <ParticipantsDialog
        {...{ board, onSummon, ...following }}
        onClose={() => setListing(false)}
      />
    ),
  };
}

export const togetherExtension: BoardExtension = { useParts };
