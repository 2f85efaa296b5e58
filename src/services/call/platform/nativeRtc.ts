import * as native from 'react-native-webrtc';

// react-native-webrtc follows the browser's API in all that the mesh uses, under types of its own.

export const nativeTrack = (track: MediaStreamTrack) => track as unknown as native.MediaStreamTrack;

export const connect = ({ bundlePolicy, iceServers }: RTCConfiguration) =>
  new native.RTCPeerConnection({ bundlePolicy, iceServers }) as unknown as RTCPeerConnection;

export const mediaDevices = native.mediaDevices as unknown as {
  getUserMedia(constraints: MediaStreamConstraints): Promise<NativeStream>;
  enumerateDevices(): Promise<(MediaDeviceInfo & { facing?: string })[]>;
};

type NativeStream = MediaStream & Pick<native.MediaStream, 'release'>;
