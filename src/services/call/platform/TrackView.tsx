import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';
import { streamUrlOf } from './nativeRtc';
import type { TrackViewProps } from './types';

export function TrackView({ track, mirrored }: TrackViewProps) {
  return (
    <RTCView
      streamURL={streamUrlOf(track)}
      mirror={mirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
