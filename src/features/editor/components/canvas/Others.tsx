import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { fixedColors, radius, space, Text } from '@/design-system';
import { distance, inkOf, toScreen, type Point } from '@/domain/board';
import type { Participant } from '@/services/sync';
import { useCamera, useEditor } from '../../hooks/useEditor';
import { layers } from './layers';
import { Sketch } from './Sketch';

/** Places arrive a few times a second; this much of the gap is closed each frame. */
const EASING = 0.3;
const ARROW = 20;
/** Where the icon's tip is, from its corner. */
const TIP = 3;

function useEased({ x, y }: Point): Point {
  const [shown, setShown] = useState({ x, y });
  useEffect(() => {
    if (distance(shown, { x, y }) < 0.5) return;
    const next = { x: shown.x + (x - shown.x) * EASING, y: shown.y + (y - shown.y) * EASING };
    const frame = requestAnimationFrame(() => setShown(next));
    return () => cancelAnimationFrame(frame);
  }, [shown, x, y]);
  return shown;
}

const NameTag = memo(function NameTag({ name, color }: { name: string; color: string }) {
  return (
    <>
      <MousePointer size={ARROW} color={fixedColors.paper} fill={color} strokeWidth={1.5} />
      <View style={[styles.tag, { backgroundColor: color }]}>
        <Text variant="tiny" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </View>
    </>
  );
});

function Cursor({ at, name, color }: { at: Point; name: string; color: string }) {
  const { x, y } = toScreen(useCamera(), useEased(at));
  const transform = [{ translateX: x - TIP }, { translateY: y - TIP }];
  return (
    <View style={[layers.bitmap, styles.cursor, { transform }]}>
      <NameTag name={name} color={color} />
    </View>
  );
}

const Other = memo(function Other({ participant }: { participant: Participant }) {
  const { uid, name, cursor, draft } = participant;
  return (
    <>
      {draft && <Sketch drafts={[draft]} />}
      {cursor && <Cursor at={cursor} name={name} color={inkOf(uid)} />}
    </>
  );
});

/** Everyone else's named cursor, and what they are in the middle of drawing. */
export function Others() {
  const others = useStore(useEditor().board.presence.others);
  return others.map((participant) => <Other key={participant.uid} participant={participant} />);
}

const styles = StyleSheet.create({
  cursor: { left: 0, top: 0, width: 160, alignItems: 'flex-start' },
  tag: {
    maxWidth: 140,
    marginLeft: space.md,
    marginTop: -space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  name: { color: fixedColors.paper },
});
