import { StyleSheet } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { fixedColors } from '@/design-system';
import { toScreen, type Point } from '@/domain/board';
import type { Editor, ExtensionProps } from '@/features/editor';
import type { Laser } from '../laser';

const LINE = {
  fill: 'none',
  stroke: fixedColors.laser,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

function Beam({ trail }: { trail: Point[] }) {
  const tip = trail.at(-1);
  if (!tip) return null;
  const points = trail.flatMap(({ x, y }) => [x, y]).join(' ');
  return (
    <>
      <Polyline {...LINE} points={points} strokeWidth={10} strokeOpacity={0.18} />
      <Polyline {...LINE} points={points} strokeWidth={3} strokeOpacity={0.8} />
      <Circle cx={tip.x} cy={tip.y} r={13} fill={fixedColors.laser} fillOpacity={0.22} />
      <Circle cx={tip.x} cy={tip.y} r={6} fill={fixedColors.laser} />
    </>
  );
}

function Beams({ editor, trails }: { editor: Editor; trails: Point[][] }) {
  const camera = useStore(editor.view.camera);
  return (
    <Svg testID="laser" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {trails.map((trail, index) => (
        <Beam key={index} trail={trail.map((point) => toScreen(camera, point))} />
      ))}
    </Svg>
  );
}

/** Draws nothing, and follows no camera, unless someone is pointing. */
export function LaserLayer({ board, editor, laser }: ExtensionProps & { laser: Laser }) {
  const own = useStore(laser.trail);
  const others = useStore(
    board.presence.others,
    useShallow((participants) => participants.map((participant) => participant.laser)),
  );
  const trails = [own, ...others].filter((trail) => trail !== null);
  return trails.length > 0 ? <Beams editor={editor} trails={trails} /> : null;
}
