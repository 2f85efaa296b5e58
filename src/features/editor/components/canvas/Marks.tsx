import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { isPicture, type Scene } from '@/domain/board';
import type { TileSource } from '../../hooks/useSheets';
import type { Stage } from '../../model/stage';
import type { Viewport } from '../../model/viewport';
import { marksPainter } from '../../tiles/painters';
import { Tiles } from './Tiles';

function marksOf(scene: Scene, density: number, stage: Stage | undefined): TileSource {
  return {
    paint: marksPainter(scene, density, stage?.versionOf),
    onWhole: stage?.dry,
    isBusy: stage?.isSketching,
    subscribe(listener) {
      const stopStage = stage?.subscribe(listener);
      const stopScene = scene.subscribe(({ removed, added }) =>
        listener([...removed, ...added].filter(({ element }) => !isPicture(element))),
      );
      return () => {
        stopScene();
        stopStage?.();
      };
    },
  };
}

/** Everything in a scene but its pictures and its paper. */
export function Marks({ scene, view, stage }: { scene: Scene; view: Viewport; stage?: Stage }) {
  const density = useWindowDimensions().scale;
  const source = useMemo(() => marksOf(scene, density, stage), [scene, density, stage]);
  return <Tiles source={source} view={view} />;
}
