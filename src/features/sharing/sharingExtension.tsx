import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isShareable } from '@/domain/sharing/board';
import { isTeacher } from '@/domain/sharing/member';
import type { BoardExtension, BoardParts, ExtensionProps } from '@/features/editor';
import { InviteDialog } from './components/InviteDialog';
import { SavingBanners } from './components/SavingBanners';

function useParts({ board, lessonId }: ExtensionProps): BoardParts {
  const { t } = useTranslation('sharing');
  const [inviting, setInviting] = useState(false);
  const mayInvite = useStore(
    board.status,
    ({ role, details }) => isTeacher({ role }) && details !== null && isShareable(details),
  );
  const onPress = () => setInviting(true);
  return {
    menu: [mayInvite && { label: t('invite.action'), icon: UserPlus, prominent: true, onPress }],
    banner: <SavingBanners board={board} />,
    overlay: inviting && (
      <InviteDialog
        boardId={board.place.id}
        lessonId={lessonId}
        onClose={() => setInviting(false)}
      />
    ),
  };
}

export const sharingExtension: BoardExtension = { useParts };
