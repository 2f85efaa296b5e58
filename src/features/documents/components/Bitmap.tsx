import { Image, StyleSheet } from 'react-native';

/** A picture stretched over its parent. */
export function Bitmap({ uri, onLoad }: { uri: string; onLoad?: () => void }) {
  return (
    <Image
      source={{ uri }}
      resizeMode="stretch"
      fadeDuration={0}
      onLoad={onLoad}
      style={StyleSheet.absoluteFill}
    />
  );
}
