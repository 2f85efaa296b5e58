import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import Presentation from 'lucide-react-native/icons/presentation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, HeaderButton, Screen, SearchField } from '@/components';
import type { Board } from '@/domain/sharing/board';
import { useAccount } from '@/state/session';
import { BoardCard } from '../components/BoardCard';
import { BoardResults } from '../components/BoardResults';
import { useBoardActions } from '../hooks/useBoardActions';
import { useMyBoards } from '../hooks/useMyBoards';

const PAGE = 24;

export default function BoardsScreen() {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { uid, staff } = useAccount();
  const [search, setSearch] = useState<string>();
  const list = useMyBoards(PAGE, search);
  const actions = useBoardActions();
  const create = { icon: Plus, label: t('boards.new'), onPress: () => actions.create('board') };

  const menuFor = (board: Board) => [
    actions.renameItem(board),
    actions.duplicateItem(board),
    staff && {
      label: t('boards.saveAsTemplate'),
      icon: LayoutTemplate,
      onPress: () => actions.saveAsTemplate(board),
    },
    actions.deleteItem(board),
  ];

  return (
    <Screen
      title={t('boards.title')}
      width="wideColumn"
      actions={
        <>
          <HeaderButton
            variant="secondary"
            icon={FolderOpen}
            label={t('projects.title')}
            onPress={() => navigation.navigate('LocalProjects')}
          />
          <HeaderButton {...create} />
        </>
      }
    >
      {(search !== undefined || list.data?.length !== 0) && (
        <SearchField label={t('boards.search')} value={search ?? ''} onChangeText={setSearch} />
      )}
      <BoardResults
        list={list}
        empty={
          <EmptyState
            icon={Presentation}
            title={t('boards.emptyTitle')}
            message={t('boards.emptyMessage')}
            action={{ ...create, label: t('new'), variant: 'secondary' }}
          />
        }
      >
        {(board) => (
          <BoardCard board={board} actions={board.ownerId === uid ? menuFor(board) : []} />
        )}
      </BoardResults>
      {actions.dialog}
    </Screen>
  );
}
