import type { ComponentType } from 'react';
import type { Unsubscribe } from '../../firebase/database';
import type { Device, DeviceKind } from '../transport';

export interface TrackViewProps {
  track: MediaStreamTrack;
  mirrored: boolean;
}

/** All that differs between a browser's WebRTC and a phone's. The mesh is written against this. */
export interface RtcPlatform {
  connect(configuration: RTCConfiguration): RTCPeerConnection;
  /** Asks for permission, where that is a step of its own. */
  mayUse(kind: DeviceKind): Promise<boolean>;
  capture(constraints: MediaStreamConstraints): Promise<MediaStreamTrack[]>;
  release(track: MediaStreamTrack): void;
  /** The setting of a track by which its device is known and chosen. */
  deviceKey: 'deviceId' | 'facingMode';
  listDevices(kind: DeviceKind): Promise<Device['choices']>;
  /** Reads a microphone's level, from 0 to 1. */
  meter(track: MediaStreamTrack): { read(): Promise<number>; close(): void };
  play(sound: MediaStreamTrack): Unsubscribe;
  /** Sets the device up for as long as a call lasts. `hangUp` is for when the app is closing. */
  holdCall(untilEnded: Promise<void>, hangUp: () => void): Promise<void>;
  setLoudspeaker: ((on: boolean) => void) | null;
  TrackView: ComponentType<TrackViewProps>;
}
