import * as native from 'react-native-webrtc';

// react-native-webrtc follows the browser's API in all that the mesh uses, under types of its own.

const nativeTrack = (track: MediaStreamTrack) => track as unknown as native.MediaStreamTrack;

export const connect = ({ bundlePolicy, iceServers }: RTCConfiguration) =>
  new native.RTCPeerConnection({ bundlePolicy, iceServers }) as unknown as RTCPeerConnection;

export const mediaDevices = native.mediaDevices as unknown as {
  getUserMedia(
    wanted: MediaStreamConstraints,
  ): Promise<MediaStream & Pick<native.MediaStream, 'release'>>;
  enumerateDevices(): Promise<(MediaDeviceInfo & { facing?: string })[]>;
};

const streams = new WeakMap<MediaStreamTrack, native.MediaStream>();

/** An `RTCView` shows a stream, not a track. */
export function streamUrlOf(track: MediaStreamTrack): string {
  const stream = streams.get(track) ?? new native.MediaStream([nativeTrack(track)]);
  streams.set(track, stream);
  return stream.toURL();
}

/** The stream goes first: Android cannot release one whose track has already gone. */
export function release(track: MediaStreamTrack): void {
  streams.get(track)?.release(false);
  track.stop();
  nativeTrack(track).release();
}
