import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components';
import { Badge, Row, space, Text, useCell } from '@/design-system';
import { PASTE_KEYS, SHORTCUTS } from '../../input/shortcuts';

const spaced = (keys: string) => keys.replace(/\+(?=.)/g, ' + ');

export function ShortcutsDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('editor');
  const cell = useCell(280);
  const rows = [
    ...SHORTCUTS.map(({ label, keys: [keys] }) => ({ label: t(label), keys: spaced(keys) })),
    { label: t('selection.paste'), keys: spaced(PASTE_KEYS) },
    { label: t('selection.nudge'), keys: t('shortcuts.nudgeKeys') },
    { label: t('shortcuts.pan'), keys: t('shortcuts.panKeys') },
    { label: t('zoom.title'), keys: t('shortcuts.zoomKeys') },
    { label: t('shortcuts.constrain'), keys: t('shortcuts.constrainKeys') },
  ];
  return (
    <Dialog title={t('shortcuts.title')} width="column" onClose={onClose}>
      <View role="list" style={styles.list}>
        {rows.map(({ label, keys }) => (
          <Row key={label} role="listitem" justify="space-between" style={cell}>
            <Text variant="caption">{label}</Text>
            <Badge label={keys} />
          </Row>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('shortcuts.hint')}
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, columnGap: space.huge },
});
