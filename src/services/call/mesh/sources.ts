import { createStore } from 'zustand/vanilla';
import { platform } from '../platform';
import type { Device, DeviceKind, Devices } from '../transport';
import { watchVoice } from './voice';

export type Source = Device & { track: MediaStreamTrack | null };
export type LocalState = Devices & Record<DeviceKind, Source>;

const UNUSED: Source = { status: 'off', track: null, choices: [], chosen: null };

/** Holds the tracks that have been captured, and listens to the microphone's while that is on. */
export function createSources() {
  const store = createStore<LocalState>(() => ({
    microphone: UNUSED,
    camera: UNUSED,
    level: 0,
    speaking: false,
    loudspeaker: platform.setLoudspeaker && true,
  }));
  let stopWatchingVoice: (() => void) | null = null;

  const change = (kind: DeviceKind, changes: Partial<Source>) =>
    store.setState((state) => ({ [kind]: { ...state[kind], ...changes } }));

  function listenTo(microphone: MediaStreamTrack | null) {
    stopWatchingVoice?.();
    stopWatchingVoice = microphone && watchVoice(microphone, store.setState);
  }

  function free(kind: DeviceKind, status: Device['status']) {
    const { track } = store.getState()[kind];
    if (kind === 'microphone') listenTo(null);
    change(kind, { track: null, status });
    if (track) platform.release(track);
  }

  /** A camera that is off is freed, so that its light goes out; a microphone is kept at the ready. */
  function applySwitch(kind: DeviceKind, track: MediaStreamTrack, on: boolean) {
    if (kind === 'camera' && !on) return free(kind, 'off');
    track.enabled = on;
    change(kind, { status: on ? 'on' : 'off' });
    if (kind === 'microphone') listenTo(on ? track : null);
  }

  return { store, change, free, applySwitch };
}
