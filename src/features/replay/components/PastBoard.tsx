import type { Timeline } from '@/domain/replay/timeline';
import type { Editor } from '@/features/editor';
import { usePlayback } from '../hooks/usePlayback';

/** The end of a timeline with no way to wind it back, for those who may not see its history. */
export function PastBoard({ editor, timeline }: { editor: Editor; timeline: Timeline }) {
  usePlayback(editor, timeline, null, 0);
  return null;
}
