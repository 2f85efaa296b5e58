import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { MAX_ZOOM, type Box } from '@/domain/board';
import type { Editor, ExtensionProps } from '@/features/editor';

export interface Following {
  leaderId: string | null;
  follow: (uid: string | null) => void;
}

export const showView = ({ view }: Editor, box: Box) =>
  view.fit(box, { animate: true, margin: 0, maxZoom: MAX_ZOOM });

/** Follows someone's view until this person moves their own, and shares theirs with followers. */
export function useFollowing({ board: { presence, authorId }, editor }: ExtensionProps): Following {
  const [leaderId, follow] = useState<string | null>(null);
  const isFollowed = useStore(presence.others, (others) =>
    others.some(({ following }) => following === authorId),
  );

  useEffect(() => {
    if (!leaderId) return;
    let shown: Box | null = null;
    function keepUp() {
      const leader = presence.others.getState().find(({ uid }) => uid === leaderId);
      if (!leader) return follow(null);
      if (!leader.view || shallow(leader.view, shown)) return;
      shown = leader.view;
      showView(editor, shown);
      // Passed on as it came: fitted again at each step, a ring of followers would zoom out for ever.
      if (isFollowed) presence.update({ view: shown });
    }
    presence.update({ following: leaderId });
    keepUp();
    const stops = [presence.others.subscribe(keepUp), editor.view.onUserMove(() => follow(null))];
    return () => {
      stops.forEach((stop) => stop());
      presence.update({ following: null, view: null });
    };
  }, [leaderId, isFollowed, presence, editor]);

  useEffect(() => {
    if (!isFollowed || leaderId) return;
    const share = () => presence.update({ view: editor.view.clearBox() });
    share();
    const stopSharing = editor.view.camera.subscribe(share);
    return () => {
      stopSharing();
      presence.update({ view: null });
    };
  }, [isFollowed, leaderId, presence, editor]);

  return { leaderId, follow };
}
