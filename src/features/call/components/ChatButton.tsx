import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, radius, space, Text, themedStyles } from '@/design-system';
import type { Chat } from '../hooks/useChat';

export function ChatButton({ chat }: { chat: Chat }) {
  const { isOpen, toggle } = chat;
  const unread = chat.unread.length;
  const { t } = useTranslation('call');
  const styles = useStyles();
  return (
    <View>
      <IconButton
        icon={MessageCircle}
        label={unread > 0 ? t('chat.unread', { count: unread }) : t('chat.title')}
        variant={isOpen ? 'secondary' : 'plain'}
        aria-expanded={isOpen}
        onPress={toggle}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="tiny" color="onAccent" align="center">
            {unread}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  count: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    minWidth: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
