import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, IconButton, Row, size, space, Text } from '@/design-system';
import type { Call } from '../hooks/useCall';
import { useChat } from '../hooks/useChat';
import type { CallProps } from './callProps';
import { ChatButton } from './ChatButton';
import { ChatPanel } from './ChatPanel';
import { Clock } from './Clock';
import { DevicesButton } from './DevicesButton';
import { DeviceToggle } from './DeviceToggle';
import { DragHandle } from './Movable';
import { Tiles } from './Tiles';
import { usePanelShape } from './usePanelShape';

interface CallPanelProps extends CallProps {
  call: Call;
  collapsed: boolean;
  onToggle: () => void;
}

function Status({ call: { health, joinedAt }, collapsed }: CallPanelProps) {
  const { t } = useTranslation('call');
  const troubled = health === 'reconnecting' || health === 'noRoute';
  return (
    <Row gap="xs" style={styles.status}>
      <Icon glyph={GripVertical} color="muted" size={size.smallIcon} />
      {!(collapsed && troubled) && <Clock read={() => Date.now() - joinedAt} />}
      <Text
        role="status"
        aria-live="polite"
        variant={troubled ? 'label' : 'caption'}
        color={troubled ? 'danger' : 'muted'}
        numberOfLines={1}
        style={styles.health}
      >
        {health && (troubled || !collapsed) ? t(`health.${health}`) : ''}
      </Text>
    </Row>
  );
}

/** The call once joined: its tiles and controls, or collapsed, a pill. */
export function CallPanel(props: CallPanelProps) {
  const { board, session, call, collapsed, onToggle } = props;
  const { t } = useTranslation('call');
  const { compact, width } = usePanelShape();
  const chat = useChat(board);
  const microphone = <DeviceToggle session={session} kind="microphone" />;

  const pill = (
    <Card floating gap="none" style={styles.pill}>
      <DragHandle style={styles.shrinking}>
        <Status {...props} />
      </DragHandle>
      {microphone}
      <DeviceToggle session={session} kind="camera" />
      <ChatButton chat={chat} />
      <IconButton icon={ChevronDown} label={t('expand')} onPress={onToggle} />
    </Card>
  );

  const panel = (
    <Card floating gap="none" style={[styles.shrinking, { width }]}>
      <DragHandle>
        <Row gap="none" justify="space-between">
          <Status {...props} />
          <IconButton icon={ChevronUp} label={t('collapse')} onPress={onToggle} />
        </Row>
        <Tiles board={board} session={session} compact={compact} />
      </DragHandle>
      <Row gap="none" justify="space-between" style={styles.controls}>
        {microphone}
        <DeviceToggle session={session} kind="camera" />
        <ChatButton chat={chat} />
        <DevicesButton session={session} />
        <IconButton
          icon={PhoneOff}
          variant="danger"
          label={t('leave')}
          onPress={() => call.send({ type: 'leave' })}
        />
      </Row>
    </Card>
  );

  return (
    <Row role="region" aria-label={t('title')} align="flex-start" style={styles.frame}>
      {chat.isOpen && <ChatPanel board={board} chat={chat} />}
      {collapsed ? pill : panel}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'box-none' },
  shrinking: { flexShrink: 1 },
  pill: { flexDirection: 'row', flexShrink: 1 },
  status: { flexShrink: 1, minHeight: size.target, paddingLeft: space.sm },
  health: { flexShrink: 1, marginLeft: space.xs },
  controls: { padding: space.xs },
});
