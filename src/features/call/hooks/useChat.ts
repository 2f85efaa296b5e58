import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { chatPath, chatText } from '@/domain/call/chat';
import { latestChatOf } from '@/services/api/call.api';
import { useLiveList } from '@/services/api/hooks';
import { useServices } from '@/services/context';
import { SERVER_TIME } from '@/services/firebase/database';
import type { OpenBoard } from '@/services/sync';
import { showError } from '@/state/toast';

export type Chat = ReturnType<typeof useChat>;

/** The call's text chat. It goes through Firestore, so it works when no media can. */
export function useChat(board: OpenBoard) {
  const { database } = useServices();
  const messages = useLiveList(latestChatOf(board.place.id));
  const [draft, setDraft] = useState('');
  const [isOpen, setOpen] = useState(false);
  const [readUntil, setReadUntil] = useState(() => board.now());

  const received = messages.data?.filter(({ uid }) => uid !== board.authorId) ?? [];
  const unread = isOpen ? [] : received.filter(({ sentAt }) => sentAt.getTime() > readUntil);

  function toggle() {
    setReadUntil(received[0]?.sentAt.getTime() ?? readUntil);
    setOpen(!isOpen);
  }

  function send() {
    const { data: text } = chatText.safeParse(draft);
    if (!text) return;
    setDraft('');
    const message = { uid: board.authorId, text, sentAt: SERVER_TIME };
    database.set(`${chatPath(board.place.id)}/${randomUUID()}`, message).catch((error: unknown) => {
      setDraft((typedSince) => `${text} ${typedSince}`.trim());
      showError(error);
    });
  }

  return { messages, unread, isOpen, toggle, draft, setDraft, send };
}
