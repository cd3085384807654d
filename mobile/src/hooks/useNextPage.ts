import { useMutation, type QueryKey } from '@tanstack/react-query';
import type { Change } from '@/lib/live/changes';
import { useAccount } from './useAccount';

export interface NextPage {
  load: () => void;
  isLoading: boolean;
  error: Error | null;
}

interface Paging<List, Page> {
  queryKey: QueryKey;
  fetchPage: (cursor: string) => Promise<Page>;
  append: (list: List, page: Page) => List;
  apply: (list: List, change: Change) => List;
}

/** Extends a cached list that live events also write to. */
export function useNextPage<List extends { nextCursor: string | null }, Page>({
  queryKey,
  fetchPage,
  append,
  apply,
}: Paging<List, Page>): NextPage {
  const { liveCache, queryClient } = useAccount();
  const current = (): List | undefined => queryClient.getQueryData<List>(queryKey);
  const { mutate, isPending, error } = useMutation({
    mutationKey: queryKey,
    gcTime: 0,
    mutationFn: async (cursor: string) => {
      const extended = await liveCache.fetchAndReplay(
        async () => {
          const page = await fetchPage(cursor);
          const list = current();
          // After a refetch, the page may no longer join on to the list.
          return list?.nextCursor === cursor ? append(list, page) : undefined;
        },
        (list, change) => list && apply(list, change),
      );
      queryClient.setQueryData(queryKey, extended);
    },
  });
  const load = (): void => {
    const cursor = current()?.nextCursor;
    if (cursor && !queryClient.isMutating({ mutationKey: queryKey, exact: true })) mutate(cursor);
  };
  return { load, isLoading: isPending, error };
}
