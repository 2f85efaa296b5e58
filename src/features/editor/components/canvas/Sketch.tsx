import { DrawnShapes } from '@/components/DrawnShapes';
import { boundsOfAll, drawingOf, type Draft } from '@/domain/board';
import { useCamera } from '../../hooks/useEditor';
import { Patch } from './Patch';

/** Elements that are still being drawn, by this person or another. */
export function Sketch({ drafts }: { drafts: readonly Draft[] }) {
  const camera = useCamera();
  const box = boundsOfAll(drafts);
  if (!box) return null;
  const from = { x: camera.x, y: camera.y, scale: Infinity };
  return (
    <Patch box={box} camera={camera}>
      <DrawnShapes shapes={drafts.flatMap((draft) => drawingOf(draft, from))} />
    </Patch>
  );
}
