import { useQueries } from '@tanstack/react-query';
import { liveDocumentOptions } from '@/services/api/hooks';
import { practiceById } from '@/services/api/session.api';
import { useServices } from '@/services/context';
import { useAccount } from '@/state/session';

/** Every practice that the viewer can work in, as far as they have loaded. */
export function usePractices() {
  const { database } = useServices();
  const { practiceIds } = useAccount().profile;
  const queries = practiceIds.map((id) => liveDocumentOptions(database, practiceById(id)));
  return useQueries({ queries }).flatMap(({ data }) => data ?? []);
}
