import { useNavigation, useRoute } from '@react-navigation/native';
import Rewind from 'lucide-react-native/icons/rewind';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isTeacher } from '@/domain/sharing/member';
import type { BoardExtension, BoardParts, ExtensionProps } from '@/features/editor';
import type { ScreenProps } from '@/navigation';
import type { BoardStatus } from '@/services/sync';
import { ReplayPanel } from './components/ReplayPanel';

/** The history holds erased answers and classmates' attempts, unless it is a student's notebook. */
const seesHistory = ({ role, details }: BoardStatus) =>
  details !== null && (isTeacher({ role }) || details.notebookOf !== null);

function useParts(props: ExtensionProps): BoardParts {
  const { t } = useTranslation('replay');
  const navigation = useNavigation<ScreenProps<'Board'>['navigation']>();
  const { params } = useRoute<ScreenProps<'Board'>['route']>();
  const [open, setOpen] = useState(false);
  const mayReplay = useStore(props.board.status, seesHistory);
  const teaching = useStore(props.board.status, isTeacher);
  const asOf = Date.parse(params.asOf ?? '') || undefined;

  if (!open && !asOf) {
    const label = t(teaching ? 'menu' : 'title');
    return { menu: [mayReplay && { label, icon: Rewind, onPress: () => setOpen(true) }] };
  }
  const close = () => (asOf ? navigation.setParams({ asOf: undefined }) : setOpen(false));
  return {
    dock: (
      <ReplayPanel
        {...props}
        asOf={asOf}
        mayReplay={mayReplay}
        mayRewind={teaching && !asOf}
        onClose={close}
      />
    ),
  };
}

export const replayExtension: BoardExtension = { useParts };
