import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { isPupil, isTeacher } from '@/domain/sharing/member';
import { liveLessonsOn } from '@/services/api/call.api';
import { useLiveList } from '@/services/api/hooks';
import type { OpenBoard } from '@/services/sync';
import type { Call } from './useCall';
import { useSeated } from './useMembers';

/** Offers the call when a lesson starts and ends it with the lesson. Returns that lesson's id. */
export function useLessonCall(board: OpenBoard, send: Call['send']): string | undefined {
  const { data: live } = useLiveList(useSeated(board) ? liveLessonsOn(board.place.id) : null);
  const takesPart = useStore(board.status, (me) => isTeacher(me) || isPupil(me));
  const lessonId = live?.find(({ withCall }) => withCall)?.id;
  const wasLive = useRef(false);

  useEffect(() => {
    if (lessonId && takesPart) send({ type: 'open' });
  }, [lessonId, takesPart, send]);

  useEffect(() => {
    if (!live) return;
    if (wasLive.current && live.length === 0) send({ type: 'lessonEnded' });
    wasLive.current = live.length > 0;
  }, [live, send]);

  return lessonId;
}
