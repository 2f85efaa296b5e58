import { platform } from '../platform';
import type { DeviceKind } from '../transport';

export type Captured = MediaStreamTrack | 'refused' | 'unavailable';
export type Wishes = Record<DeviceKind, MediaTrackConstraints>;

const TRACK_KINDS = { microphone: 'audio', camera: 'video' } as const;

const BASICS: Wishes = {
  microphone: {},
  camera: { width: 640, height: 480, frameRate: 24, facingMode: 'user' },
};

/** A browser says NotAllowedError, and a phone SecurityError. */
const isRefusal = (error: unknown) => /NotAllowed|Security/.test((error as Error).name);

async function captureAllowed(
  kinds: DeviceKind[],
  wishes: Wishes,
): Promise<[DeviceKind, Captured][]> {
  if (kinds.length === 0) return [];
  const constraints = kinds.map((kind) => [
    TRACK_KINDS[kind],
    { ...BASICS[kind], ...wishes[kind] },
  ]);
  try {
    const tracks = await platform.capture(Object.fromEntries(constraints));
    const trackOf = (kind: DeviceKind) => tracks.find((track) => track.kind === TRACK_KINDS[kind]);
    return kinds.map((kind) => [kind, trackOf(kind) ?? 'unavailable']);
  } catch (error) {
    const fault = isRefusal(error) ? 'refused' : 'unavailable';
    if (kinds.length === 1) return kinds.map((kind) => [kind, fault]);
    return (await Promise.all(kinds.map((kind) => captureAllowed([kind], wishes)))).flat();
  }
}

/** Asks for the devices together, for a single prompt; if that fails, one may still work alone. */
export async function capture(kinds: readonly DeviceKind[], wishes: Wishes) {
  const results = new Map<DeviceKind, Captured>();
  const allowed: DeviceKind[] = [];
  for (const kind of kinds) {
    if (await platform.mayUse(kind)) allowed.push(kind);
    else results.set(kind, 'refused');
  }
  return [...results, ...(await captureAllowed(allowed, wishes))];
}
