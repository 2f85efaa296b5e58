import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFailure, Loading } from '@/components';
import { Button, Stack } from '@/design-system';
import { AppError } from '@/domain/errors';
import { createQueryClient } from '@/services/api/queryClient';
import { useServices } from '@/services/context';
import { reconnectWithNetwork, useOnline } from '@/state/connection';
import { followSession } from '@/state/followSession';
import { SessionContext, useSessionStore } from '@/state/session';

/** Holds the app back until we know who is here, and forgets their data when they go. */
export function SessionGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const session = useSessionStore((state) => state.session);
  const online = useOnline();
  const [queries] = useState(createQueryClient);

  useEffect(() => followSession(services), [services]);
  useEffect(() => reconnectWithNetwork(services.database), [services]);
  useEffect(
    () =>
      useSessionStore.subscribe((now, before) => {
        if (before.session?.uid && now.session?.uid !== before.session.uid) queries.removeQueries();
      }),
    [queries],
  );

  if (!session) return online ? <Loading /> : <Unreachable />;
  return (
    <QueryClientProvider client={queries}>
      <SessionContext value={session}>{children}</SessionContext>
    </QueryClientProvider>
  );
}

/** Signed in, but with neither a connection nor a copy of the profile on this device. */
function Unreachable() {
  const { t } = useTranslation();
  const { auth, database } = useServices();
  return (
    <Stack grow align="center" justify="center">
      <LoadFailure error={new AppError('offline')} onRetry={database.reconnect} />
      <Button variant="quiet" label={t('signOut')} onPress={() => auth.signOut()} />
    </Stack>
  );
}
