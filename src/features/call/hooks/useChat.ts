import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from 'zustand';
import { chatPath, chatText, type ChatMessage } from '@/domain/call/chat';
import { latestChatOf } from '@/services/api/call.api';
import { useLiveList } from '@/services/api/hooks';
import { useServices } from '@/services/context';
import { SERVER_TIME } from '@/services/firebase/database';
import type { OpenBoard } from '@/services/sync';
import { showError } from '@/state/toast';

export type Chat = ReturnType<typeof useChat>;

/** Latest first. A filter on the server's time leaves out what is still `sending`, so it is added. */
function useMessages({ members, authorId, place }: OpenBoard, sending: ChatMessage[]) {
  const me = useStore(members, (all) => all?.find(({ uid }) => uid === authorId));
  const { data, error, refetch } = useLiveList(me ? latestChatOf(place.id, me.joinedAt) : null);
  const unsent = sending.filter(({ id }) => !data?.some((sent) => sent.id === id));
  return { data: data && [...unsent, ...data], error, refetch };
}

/** The call's text chat. It goes through Firestore, so it works when no media can. */
export function useChat(board: OpenBoard) {
  const { database } = useServices();
  const [sending, setSending] = useState<ChatMessage[]>([]);
  const messages = useMessages(board, sending);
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
    const [id, message] = [randomUUID(), { uid: board.authorId, text }];
    const pending = { ...message, id, sentAt: new Date(), hasPendingWrites: true };
    setSending((earlier) => [pending, ...earlier]);
    database
      .set(`${chatPath(board.place.id)}/${id}`, { ...message, sentAt: SERVER_TIME })
      .finally(() => setSending((all) => all.filter((each) => each !== pending)))
      .catch((error: unknown) => {
        setDraft((typedSince) => `${text} ${typedSince}`.trim());
        showError(error);
      });
  }

  return { messages, unread, isOpen, toggle, draft, setDraft, send };
}
