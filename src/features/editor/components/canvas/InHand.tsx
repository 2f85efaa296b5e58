import { Polygon } from 'react-native-svg';
import { useStore } from 'zustand';
import { fixedColors } from '@/design-system';
import { boxAround, type Point } from '@/domain/board';
import { useCamera, useEditor } from '../../hooks/useEditor';
import { Marks } from './Marks';
import { Patch } from './Patch';
import { Sketch } from './Sketch';

function Loop({ points }: { points: readonly Point[] }) {
  const camera = useCamera();
  const box = boxAround(points);
  if (!box) return null;
  return (
    <Patch box={box} camera={camera}>
      <Polygon
        points={points.map(({ x, y }) => `${x - camera.x},${y - camera.y}`).join(' ')}
        fill={fixedColors.selection}
        fillOpacity={0.07}
        stroke={fixedColors.selection}
        strokeWidth={1.5 / camera.zoom}
        strokeDasharray={[6 / camera.zoom, 4 / camera.zoom]}
        strokeLinejoin="round"
      />
    </Patch>
  );
}

/** What this person's gesture shows before it is committed. */
export function InHand() {
  const { wet, drying, loop, lifted } = useStore(useEditor().stage.store);
  const drafts = [...drying, ...wet];
  return (
    <>
      {lifted && <Marks key={lifted.key} scene={lifted.scene} view={lifted.view} />}
      {drafts.length > 0 && <Sketch drafts={drafts} />}
      {loop && <Loop points={loop} />}
    </>
  );
}
