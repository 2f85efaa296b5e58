import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, SearchField } from '@/components';
import { Text } from '@/design-system';
import type { Board } from '@/domain/sharing/board';
import { BoardCard, BoardResults, useMyBoards } from '@/features/boards';

const PAGE = 12;

interface ChooseBoardDialogProps {
  onChoose: (board: Board) => void;
  onClose: () => void;
}

export function ChooseBoardDialog({ onChoose, onClose }: ChooseBoardDialogProps) {
  const { t } = useTranslation(['library', 'common']);
  const [search, setSearch] = useState('');
  const list = useMyBoards(PAGE, search);
  return (
    <Dialog
      title={t('templates.chooseBoard')}
      width="column"
      onClose={onClose}
      header={<SearchField label={t('boards.search')} value={search} onChangeText={setSearch} />}
    >
      <BoardResults list={list} empty={<Text color="muted">{t('common:noChoices')}</Text>}>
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
