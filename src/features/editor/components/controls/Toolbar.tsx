import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Anchor } from '@/components';
import { IconButton } from '@/design-system';
import { useEditor, useEditorState, useParts } from '../../hooks/useEditor';
import { useRoomyToolbar } from '../../hooks/useRoomyToolbar';
import { gather } from '../../model/parts';
import { drawsInColor, usePreferences } from '../../model/preferences';
import { TOOLS } from '../../tools';
import { TOOL_NAMES, type ToolName } from '../../tools/names';
import { Pill, PillDivider } from './Pill';
import { Swatches } from './Swatches';
import { ToolButton } from './ToolButton';

/** Pressing the tool in hand opens its options. Shapes open theirs at once, to choose which. */
function OwnTool({ name, showsInk }: { name: ToolName; showsInk: boolean }) {
  const { t } = useTranslation('editor');
  const editor = useEditor();
  const active = useEditorState(({ tool, guestTool }) => tool === name && !guestTool);
  const ink = usePreferences((chosen) => (drawsInColor(name) ? chosen[name].color : undefined));
  const press = () => {
    const opens = active ? !editor.state.getState().optionsOpen : name === 'shape';
    if (!active) editor.pickTool(name);
    editor.showOptions(opens && name !== 'hand');
  };
  return (
    <ToolButton
      label={t(`tools.${name}`)}
      icon={TOOLS[name].icon}
      active={active}
      ink={showsInk && active ? ink : undefined}
      onPress={press}
    />
  );
}

export function GuestTools() {
  const editor = useEditor();
  const inHand = useEditorState(({ guestTool }) => guestTool);
  return gather(useParts(), ({ tools }) => tools).map(({ name, label, icon }) => (
    <ToolButton
      key={name}
      label={label}
      icon={icon}
      active={inHand === name}
      onPress={() => editor.pickTool(editor.state.getState().tool, inHand === name ? null : name)}
    />
  ));
}

function OptionsButton() {
  const { t } = useTranslation('editor');
  const editor = useEditor();
  const open = useEditorState(({ optionsOpen }) => optionsOpen);
  const hasNone = useEditorState(({ tool, guestTool }) => tool === 'hand' || guestTool !== null);
  return (
    <IconButton
      icon={SlidersHorizontal}
      label={t('options')}
      aria-expanded={open}
      disabled={hasNone}
      onPress={() => editor.showOptions(!open)}
    />
  );
}

/** Seven buttons fit a small phone. A wide window adds the hand, and colours a single tap away. */
export function Toolbar({
  insertButton,
  onInsert,
}: {
  insertButton: Anchor;
  onInsert: () => void;
}) {
  const { t } = useTranslation('editor');
  const wide = useRoomyToolbar();
  return (
    <Pill role="toolbar" aria-label={t('toolbar')} style={styles.toolbar}>
      {TOOL_NAMES.filter((name) => wide || name !== 'hand').map((name) => (
        <OwnTool key={name} name={name} showsInk={!wide} />
      ))}
      {wide && <GuestTools />}
      <View ref={insertButton}>
        <IconButton icon={Plus} label={t('insert')} onPress={onInsert} />
      </View>
      {wide && (
        <>
          <PillDivider />
          <Swatches count={4} />
          <OptionsButton />
        </>
      )}
    </Pill>
  );
}

const styles = StyleSheet.create({ toolbar: { alignSelf: 'center', maxWidth: '100%' } });
