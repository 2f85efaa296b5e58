import { StyleSheet } from 'react-native';
import { Card, radius, size, space, Text, Touchable } from '@/design-system';
import type { OpenBoard } from '@/services/sync';
import type { Chat } from '../hooks/useChat';
import { useNames } from '../hooks/useMembers';

/** The newest unread message, under the call until the chat is opened. */
export function UnreadMessage({ board, chat }: { board: OpenBoard; chat: Chat }) {
  const nameOf = useNames(board);
  const [newest] = chat.unread;
  if (!newest) return null;
  return (
    <Touchable aria-live="polite" onPress={chat.toggle}>
      <Card floating gap="none" style={styles.bubble}>
        <Text variant="tiny" color="primary" numberOfLines={1}>
          {nameOf(newest.uid)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {newest.text}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: 272,
    minHeight: size.target,
    borderRadius: radius.field,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
