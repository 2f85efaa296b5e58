import { QueryClient } from '@tanstack/react-query';

/** Firestore and our own errors say when we are offline; the device's flag is often wrong. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
