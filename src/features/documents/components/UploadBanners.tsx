import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, Button } from '@/design-system';
import { sum } from '@/domain/numbers';
import { useServices } from '@/services/context';
import type { Upload } from '@/services/media';
import type { OpenBoard } from '@/services/sync';
import { showError } from '@/state/toast';
import { FailureBanner } from './FailureBanner';
import { TransferBanner } from './TransferBanner';

/** Takes an upload's pages off the board or puts them back, as far as this person still may. */
function setDeleted(board: OpenBoard, { elementIds }: Upload, deleted: boolean) {
  const ids = new Set(elementIds);
  const changed = board
    .allVersions()
    .filter((element) => ids.has(element.id) && element.deleted !== deleted)
    .filter((element) => board.mayChange(element));
  if (changed.length > 0) board.commit(changed.map((element) => ({ ...element, deleted })));
}

function FailedUpload({ board, upload }: { board: OpenBoard; upload: Upload }) {
  const { outbox } = useServices().media;
  const takeOffBoard = useEffectEvent(() => setDeleted(board, upload, true));
  useEffect(() => takeOffBoard(), []);
  return (
    <FailureBanner
      name={upload.name}
      error={upload.error}
      retry={() => {
        setDeleted(board, upload, false);
        outbox.retry(upload).catch(showError);
      }}
      dismiss={() => {
        setDeleted(board, upload, true);
        outbox.discard(upload).catch(showError);
      }}
    />
  );
}

/** One banner for all that is on its way, and one for the first file that failed. */
export function UploadBanners({ board }: { board: OpenBoard }) {
  const { t } = useTranslation(['documents', 'common']);
  const { outbox } = useServices().media;
  const uploads = useStore(outbox.uploads).filter(({ boardId }) => boardId === board.place.id);
  const failed = uploads.find(({ state }) => state === 'failed');
  const going = uploads.filter(({ state }) => state !== 'failed');
  const words = { name: going[0]?.name ?? '', count: going.length };
  const cancel = () =>
    going.forEach((upload) => {
      setDeleted(board, upload, true);
      outbox.discard(upload).catch(showError);
    });
  const isOffline = going.some(({ state }) => state === 'offline');
  return (
    <>
      {failed && <FailedUpload key={failed.id} board={board} upload={failed} />}
      {isOffline && (
        <Banner icon={CloudOff} message={t('waiting', words)}>
          <Button variant="plain" label={t('common:cancel')} onPress={cancel} />
        </Banner>
      )}
      {!isOffline && going.length > 0 && (
        <TransferBanner
          message={t('sending', words)}
          fraction={sum(going.map(({ progress }) => progress)) / going.length}
          onCancel={cancel}
        />
      )}
    </>
  );
}
