import { useMutation, type QueryKey } from '@tanstack/react-query';
import type { Change } from '@/lib/live/changes';
import { useAccount } from './useAccount';

export interface NextPage<Start> {
  load: (start: Start) => void;
  /** Where the page that is loading, or has failed, starts. */
  start: Start | undefined;
  isLoading: boolean;
  error: Error | null;
}

interface Paging<List, Page, Start> {
  queryKey: QueryKey;
  fetchPage: (start: Start) => Promise<Page>;
  add: (list: List, start: Start, page: Page) => List;
  apply: (list: List, change: Change) => List;
}

/** Extends a cached list that live events also write to. */
export function useNextPage<List, Page, Start>({
  queryKey,
  fetchPage,
  add,
  apply,
}: Paging<List, Page, Start>): NextPage<Start> {
  const { liveCache, queryClient } = useAccount();
  const { mutate, isPending, error, variables } = useMutation({
    mutationKey: queryKey,
    gcTime: 0,
    mutationFn: async (start: Start) => {
      const extended = await liveCache.fetchAndReplay(
        async () => {
          const page = await fetchPage(start);
          const list = queryClient.getQueryData<List>(queryKey);
          return list && add(list, start, page);
        },
        (list, change) => list && apply(list, change),
      );
      queryClient.setQueryData(queryKey, extended);
    },
  });
  const load = (start: Start): void => {
    if (!queryClient.isMutating({ mutationKey: queryKey, exact: true })) mutate(start);
  };
  return { load, start: variables, isLoading: isPending, error };
}
