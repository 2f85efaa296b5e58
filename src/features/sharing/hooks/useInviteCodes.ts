import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { allOf } from '@/components';
import { useNow } from '@/components/useNow';
import { createInviteCode } from '@/domain/sharing/contracts';
import type { CodeLife } from '@/domain/sharing/inviteCode';
import { boardById } from '@/services/api/boards.api';
import { useLiveDocument, useLiveList } from '@/services/api/hooks';
import { activeCodesOf } from '@/services/api/sharing.api';
import { useServices } from '@/services/context';

/** A board's working codes, newest first. If it has none, one is made without being asked for. */
export function useInviteCodes(boardId: string, lessonId: string | undefined) {
  const { server } = useServices();
  const now = useNow();
  const query = allOf({
    board: useLiveDocument(boardById(boardId)),
    active: useLiveList(activeCodesOf(boardId)),
  });
  const codes = (query.data?.active ?? [])
    .filter((code) => code.lessonId || code.expiresAt > now)
    .sort((one, other) => other.createdAt.getTime() - one.createdAt.getTime());

  const [inviteId, setInviteId] = useState(() => randomUUID());
  const {
    mutate: create,
    isPending,
    error,
  } = useMutation({
    mutationFn: (lasts: CodeLife) =>
      server.call(createInviteCode, { inviteId, boardId, lessonId, lasts }),
    onSuccess: () => setInviteId(randomUUID()),
  });

  // A notebook's teacher first chooses how long its code lasts.
  const needsOne = query.data && codes.length === 0 && !query.data.board.notebookOf;
  const hasLooked = useRef(false);
  useEffect(() => {
    if (needsOne == null || hasLooked.current) return;
    hasLooked.current = true;
    if (needsOne) create('day');
  }, [needsOne, create]);

  return { query, codes, create, isCreating: isPending, failure: error };
}
