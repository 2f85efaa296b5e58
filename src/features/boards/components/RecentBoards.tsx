import { useTranslation } from 'react-i18next';
import { Button, Section, Text } from '@/design-system';
import { useOpenTab } from '@/navigation';
import { useMyBoards } from '../hooks/useMyBoards';
import { BoardCard } from './BoardCard';
import { BoardResults } from './BoardResults';

const RECENT = 4;

export function RecentBoards() {
  const { t } = useTranslation('library');
  const openTab = useOpenTab();
  const list = useMyBoards(RECENT);
  return (
    <Section
      title={t('boards.recent')}
      action={
        <Button variant="quiet" label={t('boards.seeAll')} onPress={() => openTab('Boards')} />
      }
    >
      <BoardResults
        list={{ ...list, showMore: undefined }}
        empty={<Text color="muted">{t('boards.noRecent')}</Text>}
      >
        {(board) => <BoardCard board={board} />}
      </BoardResults>
    </Section>
  );
}
