import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import Triangle from 'lucide-react-native/icons/triangle';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import {
  Divider,
  Icon,
  radius,
  Segmented,
  shadow,
  space,
  themedStyles,
  useSideways,
  type Glyph,
} from '@/design-system';
import { SHAPES, type ShapeName } from '@/domain/board';
import { useEditorState } from '../../hooks/useEditor';
import { drawsInColor, restyle, SIZES, usePreferences } from '../../model/preferences';
import type { StyledTool } from '../../model/preferences';
import { Option, OptionRow } from './Option';
import { Pill } from './Pill';
import { Swatches } from './Swatches';

const SIZE_NAMES = ['small', 'medium', 'large', 'largest'] as const;

const SHAPE_ICONS: Record<ShapeName, Glyph> = {
  line: Slash,
  arrow: MoveUpRight,
  rectangle: Square,
  ellipse: Circle,
  triangle: Triangle,
};

function Sizes({ tool, style }: { tool: StyledTool; style?: ViewStyle }) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const current = usePreferences((preferences) => preferences[tool].size);
  return (
    <OptionRow label={t('size')} style={style}>
      {SIZE_NAMES.map((name, rank) => {
        const size = SIZES[tool][rank] ?? current;
        const across = 4 + rank * (rank + 3);
        return (
          <Option
            key={name}
            label={t(`sizes.${name}`)}
            chosen={size === current}
            onPress={() => restyle(tool, { size })}
          >
            {tool === 'text' ? (
              <Icon glyph={Type} size={11 + rank * 4} />
            ) : (
              <View style={[styles.nib, { width: across, height: across }]} />
            )}
          </Option>
        );
      })}
    </OptionRow>
  );
}

function Shapes() {
  const { t } = useTranslation('editor');
  const current = usePreferences(({ shapeName }) => shapeName);
  return (
    <OptionRow label={t('shape')}>
      {SHAPES.map((shapeName) => (
        <Option
          key={shapeName}
          label={t(`shapes.${shapeName}`)}
          chosen={shapeName === current}
          onPress={() => usePreferences.setState({ shapeName })}
        >
          <Icon glyph={SHAPE_ICONS[shapeName]} size={19} />
        </Option>
      ))}
    </OptionRow>
  );
}

function Erasing() {
  const { t } = useTranslation('editor');
  const modes = ['strokes', 'parts'] as const;
  return (
    <Segmented
      label={t('erasing.label')}
      choices={modes.map((value) => ({ value, label: t(`erasing.${value}`) }))}
      value={usePreferences(({ erasing }) => erasing)}
      onChange={(erasing) => usePreferences.setState({ erasing })}
    />
  );
}

function Selecting() {
  const { t } = useTranslation('editor');
  const modes = ['box', 'lasso'] as const;
  return (
    <Segmented
      label={t('selecting.label')}
      choices={modes.map((value) => ({ value, label: t(`selecting.${value}`) }))}
      value={usePreferences(({ selecting }) => selecting)}
      onChange={(selecting) => usePreferences.setState({ selecting })}
    />
  );
}

/** The choices for the tool in hand. It closes as soon as the board is touched. */
export function ToolOptions() {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const tool = useEditorState((state) => state.tool);
  const hasSelection = useEditorState(({ selected }) => selected.length > 0);
  const sideways = useSideways();
  const inStrips = sideways && drawsInColor(tool);
  const grid = inStrips ? undefined : styles.fourAcross;
  if (!useEditorState(({ optionsOpen }) => optionsOpen)) return null;
  return (
    <Pill
      role="group"
      aria-label={t('options')}
      style={[styles.panel, !inStrips && styles.block, sideways && styles.besideCall]}
    >
      {tool === 'select' && !hasSelection && <Selecting />}
      {tool === 'eraser' && <Erasing />}
      {tool === 'shape' && (
        <>
          <Shapes />
          <Divider />
        </>
      )}
      {(drawsInColor(tool) || hasSelection) && <Swatches style={grid} />}
      {drawsInColor(tool) && <Divider />}
      {(drawsInColor(tool) || tool === 'eraser') && <Sizes tool={tool} style={grid} />}
    </Pill>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    flexDirection: 'column',
    alignItems: 'stretch',
    boxShadow: shadow.floating,
  },
  besideCall: { alignSelf: 'flex-start' },
  block: { width: 248, padding: space.md, gap: space.sm },
  fourAcross: { columnGap: space.md },
  nib: { borderRadius: radius.pill, backgroundColor: colors.text },
}));
