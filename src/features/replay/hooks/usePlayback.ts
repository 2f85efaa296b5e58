import { useCallback, useEffect, useMemo, useReducer, useState } from 'react';
import { boundsOf, heightOf, overlaps } from '@/domain/board';
import { Playback } from '@/domain/replay/playback';
import type { Step, Timeline } from '@/domain/replay/timeline';
import type { Editor } from '@/features/editor';

const STEP_MS = 250;
const ABOVE_THE_PANEL = 0.65;

function bringIntoView({ view }: Editor, step: Step | undefined) {
  if (!step || step.element.deleted || step.element.kind === 'paper') return;
  const box = boundsOf(step.element);
  const clear = view.clearBox();
  if (overlaps({ ...clear, maxY: clear.minY + heightOf(clear) * ABOVE_THE_PANEL }, box)) return;
  view.fit(box, { maxZoom: view.camera.getState().zoom, animate: true });
}

/** Shows a timeline in the editor in place of the live board. */
export function usePlayback(
  editor: Editor,
  timeline: Timeline,
  writerId: string | null,
  since: number,
) {
  const playback = useMemo(
    () => new Playback(timeline, writerId, since),
    [timeline, writerId, since],
  );
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const [played, setPlayed] = useState<Playback | null>(null);
  const { position, steps, rewind } = playback;
  const playing = played === playback && position < steps.length;

  useEffect(() => {
    editor.showScene(playback.scene);
    bringIntoView(editor, playback.steps.at(-1));
  }, [editor, playback]);

  const stepTo = useCallback(
    (wanted: number) => {
      playback.seek(wanted);
      bringIntoView(editor, playback.steps[playback.position - 1]);
      redraw();
    },
    [editor, playback],
  );

  useEffect(() => {
    if (!playing) return;
    const timer = setInterval(() => stepTo(playback.position + 1), STEP_MS);
    return () => clearInterval(timer);
  }, [playing, playback, stepTo]);

  return {
    position,
    steps,
    rewind,
    playing,
    seek(wanted: number) {
      setPlayed(null);
      playback.seek(wanted);
      redraw();
    },
    step(by: number) {
      setPlayed(null);
      stepTo(position + by);
    },
    togglePlay() {
      if (position === steps.length) stepTo(0);
      setPlayed(playing ? null : playback);
    },
  };
}
