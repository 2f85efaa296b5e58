import { useLayoutEffect } from 'react';
import { updateProject } from '@/services/projects/projectList';
import type { OpenBoard } from '@/services/sync';

const PRECISION_MS = 10_000;

/** Notes when a local project was last edited. The server does that for a cloud board. */
export function useEditedDate({ place, scene }: OpenBoard) {
  useLayoutEffect(() => {
    if (place.kind !== 'project') return;
    let notedAt = 0;
    return scene.subscribe(() => {
      if (Date.now() - notedAt < PRECISION_MS) return;
      notedAt = Date.now();
      // The board itself warns when the device is full.
      updateProject(place.id, () => ({ editedAt: new Date() })).catch(() => undefined);
    });
  }, [place, scene]);
}
