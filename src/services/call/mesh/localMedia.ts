import { inTurn } from '../../inTurn';
import { platform } from '../platform';
import { DEVICE_KINDS, type DeviceKind } from '../transport';
import { capture, type Captured, type Wishes } from './capture';
import { createSources, type Source } from './sources';

export type LocalMedia = ReturnType<typeof openLocalMedia>;

/** What the person last chose. It outlives a session, so someone who rejoins stays muted. */
export interface Preferences {
  on: Record<DeviceKind, boolean>;
  wishes: Wishes;
}

const exactly = (deviceId: string) => ({ [platform.deviceKey]: { exact: deviceId } });

function otherCamera({ track, choices, chosen }: Source): MediaTrackConstraints | undefined {
  // A phone's browser lists every lens, so the next in the list may face the same way.
  const facing = choices.length > 2 && track?.getSettings().facingMode;
  if (facing) return { facingMode: facing === 'user' ? 'environment' : 'user' };
  const next = choices[choices.findIndex(({ value }) => value === chosen) + 1] ?? choices[0];
  return next && exactly(next.value);
}

/** This device's camera and microphone, from the preview until the call is left. */
export function openLocalMedia({ on, wishes }: Preferences, onError: (error: unknown) => void) {
  const { store, change, free, applySwitch } = createSources();
  const enqueue = inTurn();
  let closed = false;

  async function adopt(kind: DeviceKind, captured: Captured) {
    if (typeof captured === 'string') {
      wishes[kind] = {};
      change(kind, { status: captured, chosen: null });
    } else {
      // It was unplugged, or another app took it.
      captured.onended = () => restart(kind, {});
      change(kind, { track: captured, chosen: captured.getSettings()[platform.deviceKey] ?? null });
      if (closed) free(kind, 'off');
      else applySwitch(kind, captured, on[kind]);
    }
    change(kind, { choices: await platform.listDevices(kind).catch(() => []) });
  }

  const start = (kinds: DeviceKind[]) =>
    enqueue(async () => {
      if (closed) return;
      // Many phones cannot run two cameras at once, so the old one goes first.
      kinds.forEach((kind) => free(kind, on[kind] ? 'starting' : 'off'));
      const results = await capture(kinds, wishes);
      await Promise.all(results.map((result) => adopt(...result)));
    }).catch(onError);

  function restart(kind: DeviceKind, wish: MediaTrackConstraints) {
    wishes[kind] = wish;
    start([kind]);
  }

  start(DEVICE_KINDS.filter((kind) => on[kind]));

  return {
    store,
    choose: (kind: DeviceKind, deviceId: string) => restart(kind, exactly(deviceId)),
    turn(kind: DeviceKind, wanted: boolean) {
      on[kind] = wanted;
      const { track } = store.getState()[kind];
      if (track) applySwitch(kind, track, wanted);
      else if (wanted) start([kind]);
      else change(kind, { status: 'off' });
    },
    flipCamera() {
      const wish = otherCamera(store.getState().camera);
      if (wish) restart('camera', wish);
    },
    setLoudspeaker(loudspeaker: boolean) {
      platform.setLoudspeaker?.(loudspeaker);
      store.setState({ loudspeaker });
    },
    close() {
      closed = true;
      DEVICE_KINDS.forEach((kind) => free(kind, 'off'));
    },
  };
}
