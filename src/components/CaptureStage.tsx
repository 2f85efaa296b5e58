import { toByteArray } from 'base64-js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { captureRef } from 'react-native-view-shot';
import type { Drawn } from '@/domain/board';
import { AppError } from '@/domain/errors';
import { useCaptureQueue, type Capture } from '@/services/exports/captureQueue';
import { DrawnShapes } from './DrawnShapes';

const failure = (cause: unknown) => new AppError('pngFailed', {}, { cause });

function Layer({ shapes, viewBox }: { shapes: Drawn[]; viewBox: string }) {
  const drawing = useMemo(() => <DrawnShapes shapes={shapes} />, [shapes]);
  if (shapes.length === 0) return null;
  return (
    <Svg viewBox={viewBox} preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
      {drawing}
    </Svg>
  );
}

function Stage({ artwork, pixels, resolve, reject }: Capture) {
  const view = useRef<View>(null);
  // The layout, and each picture.
  const [awaited, setAwaited] = useState(1 + artwork.pictures.length);
  const arrived = () => setAwaited((count) => Math.max(0, count - 1));

  useEffect(() => {
    if (awaited > 0) return;
    const frame = requestAnimationFrame(() => {
      // iOS's other way of capturing leaves large or off-screen views blank.
      captureRef(view, { result: 'base64', useRenderInContext: true })
        .then((base64) => resolve(toByteArray(base64)))
        .catch((cause: unknown) => reject(failure(cause)));
    });
    return () => cancelAnimationFrame(frame);
  }, [awaited, resolve, reject]);

  const width = pixels.width / PixelRatio.get();
  const height = pixels.height / PixelRatio.get();
  const unit = width / artwork.width;
  const viewBox = `0 0 ${artwork.width} ${artwork.height}`;
  return (
    <View
      ref={view}
      aria-hidden
      collapsable={false}
      testID="capture-stage"
      onLayout={arrived}
      style={[styles.stage, { width, height, backgroundColor: artwork.ground }]}
    >
      <Layer shapes={artwork.rules} viewBox={viewBox} />
      {artwork.pictures.map(({ href, x, y, w, h }, index) => (
        <Image
          key={index}
          source={{ uri: href }}
          resizeMode="stretch"
          // Android would otherwise halve a picture of more than 2,048 pixels.
          resizeMethod="none"
          fadeDuration={0}
          onLoad={arrived}
          onError={({ nativeEvent }) => reject(failure(nativeEvent.error))}
          style={[
            styles.picture,
            { left: x * unit, top: y * unit, width: w * unit, height: h * unit },
          ]}
        />
      ))}
      <Layer shapes={artwork.marks} viewBox={viewBox} />
    </View>
  );
}

/** Draws PNG exports and thumbnails below the foot of the screen, for view-shot to capture. */
export function CaptureStage() {
  const capture = useCaptureQueue(({ captures }) => captures[0]);
  return capture ? <Stage key={capture.id} {...capture} /> : null;
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', top: '100%', left: 0, overflow: 'hidden', pointerEvents: 'none' },
  picture: { position: 'absolute' },
});
