import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { CallMember, Peer } from '@/domain/call/peers';

export const DEVICE_KINDS = ['microphone', 'camera'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export interface Device {
  /** `refused` is by the person or their system; `unavailable` is missing or held by another app. */
  status: 'starting' | 'on' | 'off' | 'refused' | 'unavailable';
  choices: { value: string; label: string }[];
  chosen: string | null;
}

export const isSwitchedOn = ({ status }: Device) => status === 'on' || status === 'starting';

export type Devices = Record<DeviceKind, Device> & {
  /** The microphone's, from 0 to 1. */
  level: number;
  speaking: boolean;
  /** Null where the system alone decides where sound comes out. */
  loudspeaker: boolean | null;
};

export interface Company {
  /** Whether signalling can be reached. */
  online: boolean;
  peers: Peer[];
}

/** One person at one board's call. */
export interface CallPlace {
  boardId: string;
  uid: string;
}

export type CallNotice =
  | { type: 'mutedByTeacher' | 'mutedInCrowd' }
  /** The same person has joined from another tab or device. */
  | { type: 'displaced' }
  /** The app is closing. */
  | { type: 'leave' }
  | { type: 'failed'; error: unknown };

type Readable<State> = Omit<StoreApi<State>, 'setState'>;

export interface CallSession {
  devices: Readable<Devices>;
  company: Readable<Company>;
  /** Fills its parent with someone's picture, our own included. */
  Picture: ComponentType<{ uid: string }>;
  /** Turning on a device that failed tries it again. */
  turn(kind: DeviceKind, on: boolean): void;
  choose(kind: DeviceKind, deviceId: string): void;
  flipCamera(): void;
  setLoudspeaker(on: boolean): void;
  /** Only these people are ever linked to. Anyone dropped from the list is cut off at once. */
  admit(members: readonly CallMember[]): void;
  /** Only these people's video is asked for. */
  watch(uids: readonly string[]): void;
  join(): Promise<void>;
  /** For a teacher. The person can unmute themselves. */
  mute(uid: string): Promise<void>;
  /** Leaves, and frees the camera and the microphone. */
  close(): void;
}

export interface CallTransport {
  /** Starts the camera and the microphone. Nobody is seen or heard until `join`. */
  open(place: CallPlace, notify: (notice: CallNotice) => void): Promise<CallSession>;
}
