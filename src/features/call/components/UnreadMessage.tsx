import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card, radius, size, space, Text, Touchable } from '@/design-system';
import type { OpenBoard } from '@/services/sync';
import type { Chat } from '../hooks/useChat';
import { useNames } from '../hooks/useMembers';

interface UnreadMessageProps {
  board: OpenBoard;
  chat: Chat;
  style: StyleProp<ViewStyle>;
}

/** The newest unread message, next to the call until the chat is opened. */
export function UnreadMessage({ board, chat, style }: UnreadMessageProps) {
  const nameOf = useNames(board);
  const [newest] = chat.unread;
  if (!newest) return null;
  return (
    <Touchable aria-live="polite" onPress={chat.toggle} style={style}>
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
