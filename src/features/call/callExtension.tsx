import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isTeacher } from '@/domain/sharing/member';
import type { BoardExtension, BoardParts, ExtensionProps } from '@/features/editor';
import { hideToast, showToast, useToastStore } from '@/state/toast';
import { CallButton } from './components/CallButton';
import { EmptyCallBanner } from './components/EmptyCallBanner';
import { useBackGuard } from './hooks/useBackGuard';
import { useCall } from './hooks/useCall';
import { useCallers } from './hooks/useCallers';
import { useCollapsing } from './hooks/useCollapsing';
import { useLessonCall } from './hooks/useLessonCall';

function useParts({ board, editor }: ExtensionProps): BoardParts {
  const { t } = useTranslation('call');
  const call = useCall(board);
  const { stage, session, views, send } = call;
  const lessonId = useLessonCall(board, send);
  const callers = useCallers(board);
  const teaching = useStore(board.status, isTeacher);
  const { collapsed, onToggle } = useCollapsing(editor);
  const othersInCall = callers !== null;
  const joined = stage === 'joined';
  useBackGuard(joined);

  const invite = useEffectEvent(() => {
    const action = { label: t('answer'), onPress: () => send({ type: 'open' }) };
    if (callers && stage === 'idle' && !lessonId) showToast(callers, action);
  });
  useEffect(() => invite(), [othersInCall]);
  useEffect(() => {
    const isInviting = useToastStore.getState().toast?.action?.label === t('answer');
    if (isInviting && stage !== 'idle') hideToast();
  }, [stage, t]);

  if (board.place.kind !== 'board') return {};
  return {
    topBar: <CallButton {...{ call, othersInCall, onToggle }} />,
    banner: (
      <>
        {session && views && <views.Banners board={board} session={session} />}
        {teaching && lessonId && !joined && !othersInCall && (
          <EmptyCallBanner board={board} lessonId={lessonId} previewing={stage !== 'idle'} />
        )}
      </>
    ),
    overlay: session && views && (
      <views.Overlay {...{ board, session, call, callers, collapsed, onToggle }} />
    ),
  };
}

export const callExtension: BoardExtension = { useParts };
