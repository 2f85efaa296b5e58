import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView } from 'react-native-webrtc';
import { nativeTrack } from './nativeRtc';
import type { TrackViewProps } from './types';

export function TrackView({ track, mirrored }: TrackViewProps) {
  const [streamUrl, setStreamUrl] = useState<string>();
  useEffect(() => {
    const stream = new MediaStream([nativeTrack(track)]);
    setStreamUrl(stream.toURL());
    return () => stream.release(false);
  }, [track]);

  return (
    <RTCView
      streamURL={streamUrl}
      mirror={mirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
