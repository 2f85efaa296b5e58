import Eye from 'lucide-react-native/icons/eye';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, IconButton, Row, size, space, Text, useSideways } from '@/design-system';
import { useCanEdit, useEditor, useEditorState } from '../../hooks/useEditor';
import { useRoomyToolbar } from '../../hooks/useRoomyToolbar';
import { Slot } from '../Extensions';
import { InsertMenu } from './InsertMenu';
import { Pill } from './Pill';
import { GuestTools, Toolbar } from './Toolbar';
import { ZoomControls } from './ZoomControls';

/** From this width, undo and zoom fit on either side of the tools rather than above them. */
const ONE_ROW_WIDTH = { roomy: 900, compact: 640 };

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

function Tools() {
  const { width } = useWindowDimensions();
  const canEdit = useCanEdit();
  const fitsOneRow = width >= ONE_ROW_WIDTH[useRoomyToolbar() ? 'roomy' : 'compact'];
  // A small phone on its side gives up the zoom's percentage rather than a row of its height.
  const isSqueezed = useSideways() && !fitsOneRow;
  const inOneRow = fitsOneRow || isSqueezed;
  const side = !isSqueezed && styles.side;
  // Held here, since turning the device moves the toolbar to another row and so mounts it anew.
  const [inserting, setInserting] = useState(false);
  if (inserting && !canEdit) setInserting(false);
  const insertButton = useRef<View>(null);
  const toolbar = canEdit && (
    <Toolbar insertButton={insertButton} onInsert={() => setInserting(true)} />
  );
  return (
    <>
      <View style={[styles.row, styles.spread]}>
        <View style={side}>{canEdit ? <UndoControls /> : <ViewOnly />}</View>
        {inOneRow && toolbar}
        <View style={[side, styles.end]}>
          <ZoomControls brief={isSqueezed} />
        </View>
      </View>
      {!inOneRow && toolbar}
      {inserting && <InsertMenu anchor={insertButton} onClose={() => setInserting(false)} />}
    </>
  );
}

/** A phone has no room left for the zoom, and has the pinch. */
function Dock() {
  return (
    <>
      {useRoomyToolbar() && (
        <View style={[styles.row, styles.end, styles.overClearArea]}>
          <ZoomControls />
        </View>
      )}
      <Slot name="dock" />
    </>
  );
}

export const BottomBar = memo(function BottomBar() {
  const hasDock = useStore(useEditor().parts, (parts) =>
    Object.values(parts).some(({ dock }) => dock),
  );
  return hasDock ? <Dock /> : <Tools />;
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, pointerEvents: 'box-none' },
  side: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  overClearArea: { marginTop: -size.target - 2 * space.sm },
  spread: { justifyContent: 'space-between' },
  end: { justifyContent: 'flex-end' },
  notice: { paddingHorizontal: space.md },
});
