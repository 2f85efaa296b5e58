import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { fixedColors, radius } from '@/design-system';
import {
  grow,
  heightOf,
  intersection,
  moveBy,
  toScreen,
  transformBox,
  widthOf,
  type Box,
} from '@/domain/board';
import { useCamera, useEditor, useEditorState } from '../../hooks/useEditor';
import { frameAround, handlesOf } from '../../tools/handles';

const HANDLE = 14;

function Frame({ box }: { box: Box }) {
  const { stage, view } = useEditor();
  const camera = useCamera();
  const selected = useEditorState((state) => state.selected);
  const { transform, wet } = useStore(stage.store);
  if (wet.length > 0) return null;

  const { zoom } = camera;
  const handles = handlesOf({ selected, selectedBox: box }, zoom);
  const isLine = handles.length === 2;
  const whole = frameAround(transformBox(box, transform ?? moveBy(0, 0)), zoom);
  const frame = intersection(whole, grow(view.visibleFrom(camera), HANDLE / zoom));
  const corner = frame && toScreen(camera, { x: frame.minX, y: frame.minY });
  return (
    <>
      {corner && !isLine && (
        <View
          style={[
            styles.frame,
            handles.length === 0 && styles.locked,
            { left: corner.x, top: corner.y },
            { width: widthOf(frame) * zoom, height: heightOf(frame) * zoom },
          ]}
        />
      )}
      {!transform &&
        handles.map(({ at }, index) => {
          const { x, y } = toScreen(camera, at);
          return <View key={index} style={[styles.handle, { left: x, top: y }]} />;
        })}
    </>
  );
}

export function SelectionFrame() {
  const box = useEditorState(({ selectedBox }) => selectedBox);
  return box && <Frame box={box} />;
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', borderWidth: 1.5, borderColor: fixedColors.selection },
  locked: { borderStyle: 'dashed' },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    margin: -HANDLE / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: fixedColors.selection,
    backgroundColor: fixedColors.paper,
  },
});
