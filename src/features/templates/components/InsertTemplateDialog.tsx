import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useTranslation } from 'react-i18next';
import { Dialog, EmptyState, ErrorBanner, Loading } from '@/components';
import { useJob } from '@/components/useJob';
import { AppError, hasCode } from '@/domain/errors';
import { assetIdsOf } from '@/domain/library/assetIds';
import { BoardCard, BoardResults } from '@/features/boards';
import type { ExtensionProps } from '@/features/editor';
import { useServices } from '@/services/context';
import { stopIfCancelled } from '@/services/media/stopIfCancelled';
import type { BoardPlace, OpenBoard } from '@/services/sync';
import { useTemplates } from '../hooks/useTemplates';

/** Offline, the device's copy of the template will do. */
async function latestElementsOf(template: OpenBoard) {
  await template.whenCurrent().catch((error: unknown) => {
    if (!hasCode(error, 'offline')) throw error;
  });
  if (!template.scene.bounds()) throw new AppError('templateEmpty');
  return template.scene.all();
}

export function InsertTemplateDialog(props: ExtensionProps & { onClose: () => void }) {
  const { board, editor, onClose } = props;
  const { t } = useTranslation('library');
  const { boards, media } = useServices();
  const templates = useTemplates();

  const insert = useJob(async (from: BoardPlace, job) => {
    const elements = await boards.borrow(from, latestElementsOf);
    await media.copy(assetIdsOf(elements), from, board.place, job);
    stopIfCancelled(job.signal);
    editor.append(elements);
    onClose();
  });

  return (
    <Dialog title={t('templates.insertTitle')} width="column" onClose={onClose}>
      <ErrorBanner error={insert.error} />
      {insert.busy ? (
        <Loading />
      ) : (
        <BoardResults
          list={templates}
          empty={
            <EmptyState
              icon={LayoutTemplate}
              title={t('templates.emptyTitle')}
              message={t('templates.noneToInsert')}
            />
          }
        >
          {(template) => (
            <BoardCard
              board={template}
              onPress={() => insert.start({ kind: 'board', id: template.id })}
            />
          )}
        </BoardResults>
      )}
    </Dialog>
  );
}
