import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Dialog } from '@/components';
import { Card, Heading, IconButton, Row, space, TextField } from '@/design-system';
import { LONGEST_MESSAGE } from '@/domain/call/chat';
import type { OpenBoard } from '@/services/sync';
import type { Chat } from '../hooks/useChat';
import { usePanelShape } from '../hooks/usePanelShape';
import { ChatMessages } from './ChatMessages';

/** Beside the tiles where there is room, so that the board stays usable; otherwise a dialog. */
export function ChatPanel({ board, chat }: { board: OpenBoard; chat: Chat }) {
  const { t } = useTranslation(['call', 'common']);
  const { compact } = usePanelShape();
  const messages = <ChatMessages board={board} messages={chat.messages} />;
  const composer = (
    <TextField
      hideLabel
      autoFocus
      label={t('chat.message')}
      placeholder={t('chat.message')}
      value={chat.draft}
      maxLength={LONGEST_MESSAGE}
      enterKeyHint="send"
      // The browser's TextInput knows only this older name for `submitBehavior`.
      blurOnSubmit={false}
      onChangeText={chat.setDraft}
      onSubmitEditing={chat.send}
      action={{
        icon: SendHorizontal,
        label: t('chat.send'),
        disabled: chat.draft.trim() === '',
        onPress: chat.send,
      }}
    />
  );

  // A browser scrolls a field clear of a tablet's keyboard; in the app only a dialog makes way.
  return compact || Platform.OS !== 'web' ? (
    <Dialog scrollsItself title={t('chat.title')} onClose={chat.toggle} footer={composer}>
      {messages}
    </Dialog>
  ) : (
    <Card floating gap="xs" style={styles.card}>
      <Row justify="space-between" style={styles.title}>
        <Heading>{t('chat.title')}</Heading>
        <IconButton icon={X} label={t('common:close')} onPress={chat.toggle} />
      </Row>
      {messages}
      {composer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-start',
    width: 300,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
  title: { marginLeft: space.xs, marginRight: -space.sm },
});
