import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chatPath, chatText } from '@/domain/call/chat';
import { latestChatOf } from '@/services/api/call.api';
import { useLiveList } from '@/services/api/hooks';
import { useServices } from '@/services/context';
import { SERVER_TIME } from '@/services/firebase/database';
import type { OpenBoard } from '@/services/sync';
import { showError, showToast } from '@/state/toast';
import { useNames } from './useMembers';

const LONGEST_IN_TOAST = 120;

export type Chat = ReturnType<typeof useChat>;

const shortened = (text: string) => {
  const line = text.replace(/\s+/g, ' ');
  return line.length > LONGEST_IN_TOAST ? `${line.slice(0, LONGEST_IN_TOAST)}…` : line;
};

/** The call's text chat. It goes through Firestore, so it works when no media can. */
export function useChat(board: OpenBoard) {
  const { t } = useTranslation('call');
  const { database } = useServices();
  const nameOf = useNames(board);
  const messages = useLiveList(latestChatOf(board.place.id));
  const [draft, setDraft] = useState('');
  const [isOpen, setOpen] = useState(false);
  const [readUntil, setReadUntil] = useState(board.now);

  const received = messages.data?.filter(({ uid }) => uid !== board.authorId) ?? [];
  const unread = isOpen ? [] : received.filter(({ sentAt }) => sentAt.getTime() > readUntil);
  const [newest] = unread;

  const announce = useEffectEvent(() => {
    if (newest)
      showToast(t('chat.arrived', { name: nameOf(newest.uid), text: shortened(newest.text) }));
  });
  useEffect(() => announce(), [newest?.id]);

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

  return { messages, unread: unread.length, isOpen, toggle, draft, setDraft, send };
}
