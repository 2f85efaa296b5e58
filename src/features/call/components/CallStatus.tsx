import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, size, space, Text } from '@/design-system';
import type { Call } from '../hooks/useCall';
import { Clock } from './Clock';

/** The elapsed time and the state of the connection. `brief` has room for only one of them. */
export function CallStatus({ call: { health, joinedAt }, brief }: { call: Call; brief?: boolean }) {
  const { t } = useTranslation('call');
  const troubled = health === 'reconnecting' || health === 'noRoute';
  return (
    <Row gap="xs" style={styles.status}>
      {!(brief && troubled) && (
        <>
          <Icon glyph={GripVertical} color="muted" size={size.smallIcon} />
          <Clock read={() => Date.now() - joinedAt} />
        </>
      )}
      <Text
        role="status"
        aria-live="polite"
        variant={troubled ? 'label' : 'caption'}
        color={troubled ? 'danger' : 'muted'}
        numberOfLines={1}
        style={styles.health}
      >
        {health && (troubled || !brief) ? t(`health.${health}`) : ''}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, minHeight: size.target, paddingLeft: space.sm },
  health: { flexShrink: 1, marginHorizontal: space.xs },
});
