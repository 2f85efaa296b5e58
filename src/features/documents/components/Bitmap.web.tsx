/** react-native-web's `Image` copies a page's long `data:` address several times a render. */
export function Bitmap({ uri, onLoad }: { uri: string; onLoad?: () => void }) {
  return <img src={uri} alt="" draggable={false} onLoad={onLoad} style={FILL} />;
}

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;
