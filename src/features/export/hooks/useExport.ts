import { useJob } from '@/components/useJob';
import type { Editor } from '@/features/editor';
import { useServices } from '@/services/context';
import { shareFile } from '@/services/files';
import { i18n } from '@/services/i18n';
import { stopIfCancelled } from '@/services/media/stopIfCancelled';
import { findProject } from '@/services/projects/projectList';
import type { OpenBoard } from '@/services/sync';
import type { Format } from '../formats';

const titleOf = async ({ status, place }: OpenBoard) =>
  status.getState().details?.title ??
  (await findProject(place.id))?.name ??
  i18n.t('library:boards.untitled');

const afterNextPaint = () =>
  new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

export function useExport(board: OpenBoard, editor: Editor, onDone: () => void) {
  const { media } = useServices();
  return useJob(async ({ write, extension }: Format, job) => {
    // A large board holds the thread for a moment, so the sheet first shows that it is working.
    await afterNextPaint();
    const title = await titleOf(board);
    const subject = { media, place: board.place, scene: editor.shownScene() };
    const content = await write({ ...subject, title, view: editor.view }, job);
    stopIfCancelled(job.signal);
    await shareFile({ title, extension, content });
    onDone();
  });
}
