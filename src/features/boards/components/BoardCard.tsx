import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Board } from '@/domain/sharing/board';
import { PreviewCard, type PreviewCardProps } from './PreviewCard';

type BoardCardProps = { board: Board } & Partial<
  Pick<PreviewCardProps, 'badge' | 'actions' | 'onPress'>
>;

/** Opens its board unless told otherwise. */
export function BoardCard({ board, ...card }: BoardCardProps) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  return (
    <PreviewCard
      title={board.title}
      editedAt={board.updatedAt}
      place={{ kind: 'board', id: board.id }}
      thumbnailId={board.thumbnailPath}
      badge={board.notebookOf !== null && { label: t('boards.notebook'), tone: 'attention' }}
      onPress={() => navigation.navigate('Board', { boardId: board.id })}
      {...card}
    />
  );
}
