import Presentation from 'lucide-react-native/icons/presentation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, EmptyState, SearchField } from '@/components';
import type { Board } from '@/domain/sharing/board';
import { BoardCard, BoardResults, useMyBoards } from '@/features/boards';

const PAGE = 12;

interface ChooseBoardDialogProps {
  onChoose: (board: Board) => void;
  onStartBlank: () => void;
  onClose: () => void;
}

export function ChooseBoardDialog({ onChoose, onStartBlank, onClose }: ChooseBoardDialogProps) {
  const { t } = useTranslation('library');
  const [search, setSearch] = useState('');
  const list = useMyBoards(PAGE, search);
  return (
    <Dialog
      title={t('templates.chooseBoard')}
      width="column"
      onClose={onClose}
      header={
        (search !== '' || list.searching || list.data?.length !== 0) && (
          <SearchField label={t('boards.search')} value={search} onChangeText={setSearch} />
        )
      }
    >
      <BoardResults
        list={list}
        empty={
          <EmptyState
            icon={Presentation}
            title={t('boards.emptyTitle')}
            message={t('templates.noBoards')}
            action={{
              label: t('templates.startBlank'),
              onPress: () => {
                onClose();
                onStartBlank();
              },
            }}
          />
        }
      >
        {(board) => (
          <BoardCard
            board={board}
            onPress={() => {
              onClose();
              onChoose(board);
            }}
          />
        )}
      </BoardResults>
    </Dialog>
  );
}
