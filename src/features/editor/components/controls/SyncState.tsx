import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Refresh from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Row, space, Text } from '@/design-system';
import { useEditor } from '../../hooks/useEditor';

const LOOKS = {
  saved: { icon: Check, color: 'muted' },
  syncing: { icon: Refresh, color: 'muted' },
  offline: { icon: CloudOff, color: 'text' },
  unsaved: { icon: CircleAlert, color: 'danger' },
} as const;

export function SyncState() {
  const { t } = useTranslation('editor');
  const state = useStore(useEditor().board.status, ({ sync, storageFull, refused }) =>
    sync !== 'saved' && (storageFull || refused) ? 'unsaved' : sync,
  );
  const { icon, color } = LOOKS[state];
  return (
    <Row gap="xs" testID="sync-state" style={styles.intoPadding}>
      <Icon glyph={icon} color={color} size={13} />
      <Text variant="tiny" color={color} numberOfLines={1}>
        {t(`sync.${state}`)}
      </Text>
    </Row>
  );
}

// Beside End on a small phone, large text needs the padding of the title's pill too.
const styles = StyleSheet.create({ intoPadding: { marginRight: -space.sm } });
