import { memo, useMemo, type ComponentType } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { boundsOf, intersection, transformPoint, type PictureElement } from '@/domain/board';
import type { PictureProps } from '../../extension';
import { useEditor, useShownScene } from '../../hooks/useEditor';
import { useNearbyPictures } from '../../hooks/useNearbyPictures';
import { BoardLayer } from './BoardLayer';
import { layers } from './layers';

interface FrameProps {
  element: PictureElement;
  Picture: ComponentType<PictureProps>;
}

/** Laid out at its size on screen, which is the size that images are decoded and cached at. */
const PictureFrame = memo(function PictureFrame({ element, Picture }: FrameProps) {
  const { view, stage } = useEditor();
  const density = useWindowDimensions().scale;
  const rested = useStore(view.rested);
  const dragged = useStore(stage.store, ({ lifted, transform }) =>
    lifted?.ids.has(element.id) ? transform : null,
  );
  const content = useMemo(() => {
    const visible = intersection(boundsOf(element), view.visibleFrom(rested));
    return <Picture element={element} scale={rested.zoom * density} visible={visible} />;
  }, [Picture, element, view, rested, density]);

  const { x, y } = dragged ? transformPoint(element.data, dragged) : element.data;
  const frame = {
    width: element.data.w * rested.zoom,
    height: element.data.h * rested.zoom,
    transformOrigin: 'left top',
    transform: [{ scale: 1 / rested.zoom }],
  };
  return (
    <BoardLayer view={view} anchor={{ x, y, zoom: 1 / (dragged?.scaleX ?? 1) }} density={density}>
      <View style={[layers.bitmap, frame]}>{content}</View>
    </BoardLayer>
  );
});

export function Pictures() {
  const { view, parts } = useEditor();
  const pictures = useNearbyPictures(useShownScene(), view);
  const Picture = useStore(
    parts,
    (all) => Object.values(all).find((part) => part.Picture)?.Picture,
  );
  if (!Picture) return null;
  return pictures.map((element) => (
    <PictureFrame key={element.id} element={element} Picture={Picture} />
  ));
}
