import { VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { TrackViewProps } from './types';

export function TrackView({ track, mirrored }: TrackViewProps) {
  const view = useRef<VideoView>(null);
  useEffect(() => {
    const video: HTMLVideoElement = view.current?.nativeRef.current;
    video.muted = true;
    video.autoplay = true;
    video.srcObject = new MediaStream([track]);
    return () => {
      video.srcObject = null;
    };
  }, [track]);

  return (
    <VideoView
      ref={view}
      playsInline
      nativeControls={false}
      contentFit="cover"
      style={[styles.picture, mirrored && styles.mirrored]}
    />
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', width: '100%', height: '100%' },
  // expo-video hands its style to the element as it is, so this must be plain CSS.
  mirrored: { transform: 'scaleX(-1)' },
});
