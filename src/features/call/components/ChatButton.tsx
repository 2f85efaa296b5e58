import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Counted, IconButton } from '@/design-system';
import type { Chat } from '../hooks/useChat';

export function ChatButton({ chat }: { chat: Chat }) {
  const { isOpen, toggle } = chat;
  const unread = chat.unread.length;
  const { t } = useTranslation('call');
  return (
    <Counted count={unread}>
      <IconButton
        icon={MessageCircle}
        label={unread > 0 ? t('chat.unread', { count: unread }) : t('chat.title')}
        variant={isOpen ? 'secondary' : 'plain'}
        aria-expanded={isOpen}
        onPress={toggle}
      />
    </Counted>
  );
}
