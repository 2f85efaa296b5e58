import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppError } from '@/domain/errors';
import { BoardEditor, type BoardExtension } from '@/features/editor';
import { SavingBanners } from '@/features/sharing';
import type { BoardPlace, OpenBoard } from '@/services/sync';
import { useSession } from '@/state/session';
import { useOpenBoard } from '../hooks/useOpenBoard';
import { Doorway } from './Doorway';

interface ClassroomProps {
  place: BoardPlace;
  extensions: readonly BoardExtension[];
  /** A local project's name. A cloud board brings its own. */
  title?: string;
  lessonId?: string;
}

type VisitProps = ClassroomProps & { onRetry: () => void };

function Seated({ board, extensions, onRetry, ...given }: VisitProps & { board: OpenBoard }) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const barred = useStore(board.status, (status) => status.barred);
  const title =
    useStore(board.status, ({ details }) => details?.title) ?? given.title ?? t('board');
  const boardsLesson = useStore(board.status, ({ details }) => details?.lessonId ?? undefined);
  // A guest who comes back has only the board's address.
  const isGuest = useSession().status === 'guest';
  const lessonId = given.lessonId ?? (isGuest ? boardsLesson : undefined);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  if (barred) {
    return (
      <Doorway error={new AppError(barred)} onRetry={onRetry}>
        <SavingBanners board={board} />
      </Doorway>
    );
  }
  return <BoardEditor board={board} title={title} extensions={extensions} lessonId={lessonId} />;
}

function Visit(props: VisitProps) {
  const { board, error } = useOpenBoard(props.place);
  return board ? (
    <Seated {...props} board={board} />
  ) : (
    <Doorway error={error} onRetry={props.onRetry} />
  );
}

/** Opens a board and shows its editor. Another board, another person or a retry starts afresh. */
export function Classroom(props: ClassroomProps) {
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const visit = [props.place.id, useSession().uid, attempt].join();
  return <Visit key={visit} {...props} onRetry={retry} />;
}
