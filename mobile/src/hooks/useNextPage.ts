import { useMutation, type QueryKey } from '@tanstack/react-query';
import type { Change } from '@/lib/live/changes';
import { fetchAndReplay } from '@/store/liveCache';
import { currentOwner, queryClient } from '@/store/queries';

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
  const current = (): List | undefined => queryClient.getQueryData<List>(queryKey);
  const { mutate, isPending, error } = useMutation({
    mutationKey: queryKey,
    gcTime: 0,
    mutationFn: async (cursor: string) => {
      const owner = currentOwner();
      const extended = await fetchAndReplay(
        async () => {
          const page = await fetchPage(cursor);
          const list = current();
          // After a refetch or a change of account, the page no longer joins on to the list.
          return list?.nextCursor === cursor && owner === currentOwner()
            ? append(list, page)
            : undefined;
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
