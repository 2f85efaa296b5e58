import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadFailure, Loading, Screen, useGoBack } from '@/components';
import { hasCode } from '@/domain/errors';
import { describeError } from '@/services/i18n';

interface Refusal {
  error: unknown;
  onRetry: () => void;
}

function Unavailable({ error, onRetry }: Refusal) {
  const { t } = useTranslation(['editor', 'common']);
  const goBack = useGoBack();
  if (!hasCode(error, 'boardFull', 'removedFromBoard')) {
    return <LoadFailure error={error} onRetry={onRetry} />;
  }
  const isFull = error.code === 'boardFull';
  return (
    <EmptyState
      tone="attention"
      icon={isFull ? Users : UserX}
      title={t(isFull ? 'barred.boardFull' : 'barred.removedFromBoard')}
      message={describeError(error)}
      action={
        isFull
          ? { label: t('common:retry'), onPress: onRetry }
          : { label: t('barred.leave'), onPress: goBack }
      }
    />
  );
}

/** Stands in the board's place while it opens, and says why if it cannot. */
export function Doorway({ error, onRetry, children }: PropsWithChildren<Refusal>) {
  const { t } = useTranslation('editor');
  return (
    <Screen title={t('board')}>
      {error ? <Unavailable error={error} onRetry={onRetry} /> : <Loading />}
      {children}
    </Screen>
  );
}
