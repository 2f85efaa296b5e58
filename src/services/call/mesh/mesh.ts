import { createStore } from 'zustand/vanilla';
import { videoAudience, type CallMember, type Peer } from '@/domain/call/peers';
import { videoQualityFor } from '@/domain/call/videoQuality';
import type { Company, DeviceKind } from '../transport';
import type { FarEnd } from './link';
import { openLinks } from './links';
import type { LocalMedia } from './localMedia';
import type { Roster } from './roster';
import type { Signals } from './signals';
import type { LocalState } from './sources';

interface MeshParts {
  uid: string;
  local: LocalMedia['store'];
  roster: Roster['store'];
  signals: Signals;
  configuration(): RTCConfiguration;
}

interface MeshState extends Company {
  peers: (Peer & FarEnd)[];
}

const affectsOthers = (now: LocalState, before: LocalState) =>
  (['microphone', 'camera', 'speaking'] as const).some((part) => now[part] !== before[part]);

/** Links this device to everyone who is both in the call and admitted, and decides who gets what. */
export function openMesh({ uid, local, roster, signals, configuration }: MeshParts) {
  const store = createStore<MeshState>(() => ({ online: true, peers: [] }));
  const links = openLinks({ uid, signals, configuration, onChange: report });
  let members = new Map<string, CallMember>();
  let watched: readonly string[] = [];
  let closed = false;

  function liveTrack(kind: DeviceKind) {
    const { status, track } = local.getState()[kind];
    return status === 'on' ? track : null;
  }

  function share() {
    const { peers } = store.getState();
    const audience = videoAudience(peers);
    const quality = videoQualityFor(peers.length + 1);
    for (const peer of peers) {
      const camera = audience.includes(peer.uid) ? liveTrack('camera') : null;
      const note = { speaking: local.getState().speaking, wantsVideo: watched.includes(peer.uid) };
      links.to(peer.uid)?.share({ microphone: liveTrack('microphone'), camera, quality }, note);
    }
  }

  function report() {
    const { online, others } = roster.getState();
    const peers = others.flatMap(({ id }) => {
      const member = members.get(id);
      const far = links.to(id)?.far();
      return member && far?.link ? [{ ...member, ...far, link: far.link }] : [];
    });
    store.setState({ online, peers });
    share();
  }

  function reconcile() {
    const { session, others } = roster.getState();
    const admitted = others.filter(({ id }) => members.has(id));
    links.reconcile(closed ? null : session, admitted);
    report();
  }

  signals.store.subscribe(reconcile);
  local.subscribe((now, before) => affectsOthers(now, before) && share());
  roster.subscribe((now, before) => {
    if (now.online && !before.online) links.retryNow();
    reconcile();
  });

  return {
    store,
    memberOf: (memberUid: string) => members.get(memberUid),
    admit(admitted: readonly CallMember[]) {
      members = new Map(admitted.map((member) => [member.uid, member]));
      reconcile();
    },
    watch(uids: readonly string[]) {
      watched = uids;
      share();
    },
    close() {
      closed = true;
      reconcile();
    },
  };
}
