import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors } from '@/design-system';
import { useEditor, usePaper, useShownScene } from '../../hooks/useEditor';
import { InputSurface } from '../../input/InputSurface';
import { paperPainter } from '../../tiles/painters';
import { Slot } from '../Extensions';
import { InHand } from './InHand';
import { layers } from './layers';
import { Marks } from './Marks';
import { Others } from './Others';
import { Pictures } from './Pictures';
import { SelectionFrame } from './SelectionFrame';
import { TextEditor } from './TextEditor';
import { Tiles } from './Tiles';

function Ruling() {
  const { view } = useEditor();
  const paper = usePaper(useShownScene());
  const source = useMemo(() => ({ paint: paperPainter(paper, fixedColors.paperRule) }), [paper]);
  return paper !== 'plain' && <Tiles source={source} view={view} />;
}

/** The board's layers, bottom first, under the surface that takes the pen. */
export const Canvas = memo(function Canvas() {
  const { view, stage, board } = useEditor();
  const scene = useShownScene();
  return (
    <>
      <View style={[layers.untouchable, styles.clipped]}>
        <Ruling />
        <Pictures />
        <Marks scene={scene} view={view} stage={stage} />
        <InHand />
        <SelectionFrame />
        {scene === board.scene && <Others />}
        <Slot name="layer" />
      </View>
      <InputSurface />
      <TextEditor />
    </>
  );
});

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
