import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { notifier } from '@/services/reminders/notifier';

/** Checked again on each return to the app, which may be from the system's settings. */
export function useNotificationsAllowed() {
  const { data: allowed, refetch: recheck } = useQuery({
    queryKey: ['notificationsAllowed'],
    queryFn: () => notifier.isAllowed(),
  });
  useEffect(() => {
    const foreground = AppState.addEventListener('change', () => void recheck());
    return () => foreground.remove();
  }, [recheck]);
  return { allowed, recheck };
}
