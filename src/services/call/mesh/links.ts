import { randomUUID } from 'expo-crypto';
import type { Caller } from '@/domain/call/signalling';
import { openLink, type Link } from './link';
import type { Signals } from './signals';

const OFFER_AGAIN_MS = 3000;

interface LinksOptions {
  uid: string;
  signals: Signals;
  configuration(): RTCConfiguration;
  onChange(): void;
}

/** Keeps one link to each of a list of callers, and none to anyone else. */
export function openLinks({ uid, signals, configuration, onChange }: LinksOptions) {
  const links = new Map<string, Link & { pair: string; linkId: string }>();

  const offersTo = (peerId: string) => uid < peerId;

  function drop(peerId: string) {
    links.get(peerId)?.close();
    links.delete(peerId);
  }

  function open(peerId: string, pair: string, linkId: string) {
    drop(peerId);
    const link = openLink({
      offers: offersTo(peerId),
      configuration,
      send: (proposal) => void signals.send(peerId, { ...proposal, pair, linkId }),
      onChange,
      onBroken() {
        onChange();
        if (offersTo(peerId)) setTimeout(offerAgain, OFFER_AGAIN_MS);
      },
    });
    const offerAgain = () =>
      links.get(peerId)?.linkId === linkId && open(peerId, pair, randomUUID());
    links.set(peerId, { ...link, pair, linkId });
  }

  function keepUp(peerId: string, pair: string) {
    if (offersTo(peerId) && !links.has(peerId)) open(peerId, pair, randomUUID());
    const signal = signals.store.getState().from.get(peerId);
    if (signal?.pair !== pair) return;
    const isNewOffer = !offersTo(peerId) && links.get(peerId)?.linkId !== signal.linkId;
    if (isNewOffer) open(peerId, pair, signal.linkId);
    const link = links.get(peerId);
    if (link?.linkId === signal.linkId) link.hear(signal);
  }

  return {
    to: (peerId: string): Link | undefined => links.get(peerId),
    /** With no session of our own, there is nobody to link to. */
    reconcile(session: string | null, callers: Caller[]) {
      const pairWith = (caller: Caller) => [session, caller.session].sort().join(' ');
      const pairs = new Map(session ? callers.map((caller) => [caller.id, pairWith(caller)]) : []);
      for (const [peerId, link] of links) if (link.pair !== pairs.get(peerId)) drop(peerId);
      for (const [peerId, pair] of pairs) keepUp(peerId, pair);
    },
    retryNow: () => links.forEach((link) => link.retryNow()),
  };
}
