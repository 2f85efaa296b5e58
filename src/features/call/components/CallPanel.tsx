import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconButton, Row, size, space, Stack } from '@/design-system';
import type { Call } from '../hooks/useCall';
import { useChat, type Chat } from '../hooks/useChat';
import { usePanelShape } from '../hooks/usePanelShape';
import type { CallProps } from './callProps';
import { CallStatus } from './CallStatus';
import { ChatButton } from './ChatButton';
import { ChatPanel } from './ChatPanel';
import { DevicesButton } from './DevicesButton';
import { DeviceToggle } from './DeviceToggle';
import { DragHandle } from './Movable';
import { Tiles } from './Tiles';
import { UnreadMessage } from './UnreadMessage';

interface CallPanelProps extends CallProps {
  call: Call;
  collapsed: boolean;
  onToggle: () => void;
}

type ShapeProps = CallPanelProps & { chat: Chat };

function Essentials({ session, chat }: ShapeProps) {
  return (
    <>
      <DeviceToggle session={session} kind="microphone" />
      <DeviceToggle session={session} kind="camera" />
      <ChatButton chat={chat} />
    </>
  );
}

function Collapsed(props: ShapeProps) {
  const { t } = useTranslation('call');
  return (
    <Card floating gap="none" style={styles.pill}>
      <DragHandle>
        <CallStatus brief call={props.call} />
      </DragHandle>
      <Row gap="xs">
        <Essentials {...props} />
      </Row>
      <IconButton icon={ChevronDown} label={t('expand')} onPress={props.onToggle} />
    </Card>
  );
}

function Expanded(props: ShapeProps) {
  const { board, session, call, onToggle } = props;
  const { t } = useTranslation('call');
  const { width } = usePanelShape();
  const leave = () => call.send({ type: 'leave' });
  return (
    <Card floating gap="none" style={[styles.panel, { width }]}>
      <DragHandle>
        <Row gap="none" justify="space-between">
          <CallStatus call={call} />
          <IconButton icon={ChevronUp} label={t('collapse')} onPress={onToggle} />
        </Row>
        <Tiles board={board} session={session} />
      </DragHandle>
      <Row gap="none" justify="space-between" style={styles.controls}>
        <Essentials {...props} />
        <DevicesButton session={session} />
        <IconButton icon={PhoneOff} variant="danger" label={t('leave')} onPress={leave} />
      </Row>
    </Card>
  );
}

/** The call once joined: its tiles and controls or, collapsed, a pill. */
export function CallPanel(props: CallPanelProps) {
  const { board, collapsed } = props;
  const { t } = useTranslation('call');
  const chat = useChat(board);
  const Shape = collapsed ? Collapsed : Expanded;
  // With no height to spare, an unread message under the tiles would squeeze them.
  const isFullHeight = usePanelShape().sideways && !collapsed;
  return (
    <Row role="region" aria-label={t('title')} align="stretch" style={styles.frame}>
      {chat.isOpen && <ChatPanel board={board} chat={chat} />}
      <Stack
        gap="sm"
        align={isFullHeight ? 'stretch' : 'flex-end'}
        style={[styles.frame, isFullHeight && styles.beside]}
      >
        <Shape {...props} chat={chat} />
        <UnreadMessage board={board} chat={chat} style={isFullHeight && styles.besideTiles} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, pointerEvents: 'box-none' },
  beside: { flexDirection: 'row-reverse' },
  besideTiles: { alignSelf: 'flex-end', marginBottom: size.target },
  panel: { flexShrink: 1, maxWidth: '100%' },
  pill: { flexDirection: 'row', maxWidth: '100%' },
  controls: { padding: space.xs },
});
