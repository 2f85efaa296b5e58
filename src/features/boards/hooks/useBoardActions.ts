import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components';
import { createBoard, deleteBoard, updateBoard } from '@/domain/library/contracts';
import type { Board } from '@/domain/sharing/board';
import { useServices } from '@/services/context';
import { finishSending } from '@/services/finishSending';
import { useOptionalStaff } from '@/state/session';
import { showToast } from '@/state/toast';
import { confirmDeletion } from '../confirmDeletion';
import { useNameDialog } from './useNameDialog';

type Kind = 'board' | 'template';

const kindOf = (board: Board): Kind => (board.isTemplate ? 'template' : 'board');

/** What can be done to a board or a template from a list. The screen draws `dialog`. */
export function useBoardActions() {
  const { t } = useTranslation(['library', 'common']);
  const services = useServices();
  const { server, boards } = services;
  const navigation = useNavigation();
  const practiceId = useOptionalStaff()?.practice.id ?? null;
  const { askName, dialog } = useNameDialog();
  const open = (boardId: string) => navigation.navigate('Board', { boardId });

  const create = (kind: Kind) =>
    askName({
      title: t(kind === 'board' ? 'boards.new' : 'templates.create'),
      suggestion: t(`${kind}s.untitled`),
      submitLabel: t('create'),
      async save(title, boardId) {
        await server.call(createBoard, { boardId, title, practiceId, kind });
        open(boardId);
      },
    });

  const copy = (source: Board, kind: Kind, request: { title: string; suggestion: string }) =>
    askName({
      ...request,
      submitLabel: t('create'),
      async save(title, boardId) {
        await finishSending(services, source.id);
        await server.call(createBoard, { boardId, title, practiceId, kind, sourceId: source.id });
        const action = { label: t('open'), onPress: () => open(boardId) };
        showToast(t('boards.created', { name: title }), action);
      },
    });

  const saveAsTemplate = (board: Board) =>
    copy(board, 'template', { title: t('templates.create'), suggestion: board.title });

  const duplicateItem = (board: Board): MenuItem => ({
    label: t('common:duplicate'),
    icon: Copy,
    onPress: () =>
      copy(board, kindOf(board), {
        title: t('boards.duplicateTitle', { name: board.title }),
        suggestion: t('copyName', { name: board.title }),
      }),
  });

  const renameItem = (board: Board): MenuItem => ({
    label: t('common:rename'),
    icon: TextCursorInput,
    onPress: () =>
      askName({
        title: t(`${kindOf(board)}s.renameTitle`),
        suggestion: board.title,
        save: (title) => server.call(updateBoard, { boardId: board.id, change: 'rename', title }),
      }),
  });

  const deleteItem = (board: Board): MenuItem => ({
    label: t('common:delete'),
    icon: Trash,
    destructive: true,
    onPress: () =>
      confirmDeletion(board.title, t(`${kindOf(board)}s.deleteMessage`), async () => {
        await server.call(deleteBoard, { boardId: board.id });
        await boards.forget({ kind: 'board', id: board.id });
      }),
  });

  return { dialog, open, create, saveAsTemplate, duplicateItem, renameItem, deleteItem };
}
