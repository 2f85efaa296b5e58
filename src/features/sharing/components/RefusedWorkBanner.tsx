import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/design-system';
import { useServices } from '@/services/context';
import { boardsWithQueuedEdits, type OpenBoard } from '@/services/sync';
import { until } from '@/services/until';
import { useAccount } from '@/state/session';

/** Waits for the server's answer, for as long as the device is offline. */
async function isRefused({ status }: OpenBoard): Promise<boolean> {
  await until(status, ({ refused, unsaved }) => refused || unsaved === 0);
  return status.getState().refused;
}

/** Leads to edits that were refused after their board was closed. No list may show that board now. */
export function RefusedWorkBanner() {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { boards } = useServices();
  const { uid } = useAccount();
  const enabled = useIsFocused();
  const { data: queued = [] } = useQuery({
    queryKey: ['queuedBoards', uid],
    queryFn: () => boardsWithQueuedEdits(uid),
    enabled,
  });
  const refusals = useQueries({
    queries: queued.map((id) => ({
      queryKey: ['refusedWork', uid, id],
      queryFn: () => boards.borrow({ kind: 'board', id }, isRefused),
      enabled,
    })),
  });

  const boardId = queued.find((_, index) => refusals[index]?.data);
  if (!boardId) return null;
  return (
    <Banner tone="danger" message={t('refused.elsewhere')}>
      <Button
        variant="plain"
        label={t('refused.review')}
        onPress={() => navigation.navigate('Board', { boardId })}
      />
    </Banner>
  );
}
