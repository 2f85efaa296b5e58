import type { PeerNote } from './signalling';

const MOST_TILES = 8;
/** Nobody shows, or sends video to, more other people than this. */
const MOST_VIDEO_PEERS = MOST_TILES - 1;

export type LinkState = 'connecting' | 'connected' | 'reconnecting' | 'noRoute';
export type CallHealth = LinkState | 'alone' | 'partly';

export interface CallMember {
  uid: string;
  isTeacher: boolean;
}

/** Someone else in the call, as this device knows them. */
export interface Peer extends CallMember, PeerNote {
  link: LinkState;
  /** When they last began to speak, or 0. */
  spokeAt: number;
}

/** One word for the whole call; each tile has its own link's. */
export function healthOf(online: boolean, peers: readonly Peer[]): CallHealth {
  if (!online) return 'reconnecting';
  const has = (state: LinkState) => peers.some(({ link }) => link === state);
  if (has('connected')) return has('reconnecting') || has('noRoute') ? 'partly' : 'connected';
  return (['reconnecting', 'connecting', 'noRoute'] as const).find(has) ?? 'alone';
}

const teachersFirst = (a: Peer, b: Peer) => Number(b.isTeacher) - Number(a.isTeacher);
const speakersFirst = (a: Peer, b: Peer) =>
  Number(b.speaking) - Number(a.speaking) || b.spokeAt - a.spokeAt;

/** Who gets a tile: the teacher, then whoever spoke last. They keep their order, so tiles stay put. */
export function peersInView(peers: readonly Peer[]): Peer[] {
  const chosen = [...peers]
    .sort((a, b) => teachersFirst(a, b) || speakersFirst(a, b))
    .slice(0, MOST_VIDEO_PEERS);
  return peers.filter((peer) => chosen.includes(peer)).sort(teachersFirst);
}

/** Who is sent our video, out of those who show our tile. */
export const videoAudience = (peers: readonly Peer[]): string[] =>
  peers
    .filter(({ wantsVideo, link }) => wantsVideo && link === 'connected')
    .sort(teachersFirst)
    .slice(0, MOST_VIDEO_PEERS)
    .map(({ uid }) => uid);

export const joinsMuted = (isTeacher: boolean, othersInCall: number) =>
  !isTeacher && othersInCall >= MOST_TILES;
