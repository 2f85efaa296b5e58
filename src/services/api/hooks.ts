import {
  skipToken,
  useMutation,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type * as z from 'zod';
import type { Contract } from '@/domain/contract';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '../context';
import type { Database, DocumentSource, ListSource } from '../firebase/database';
import { liveQuery, type Watch } from './liveQuery';

/** A listener outlives its screen by this long, so that coming back is instant and reads nothing. */
const LINGER_MS = 5 * MINUTE_MS;

function liveOptions<Data>(source: { schema: unknown } | null, watch: Watch<Data> | null) {
  return {
    queryKey: ['live', { ...source, schema: undefined }],
    queryFn: watch ? liveQuery(watch) : skipToken,
    staleTime: Infinity,
    gcTime: LINGER_MS,
    structuralSharing: false,
  } as const;
}

/** For `useQueries` and prefetching; a single list needs only `useLiveList`. */
export function liveListOptions<Row>(database: Database, source: ListSource<Row> | null) {
  return liveOptions<Row[]>(source, source && ((to) => database.watchList(source, to)));
}

/** A null source waits, for a query that depends on another. */
export function useLiveList<Row>(source: ListSource<Row> | null) {
  return useQuery(liveListOptions(useServices().database, source));
}

/** `data` waits for every list, and a retry asks again only for those that failed. */
export function asOneList<Row>(lists: UseQueryResult<Row[]>[]) {
  const failed = lists.filter(({ error }) => error);
  return {
    data: lists.every(({ data }) => data) ? lists.flatMap(({ data }) => data ?? []) : undefined,
    error: failed[0]?.error,
    refetch: () => failed.forEach((list) => list.refetch()),
  };
}

/** Several lists as one. Rules look a family up by payer, so it needs a query for each. */
export function useLiveLists<Row>(sources: readonly ListSource<Row>[]) {
  const { database } = useServices();
  const queries = sources.map((source) => liveListOptions(database, source));
  return asOneList(useQueries({ queries }));
}

export function liveDocumentOptions<Row>(database: Database, source: DocumentSource<Row> | null) {
  return liveOptions<Row | null>(source, source && ((to) => database.watch(source, to)));
}

export function useLiveDocument<Row>(source: DocumentSource<Row> | null) {
  return useQuery(liveDocumentOptions(useServices().database, source));
}

export function useServerCall<Input extends z.ZodType, Output extends z.ZodType>(
  contract: Contract<Input, Output>,
) {
  const { server } = useServices();
  return useMutation({ mutationFn: (input: z.input<Input>) => server.call(contract, input) });
}
