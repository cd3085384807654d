import { QueryClient, type Query } from '@tanstack/react-query';
import { ApiError } from '@/lib/api/client';
import { createSaver, EVERYONE, forgetSavedQueriesExcept } from '@/lib/api/savedQueries';
import { useConnectivity } from './connectivity';
import { api, GUEST, ownerOf, useSession } from './session';

const RETRY_MS = 15_000;

const mayPass = (error: unknown): boolean => error instanceof ApiError && error.kind !== 'refused';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The live stream keeps data fresh, and a resync refetches after any gap in it.
      staleTime: Infinity,
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      // Offline, a query fails at once and says so, rather than wait behind a skeleton.
      networkMode: 'always',
      retry: (failures, error) =>
        failures < 2 && useConnectivity.getState().isOnline && mayPass(error),
      // A failed catch-up would otherwise leave an open screen behind until the next gap.
      refetchInterval: ({ state }) => mayPass(state.error) && RETRY_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

/** GETs a route as whoever is signed in. */
export async function read<Data>(path: string, params?: object): Promise<Data> {
  return (await api().get<Data>(path, { params })).data;
}

export const currentOwner = (): string => ownerOf(useSession.getState());

/** For small queries whose key starts with EVERYONE. */
export const publicSaver = createSaver({ owner: () => EVERYONE, maxLength: 150_000 });
/** For small queries of the signed-in account. */
export const accountSaver = createSaver({ owner: currentOwner, maxLength: 60_000 });

const isPersonal = (query: Query): boolean => query.queryKey[0] !== EVERYONE;

useSession.subscribe((session, before) => {
  if (!useSession.persist.hasHydrated() || ownerOf(session) === ownerOf(before)) return;
  void forgetSavedQueriesExcept(ownerOf(session));
  // What a guest saw is public, and stays on screen while it is refetched. An account's does not.
  if (ownerOf(before) === GUEST) void queryClient.invalidateQueries({ predicate: isPersonal });
  else void queryClient.resetQueries({ predicate: isPersonal });
});
