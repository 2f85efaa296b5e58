import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Loaded } from '@/components';
import { radius, space, Text, themedStyles, useScaledWidth } from '@/design-system';
import type { ChatMessage } from '@/domain/call/chat';
import type { OpenBoard } from '@/services/sync';
import { useDateFormats } from '@/state/session';
import type { Chat } from '../hooks/useChat';
import { useNames } from '../hooks/useMembers';

function Bubble({ board, message }: { board: OpenBoard; message: ChatMessage }) {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const { time } = useDateFormats();
  const name = useNames(board)(message.uid);
  const own = message.uid === board.authorId;
  const when = message.hasPendingWrites ? t('chat.sending') : time(message.sentAt);
  return (
    <View style={[styles.bubble, own && styles.own]}>
      <Text variant="tiny" color="muted" numberOfLines={1}>
        {when} · {own ? t('you') : name}
      </Text>
      <Text selectable>{message.text}</Text>
    </View>
  );
}

export function ChatMessages({
  board,
  messages,
}: {
  board: OpenBoard;
  messages: Chat['messages'];
}) {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const list = useRef<ScrollView>(null);
  const showLatest = () => list.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={list}
      nestedScrollEnabled
      role="log"
      tabIndex={0}
      aria-label={t('chat.title')}
      style={[styles.list, { height: useScaledWidth(240) }]}
      contentContainerStyle={styles.content}
      onLayout={showLatest}
      onContentSizeChange={showLatest}
    >
      <Loaded query={messages}>
        {(latestFirst) =>
          latestFirst.length === 0 ? (
            <Text variant="caption" color="muted" align="center" style={styles.empty}>
              {t('chat.empty')}
            </Text>
          ) : (
            latestFirst
              .map((message) => <Bubble key={message.id} board={board} message={message} />)
              .reverse()
          )
        }
      </Loaded>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm, paddingBottom: space.xs },
  empty: { marginVertical: 'auto', paddingHorizontal: space.lg },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.sunken,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.primaryTint },
}));
