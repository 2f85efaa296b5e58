import { useStore } from 'zustand';
import { joinsMuted } from '@/domain/call/peers';
import type { Backend } from '../../firebase/backend';
import { platform } from '../platform';
import { isSwitchedOn, type CallNotice, type CallPlace, type CallSession } from '../transport';
import { openLocalMedia, type Preferences } from './localMedia';
import { openMesh } from './mesh';
import { openRelay } from './relay';
import { openRoster } from './roster';
import { openSignals } from './signals';

const preferences: Preferences = {
  on: { microphone: true, camera: true },
  wishes: { microphone: {}, camera: {} },
};

/** A call as a WebRTC mesh, signalled through Firestore. */
export function openMeshSession(
  { database, server }: Pick<Backend, 'database' | 'server'>,
  place: CallPlace,
  notify: (notice: CallNotice) => void,
): CallSession {
  const fail = (error: unknown) => notify({ type: 'failed', error });
  const { store: devices, close: freeDevices, ...controls } = openLocalMedia(preferences, fail);
  const relay = openRelay(server, place.boardId);
  const signals = openSignals(database, place, fail);
  const roster = openRoster(database, place, (notice) =>
    notice.type === 'mutedByTeacher' ? muteBecause(notice) : notify(notice),
  );
  const mesh = openMesh({
    uid: place.uid,
    local: devices,
    roster: roster.store,
    signals,
    configuration: relay.configuration,
  });
  let endCall: (() => void) | undefined;
  let closed = false;

  function muteBecause(reason: CallNotice) {
    if (!isSwitchedOn(devices.getState().microphone)) return;
    controls.turn('microphone', false);
    notify(reason);
  }

  async function join() {
    await relay.ready;
    if (closed) return;
    const isTeacher = mesh.memberOf(place.uid)?.isTeacher ?? false;
    const { others } = roster.store.getState();
    if (joinsMuted(isTeacher, others.length)) muteBecause({ type: 'mutedInCrowd' });
    const untilEnded = new Promise<void>((resolve) => (endCall = resolve));
    platform.holdCall(untilEnded, () => notify({ type: 'leave' })).catch(fail);
    await roster.enter();
  }

  function close() {
    closed = true;
    [mesh, roster, signals, relay].forEach((part) => part.close());
    freeDevices();
    endCall?.();
  }

  function Picture({ uid }: { uid: string }) {
    const own = useStore(devices, ({ camera }) => (uid === place.uid ? camera.track : null));
    const far = useStore(
      mesh.store,
      ({ peers }) => peers.find((peer) => peer.uid === uid)?.picture,
    );
    const track = own ?? far;
    const mirrored = own !== null && own.getSettings().facingMode !== 'environment';
    return track ? <platform.TrackView track={track} mirrored={mirrored} /> : null;
  }

  const { store: company, admit, watch } = mesh;
  return { ...controls, devices, company, Picture, admit, watch, join, mute: roster.mute, close };
}
