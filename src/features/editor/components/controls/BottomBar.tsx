import Eye from 'lucide-react-native/icons/eye';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, IconButton, Row, size, space, Text } from '@/design-system';
import { useCanEdit, useEditor, useEditorState } from '../../hooks/useEditor';
import { useRoomyToolbar } from '../../hooks/useRoomyToolbar';
import { InsertMenu } from './InsertMenu';
import { Pill } from './Pill';
import { GuestTools, Toolbar } from './Toolbar';
import { ZoomControls } from './ZoomControls';

/** From this width, undo and zoom fit on either side of the tools rather than above them. */
const ONE_ROW_WIDTH = { roomy: 900, compact: 640 };
const ZOOM_STEPS_WIDTH = 1080;

function UndoControls() {
  const { t } = useTranslation('editor');
  const { undo, redo } = useEditor();
  const canUndo = useEditorState((state) => state.canUndo);
  const canRedo = useEditorState((state) => state.canRedo);
  return (
    <Pill>
      <IconButton icon={Undo} label={t('undo')} disabled={!canUndo} onPress={undo} />
      <IconButton icon={Redo} label={t('redo')} disabled={!canRedo} onPress={redo} />
      {!useRoomyToolbar() && <GuestTools />}
    </Pill>
  );
}

function ViewOnly() {
  const { t } = useTranslation('editor');
  if (useEditorState(({ shownScene }) => shownScene)) return null;
  return (
    <Pill>
      <Row role="status" style={styles.notice}>
        <Icon glyph={Eye} color="muted" size={size.smallIcon} />
        <Text variant="label" color="muted">
          {t('viewOnly')}
        </Text>
      </Row>
      <GuestTools />
    </Pill>
  );
}

export const BottomBar = memo(function BottomBar() {
  const { width } = useWindowDimensions();
  const canEdit = useCanEdit();
  const inOneRow = width >= ONE_ROW_WIDTH[useRoomyToolbar() ? 'roomy' : 'compact'];
  // Held here, since turning the device moves the toolbar to another row and so mounts it anew.
  const [inserting, setInserting] = useState(false);
  if (inserting && !canEdit) setInserting(false);
  const toolbar = canEdit && <Toolbar onInsert={() => setInserting(true)} />;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.side}>{canEdit ? <UndoControls /> : <ViewOnly />}</View>
        {inOneRow && toolbar}
        <View style={[styles.side, styles.end]}>
          <ZoomControls withSteps={width >= ZOOM_STEPS_WIDTH} />
        </View>
      </View>
      {!inOneRow && toolbar}
      {inserting && <InsertMenu onClose={() => setInserting(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, pointerEvents: 'box-none' },
  side: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  end: { justifyContent: 'flex-end' },
  notice: { paddingHorizontal: space.md },
});
