import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '@/design-system';
import { studentBoards } from '@/services/api/boards.api';
import { useStaff } from '@/state/session';
import { useBoardLists } from '../hooks/useBoardLists';
import { BoardCard } from './BoardCard';
import { BoardResults } from './BoardResults';

const PAGE = 6;

export function StudentBoards({ studentId }: { studentId: string }) {
  const { t } = useTranslation('library');
  const [shown, setShown] = useState(PAGE);
  const list = useBoardLists([studentBoards(useStaff(), studentId, shown + 1), null], (board) =>
    board.studentIds.includes(studentId),
  );
  const showMore = list.mayHaveMore ? () => setShown(shown + 2 * PAGE) : undefined;
  return (
    <Section title={t('boards.title')}>
      <BoardResults
        list={{ ...list, data: list.data?.slice(0, shown), showMore }}
        empty={<Text color="muted">{t('boards.noneForStudent')}</Text>}
      >
        {(board) => <BoardCard board={board} />}
      </BoardResults>
    </Section>
  );
}
