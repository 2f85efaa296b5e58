import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useReducer, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState, LoadFailure, Loading, Screen, useGoBack } from '@/components';
import { AppError, hasCode } from '@/domain/errors';
import { BoardEditor, type BoardExtension } from '@/features/editor';
import { SavingBanners } from '@/features/sharing';
import { describeError } from '@/services/i18n';
import type { BoardPlace, OpenBoard } from '@/services/sync';
import { useSession } from '@/state/session';
import { useOpenBoard } from '../hooks/useOpenBoard';

interface ClassroomProps {
  place: BoardPlace;
  extensions: readonly BoardExtension[];
  /** A local project's name. A cloud board brings its own. */
  title?: string;
  lessonId?: string;
}

type VisitProps = ClassroomProps & { onRetry: () => void };

interface Refusal {
  error: unknown;
  onRetry: () => void;
}

function Unavailable({ error, onRetry }: Refusal) {
  const { t } = useTranslation(['editor', 'common']);
  const goBack = useGoBack();
  if (!hasCode(error, 'boardFull', 'removedFromBoard')) {
    return <LoadFailure error={error} onRetry={onRetry} />;
  }
  const isFull = error.code === 'boardFull';
  return (
    <EmptyState
      tone="attention"
      icon={isFull ? Users : UserX}
      title={t(isFull ? 'barred.boardFull' : 'barred.removedFromBoard')}
      message={describeError(error)}
      action={
        isFull
          ? { label: t('common:retry'), onPress: onRetry }
          : { label: t('barred.leave'), onPress: goBack }
      }
    />
  );
}

/** Stands in the board's place while it opens, and says why if it cannot. */
export function Doorway({ error, onRetry, children }: PropsWithChildren<Refusal>) {
  const { t } = useTranslation('editor');
  return (
    <Screen title={t('board')}>
      {error ? <Unavailable error={error} onRetry={onRetry} /> : <Loading />}
      {children}
    </Screen>
  );
}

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
