import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useScaledWidth, useWideWindow } from '@/design-system';

const NARROWEST_CELL = 210;
/** Cards may be this narrow, rather than stand in one column. */
const NARROWEST_OF_TWO = 130;
const HALF_GAP = space.md / 2;
/** In per cent: a hair under the whole, so that rounding never wraps a row's last card. */
const ROW = 99.9;

interface CardGridProps<Item> {
  items: readonly Item[];
  children: (item: Item) => ReactNode;
}

export function CardGrid<Item extends { id: string }>({ items, children }: CardGridProps<Item>) {
  const [columns, setColumns] = useState(useWideWindow() ? 4 : 2);
  const narrowest = useScaledWidth(NARROWEST_CELL);
  const roomForTwo = 2 * useScaledWidth(NARROWEST_OF_TWO);
  return (
    <View
      role="list"
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another has no width.
        if (layout.width === 0) return;
        const fewest = layout.width >= roomForTwo ? 2 : 1;
        setColumns(Math.max(fewest, Math.floor(layout.width / narrowest)));
      }}
    >
      {items.map((item) => (
        <View key={item.id} role="listitem" style={[styles.cell, { width: `${ROW / columns}%` }]}>
          {children(item)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
