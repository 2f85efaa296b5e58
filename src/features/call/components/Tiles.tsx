import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { space, Text } from '@/design-system';
import { clamp } from '@/domain/numbers';
import { useNames } from '../hooks/useMembers';
import { usePanelShape, type PanelShape } from '../hooks/usePanelShape';
import { useWatching } from '../hooks/useWatching';
import type { CallProps } from './callProps';
import { OwnTile } from './OwnTile';
import { PeerTile } from './PeerTile';

/** A strip across a small window, and a column down the side of a large one. */
function columnsFor(tiles: number, { compact, sideways }: PanelShape): number {
  const half = Math.ceil(tiles / 2);
  if (!compact) return Math.min(half, 2);
  if (sideways) return tiles > 3 ? half : tiles;
  // One tile across the whole strip would show only a slice of a face.
  return clamp(tiles > 4 ? half : tiles, 2, 4);
}

function gridFor(tiles: number, shape: PanelShape) {
  const columns = columnsFor(tiles, shape);
  const rows = Math.ceil(tiles / columns);
  const rowHeight = shape.compact ? (columns <= 2 ? 104 : 76) : columns === 1 ? 160 : 100;
  return {
    height: rows * rowHeight,
    share: { width: `${100 / columns}%`, height: `${100 / rows}%` },
  } as const;
}

export function Tiles(call: CallProps) {
  const { t } = useTranslation('call');
  const shape = usePanelShape();
  const nameOf = useNames(call.board);
  const inView = useWatching(call.session);
  const outOfView = useStore(
    call.session.company,
    useShallow(({ peers }) => peers.map(({ uid }) => uid).filter((uid) => !inView.includes(uid))),
  );
  const { height, share } = gridFor(inView.length + 1, shape);
  const cell = [styles.cell, share];

  return (
    <>
      <View style={[styles.grid, { height }]}>
        {inView.map((uid) => (
          <View key={uid} style={cell}>
            <PeerTile {...call} uid={uid} />
          </View>
        ))}
        <View style={cell}>
          <OwnTile {...call} />
        </View>
      </View>
      {outOfView.length > 0 && (
        <Text
          variant="tiny"
          color="muted"
          numberOfLines={shape.compact ? 1 : 3}
          style={styles.others}
        >
          {t('alsoHere', { names: outOfView.map(nameOf).join(', ') })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // In a short window the tiles give way, so that the controls never reach the board's tools.
  grid: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: space.xs / 2,
  },
  cell: { padding: space.xs / 2 },
  others: { paddingHorizontal: space.sm, paddingBottom: space.xs },
});
