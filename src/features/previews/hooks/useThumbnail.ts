import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { isTeacher } from '@/domain/sharing/member';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '@/services/context';
import { saveThumbnail } from '@/services/projects/saveThumbnail';
import { findProject } from '@/services/projects/projectList';
import type { OpenBoard } from '@/services/sync';

const PAUSE_MS = 5000;
const AT_MOST_EVERY_MS = 5 * MINUTE_MS;

async function lacksThumbnail({ place, scene, status }: OpenBoard): Promise<boolean> {
  if (scene.size === 0) return false;
  if (place.kind === 'project') return !(await findProject(place.id))?.thumbnailId;
  const { details } = status.getState();
  return details?.listing === 'listed' && !details.thumbnailPath;
}

/** Redraws the thumbnail on leaving, and in some pauses, since a browser's tab can just close. */
export function useThumbnail(board: OpenBoard) {
  const { media } = useServices();
  useLayoutEffect(() => {
    let stale = false;
    let drawnAt = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function redraw() {
      clearTimeout(timer);
      if (!stale || !isTeacher(board.status.getState())) return;
      stale = false;
      drawnAt = Date.now();
      if (!(await saveThumbnail(media, board.place, board.scene))) stale = true;
    }

    function noteChange() {
      stale = true;
      clearTimeout(timer);
      timer = setTimeout(redraw, Math.max(PAUSE_MS, drawnAt + AT_MOST_EVERY_MS - Date.now()));
    }

    void lacksThumbnail(board).then((lacks) => lacks && noteChange());
    const stopWatching = board.scene.subscribe(noteChange);
    const appState = AppState.addEventListener('change', redraw);
    return () => {
      stopWatching();
      appState.remove();
      void redraw();
    };
  }, [board, media]);
}
