import { useEffect, useState } from 'react';
import { searchKeyFor } from '@/domain/library/searchKeys';
import { matchesSearch } from '@/domain/search';
import { boardsViewedBy, personalBoards, teacherBoards } from '@/services/api/boards.api';
import { useAccount } from '@/state/session';
import { useBoardLists } from './useBoardLists';

const TYPING_PAUSE_MS = 200;
/** The server matches one word for a teacher and none for a student, so a search reads further. */
const SEARCH_REACH = 8;

function useOncePaused(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** A teacher's boards in this practice, or a student's, newest first and a page at a time. */
export function useMyBoards(pageSize: number, typed = '') {
  const { uid, staff, emailVerified } = useAccount();
  const [shown, setShown] = useState(pageSize);
  const search = useOncePaused(typed.trim());
  const limit = search ? shown * SEARCH_REACH : shown + 1;
  const list = useBoardLists(
    staff
      ? [teacherBoards(staff, searchKeyFor(search), limit), null]
      : [personalBoards(uid, limit), emailVerified ? boardsViewedBy(uid, limit) : null],
    (board) => !board.isTemplate && (!staff || board.practiceId === staff.practice.id),
  );
  const found = list.data?.filter((board) => matchesSearch(search, board.title));
  const hasMore = list.mayHaveMore || (found?.length ?? 0) > shown;
  return {
    ...list,
    data: found?.slice(0, shown),
    searching: search !== '',
    showMore: hasMore ? () => setShown(shown + pageSize) : undefined,
  };
}
