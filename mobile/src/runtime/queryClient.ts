import { QueryClient } from '@tanstack/react-query';
import { isTemporary } from '@/lib/api/client';
import { useConnectivity } from '@/store/connectivity';

const RETRY_MS = 15_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The live stream keeps data fresh, and a resync refetches after any gap in it.
        staleTime: Infinity,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
        // Offline, a query fails at once and says so, rather than wait behind a skeleton.
        networkMode: 'always',
        retry: (failures, error) =>
          failures < 2 && useConnectivity.getState().isOnline && isTemporary(error),
        // Without this, a screen whose refetch failed would stay out of date until the next resync.
        refetchInterval: ({ state }) => isTemporary(state.error) && RETRY_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
