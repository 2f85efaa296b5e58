import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '@/components';
import { Counted, Heading, IconButton, space, useWideWindow } from '@/design-system';
import { useParts } from '../../hooks/useEditor';
import { gather } from '../../model/parts';
import { Slot } from '../Extensions';
import { BoardMenu } from './BoardMenu';
import { Pill } from './Pill';
import { SyncState } from './SyncState';

function Actions() {
  const { t } = useTranslation('editor');
  const wide = useWideWindow();
  const actions = gather(useParts(), ({ menu }) => menu);
  const inBar = actions.filter(({ prominent }) => wide && prominent);
  return (
    <Pill role="toolbar" aria-label={t('board')} style={styles.actions}>
      {inBar.map(({ label, icon, count, onPress }) => (
        <Counted key={label} count={count}>
          <IconButton label={label} icon={icon} onPress={() => onPress()} />
        </Counted>
      ))}
      <Slot name="topBar" />
      <BoardMenu actions={actions.filter((action) => !inBar.includes(action))} />
    </Pill>
  );
}

export function TopBar({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Pill style={styles.about}>
        <IconButton icon={ArrowLeft} label={t('back')} onPress={useGoBack()} />
        <View style={styles.titles}>
          <Heading level={1} variant="strong" numberOfLines={1}>
            {title}
          </Heading>
          <SyncState />
        </View>
      </Pill>
      <Actions />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  about: { flexShrink: 1, maxWidth: 420, overflow: 'hidden' },
  titles: { flexShrink: 1, minWidth: 84, paddingRight: space.lg },
  actions: { gap: space.xs },
});
