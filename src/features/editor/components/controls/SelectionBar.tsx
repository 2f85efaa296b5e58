import BringToFront from 'lucide-react-native/icons/bring-to-front';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { MenuItem } from '@/components';
import { IconButton, shadow, space } from '@/design-system';
import { centreOf, isPicture, overlaps, toScreen, widthOf, type Box } from '@/domain/board';
import { clamp } from '@/domain/numbers';
import { showToast } from '@/state/toast';
import { useCamera, useEditor, useEditorState, useParts } from '../../hooks/useEditor';
import { copySelection } from '../../model/clipboard';
import * as commands from '../../model/commands';
import { gather, present } from '../../model/parts';
import { Pill } from './Pill';

/** Clear of the frame's handles. */
const GAP = space.xl + space.xs;

function useSelectionActions(): MenuItem[] {
  const { t } = useTranslation('editor');
  const editor = useEditor();
  const selected = useEditorState((state) => state.selected);
  const free = selected.filter(editor.isFree);
  const unlocked = free.length > 0;
  const copy = () => {
    copySelection(editor);
    showToast(t('selection.copied'));
  };
  return present<MenuItem>([
    ...gather(useParts(), ({ selectionActions }) => selectionActions?.(selected)),
    !free.every(isPicture) && {
      label: t('colour'),
      icon: Palette,
      onPress: () => editor.showOptions(true),
    },
    {
      label: t('selection.duplicate'),
      icon: CopyPlus,
      onPress: () => commands.duplicateSelection(editor),
    },
    { label: t('selection.copy'), icon: Copy, onPress: copy },
    unlocked && {
      label: t('selection.front'),
      icon: BringToFront,
      onPress: () => commands.bringToFront(editor),
    },
    {
      label: t(unlocked ? 'selection.lock' : 'selection.unlock'),
      icon: unlocked ? Lock : LockOpen,
      onPress: () => commands.toggleLock(editor),
    },
    unlocked && {
      label: t('selection.delete'),
      icon: Trash,
      destructive: true,
      onPress: () => commands.deleteSelection(editor),
    },
  ]);
}

function Buttons() {
  return useSelectionActions().map(({ label, icon, destructive, onPress }) => (
    <IconButton
      key={label}
      label={label}
      icon={icon}
      variant={destructive ? 'quietDanger' : 'plain'}
      onPress={() => onPress()}
    />
  ));
}

/** Above the selection if there is room, else below, and always clear of the toolbars. */
function Beside({ box, children }: { box: Box; children: ReactNode }) {
  const { t } = useTranslation('editor');
  const { view } = useEditor();
  const area = useStore(view.clear);
  const camera = useCamera();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // Delete must not be on offer for something that cannot be seen.
  if (!area || !overlaps(box, view.visibleFrom(camera))) return null;
  const { x } = centreOf(box);
  const above = toScreen(camera, { x, y: box.minY });
  const fitsAbove = above.y - GAP - height >= area.minY;
  const top = fitsAbove ? above.y - GAP - height : toScreen(camera, { x, y: box.maxY }).y + GAP;
  const placed = {
    left: clamp(above.x - width / 2, area.minX, area.maxX - width),
    top: clamp(top, area.minY, area.maxY - height),
  };
  return (
    <Pill
      role="toolbar"
      aria-label={t('selection.label')}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        styles.bar,
        width === 0 && styles.unmeasured,
        { maxWidth: widthOf(area) },
        {
          transform: [
            { translateX: Math.round(placed.left) },
            { translateY: Math.round(placed.top) },
          ],
        },
      ]}
    >
      {children}
    </Pill>
  );
}

export function SelectionBar() {
  const box = useEditorState(({ selectedBox }) => selectedBox);
  const isDragging = useStore(useEditor().stage.store, ({ transform, loop, wet }) =>
    Boolean(transform ?? loop ?? wet[0]),
  );
  // The colours can open where the bar is, and a tap meant for one must not land on Delete.
  const isChoosingColour = useEditorState(({ optionsOpen }) => optionsOpen);
  if (!box || isDragging || isChoosingColour) return null;
  return (
    <Beside box={box}>
      <Buttons />
    </Beside>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, top: 0, flexWrap: 'wrap', boxShadow: shadow.floating },
  unmeasured: { opacity: 0, pointerEvents: 'none' },
});
