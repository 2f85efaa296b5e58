import { useState } from 'react';
import { useStore } from 'zustand';
import { liveLessonsOn } from '@/services/api/call.api';
import { useLiveDocument, useLiveList } from '@/services/api/hooks';
import { lessonById } from '@/services/api/lessons.api';
import type { OpenBoard } from '@/services/sync';
import { useOptionalStaff } from '@/state/session';

/**
 * The lesson on a board, for staff, and for everyone whether one has ended while they were here.
 * Guests cannot read lessons, so the others go by the board's own notice.
 */
export function useBoardLesson(board: OpenBoard, openedFor: string | undefined) {
  const staff = useOptionalStaff();
  const role = useStore(board.status, (status) => status.role);
  const teaches = staff !== null && (role === 'teacher' || role === 'colleague');
  const latest = useStore(board.status, ({ details }) => details?.lessonId);
  const lessonId = openedFor ?? latest;
  const lesson = useLiveDocument(lessonId && teaches ? lessonById(lessonId) : null).data;
  const notices = useLiveList(lessonId && !teaches ? liveLessonsOn(board.place.id) : null).data;

  const live = lesson ? lesson.state === 'live' : notices && notices.length > 0;
  const [seenLive, setSeenLive] = useState(false);
  if (live && !seenLive) setSeenLive(true);

  return { lesson, justEnded: seenLive && live === false, dismiss: () => setSeenLive(false) };
}
