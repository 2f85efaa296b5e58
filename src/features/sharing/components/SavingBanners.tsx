import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, Button } from '@/design-system';
import type { OpenBoard } from '@/services/sync';
import { useRefusedWork } from '../hooks/useRefusedWork';

function RefusedBanner({ board }: { board: OpenBoard }) {
  const { t } = useTranslation(['sharing', 'errors', 'common']);
  const { saveAsProject, isSaving, discard } = useRefusedWork(board);
  const mayDraw = useStore(board.status, ({ scope }) => scope !== 'view');
  return (
    <Banner tone="danger" message={t('errors:editRefused')}>
      <Button
        variant="plain"
        label={t('refused.saveAsProject')}
        busy={isSaving}
        onPress={saveAsProject}
      />
      {mayDraw && <Button variant="plain" label={t('common:retry')} onPress={board.retryRefused} />}
      <Button variant="quietDanger" label={t('refused.discard')} onPress={discard} />
    </Banner>
  );
}

/** Warnings that stay for as long as work is at risk. */
export function SavingBanners({ board }: { board: OpenBoard }) {
  const { t } = useTranslation('sharing');
  const storageFull = useStore(board.status, (status) => status.storageFull);
  const refused = useStore(board.status, (status) => status.refused);
  return (
    <>
      {storageFull && <Banner tone="danger" icon={HardDrive} message={t('storageFull')} />}
      {refused && <RefusedBanner board={board} />}
    </>
  );
}
