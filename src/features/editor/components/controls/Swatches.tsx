import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { fixedColors, radius } from '@/design-system';
import { HIGHLIGHTS, INKS, type BoardElement, type InkName } from '@/domain/board';
import { useEditor, useEditorState } from '../../hooks/useEditor';
import { recolourSelection } from '../../model/commands';
import { drawsInColor, restyle, usePreferences } from '../../model/preferences';
import { Option, OptionRow } from './Option';

const isHighlight = (element: BoardElement) =>
  element.kind === 'stroke' && element.data.tool === 'highlighter';

/** A colour goes to the selection if there is one, else to the tool in hand, else to the pen. */
function useColoring() {
  const editor = useEditor();
  const selected = useEditorState((state) => state.selected);
  const inHand = useEditorState(({ tool, guestTool }) => guestTool ?? tool);
  const tool = drawsInColor(inHand) ? inHand : 'pen';
  const toolColor = usePreferences((preferences) => preferences[tool].color);
  const [first] = selected;
  if (first) {
    return {
      palette: selected.every(isHighlight) ? HIGHLIGHTS : INKS,
      current: selected.every(({ color }) => color === first.color) ? first.color : null,
      choose(color: string) {
        recolourSelection(editor, color);
        editor.showOptions(false);
      },
    };
  }
  return {
    palette: tool === 'highlighter' ? HIGHLIGHTS : INKS,
    current: tool === inHand ? toolColor : null,
    choose(color: string) {
      restyle(tool, { color });
      if (tool !== inHand) editor.pickTool(tool);
    },
  };
}

export function Swatches({ count, style }: { count?: number; style?: ViewStyle }) {
  const { t } = useTranslation('editor');
  const { palette, current, choose } = useColoring();
  return (
    <OptionRow label={t('colour')} style={style}>
      {Object.entries(palette)
        .slice(0, count)
        .map(([name, color]) => (
          <Option
            key={name}
            label={t(`colours.${name as InkName}`)}
            chosen={color === current}
            onPress={() => choose(color)}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Option>
        ))}
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  // The rim of paper keeps dark inks visible on the dark theme's toolbar.
  swatch: {
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: fixedColors.paper,
  },
});
