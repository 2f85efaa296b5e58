import { memo } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';
import { DrawnShapes } from '@/components/DrawnShapes';
import { overlaps, type Camera } from '@/domain/board';
import { useSheets, type TileSource } from '../../hooks/useSheets';
import type { Viewport } from '../../model/viewport';
import type { Sheet, Tile } from '../../tiles/mosaic';
import { BoardLayer } from './BoardLayer';
import { layers } from './layers';

/** Edges fall on whole device pixels, so that neighbours meet with no seam at any zoom. */
const TileView = memo(function TileView({ tile, density }: { tile: Tile; density: number }) {
  const { cell, anchor, shapes } = tile;
  const { zoom } = anchor;
  // On phones an `Svg` cuts its size down to whole points.
  const grain = Platform.OS === 'web' ? density : 1;
  const points = (units: number, perPoint = grain) =>
    Math.round(units * zoom * perPoint) / perPoint;
  const snap = (edge: number) => points(edge) / zoom;
  const [x, y] = [snap(cell.minX), snap(cell.minY)];
  const [width, height] = [snap(cell.maxX) - x, snap(cell.maxY) - y];
  return (
    <Svg
      width={points(width)}
      height={points(height)}
      viewBox={`${x - cell.minX} ${y - cell.minY} ${width} ${height}`}
      preserveAspectRatio="none"
      style={[
        layers.bitmap,
        { left: points(x - anchor.x, density), top: points(y - anchor.y, density) },
      ]}
    >
      <DrawnShapes shapes={shapes} scale={zoom * density} />
    </Svg>
  );
});

/** Laid for a zoom out that has yet to reach it. */
const isPremature = ({ anchor, tiles }: Sheet, camera: Camera, view: Viewport) =>
  camera.zoom > 2 * anchor.zoom &&
  !tiles.some(({ cell }) => overlaps(cell, view.visibleFrom(camera)));

export function Tiles({ source, view }: { source: TileSource; view: Viewport }) {
  const density = useWindowDimensions().scale;
  return useSheets(source, view, density).map((sheet) => (
    <BoardLayer
      key={sheet.anchor.key}
      view={view}
      anchor={sheet.anchor}
      density={density}
      isPremature={(camera) => isPremature(sheet, camera, view)}
    >
      {sheet.tiles.map((tile) => (
        <TileView key={tile.cell.key} tile={tile} density={density} />
      ))}
    </BoardLayer>
  ));
}
