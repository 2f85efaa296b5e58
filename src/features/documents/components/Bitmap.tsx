import { useState } from 'react';
import { Image, PixelRatio, StyleSheet, View, type LayoutRectangle } from 'react-native';

/** A picture is decoded again when its size on screen has changed by this much. */
const STEP = 1.25;
/** Android halves what it resizes until that is within 2,048 pixels, so only small ones are. */
const LONGEST_RESIZED = 1024;

function longerSideOf({ width, height }: LayoutRectangle): number {
  const pixels = Math.max(width, height) * PixelRatio.get();
  return STEP ** Math.ceil(Math.log(pixels) / Math.log(STEP));
}

/**
 * A picture stretched over its parent. A phone's `Image` decodes once, at the size that it first
 * has, so each size gets an `Image` of its own, over the last until it has loaded.
 */
export function Bitmap({ uri, onLoad }: { uri: string; onLoad?: () => void }) {
  const [wanted, setWanted] = useState(0);
  const [loaded, setLoaded] = useState(0);
  const sides = [...new Set([loaded, wanted])].filter((side) => side > 0);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setWanted(longerSideOf(nativeEvent.layout))}
    >
      {sides.map((side) => (
        <Image
          key={side}
          source={{ uri }}
          resizeMode="stretch"
          resizeMethod={side > LONGEST_RESIZED ? 'none' : 'resize'}
          fadeDuration={0}
          onLoad={() => {
            setLoaded(side);
            onLoad?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}
