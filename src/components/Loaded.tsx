import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError, hasCode } from '@/domain/errors';
import { describeError } from '@/services/i18n';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

type DataOf<Queries> = {
  [Name in keyof Queries]: Queries[Name] extends Loadable<infer Data> ? NonNullable<Data> : never;
};

/** Several queries as one, which has data once all of them do. */
export function allOf<Queries extends Record<string, Loadable<unknown>>>(
  queries: Queries,
): Loadable<DataOf<Queries> | null> {
  const all = Object.values(queries);
  const failed = all.filter((query) => query.error);
  const lacking = all.find((query) => query.data == null);
  const entries = Object.entries(queries).map(([name, query]) => [name, query.data]);
  return {
    data: (lacking ? lacking.data : Object.fromEntries(entries)) as DataOf<Queries>,
    error: failed[0]?.error,
    refetch: () => failed.forEach((query) => query.refetch()),
  };
}

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  if (hasCode(error, 'notFound')) {
    return <EmptyState icon={SearchX} title={t('missing.title')} message={t('missing.message')} />;
  }
  return (
    <EmptyState
      icon={hasCode(error, 'offline') ? CloudOff : CircleAlert}
      tone="attention"
      title={t('loadFailed')}
      message={describeError(error)}
      action={{ label: t('retry'), variant: 'secondary', onPress: () => onRetry() }}
    />
  );
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Deals with loading, failure and a missing document, so that a screen draws only its content. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>) {
  if (error || data === null) {
    return <LoadFailure error={error ?? new AppError('notFound')} onRetry={refetch} />;
  }
  return data === undefined ? <Loading /> : children(data);
}
