import type {
  Author,
  Decision,
  NewDecision,
  ReportedItem,
  ReportPage,
} from '@nature-guide/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasStatus } from '@/lib/api/client';
import type { ReportState } from '@/lib/api/endpoints';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Account } from '@/runtime/account';
import { showToast } from '@/store/toast';
import { useAccount } from './useAccount';

/** No live event tells of a report, and the links to hidden photos run out. */
const REFRESH_MS = 30_000;

export function useReportedItems(state: ReportState): UseInfiniteQueryResult<ReportedItem[]> {
  const account = useAccount();
  return useInfiniteQuery({
    queryKey: queryKeys.reports(state),
    queryFn: ({ pageParam }) => account.api.getReports(state, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
}

const OUTCOMES: Record<Decision, string> = {
  hide: 'Moved to Hidden',
  dismiss: 'Reports dismissed',
  restore: 'Restored',
};

export async function decide({ api, queryClient }: Account, decision: NewDecision): Promise<void> {
  try {
    await api.decide(decision);
    showToast(OUTCOMES[decision.decision]);
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    showToast(`That ${decision.targetType} has been deleted`, 'info');
  }
  const withoutItem = (page: ReportPage): ReportPage => ({
    ...page,
    items: page.items.filter(({ targetId }) => targetId !== decision.targetId),
  });
  queryClient.setQueriesData<InfiniteData<ReportPage>>(
    { queryKey: queryKeys.allReports },
    (list) => list && { ...list, pages: list.pages.map(withoutItem) },
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.allReports });
}

export function usePeopleSearch(search: string): UseQueryResult<Author[]> {
  const account = useAccount();
  const q = search.trim();
  return useQuery({
    queryKey: queryKeys.people(q),
    queryFn: () => account.api.searchPeople(q),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export async function setBadge(
  { api, queryClient }: Account,
  { id, naturalist }: { id: string; naturalist: boolean },
): Promise<void> {
  const changed = await api.setBadge(id, naturalist);
  queryClient.setQueriesData<Author[]>({ queryKey: queryKeys.allPeople }, (people) =>
    people?.map((person) => (person.id === id ? changed : person)),
  );
  // A search that is under way may predate the change.
  void queryClient.invalidateQueries({ queryKey: queryKeys.allPeople });
  showToast(`${changed.displayName} is ${naturalist ? 'now' : 'no longer'} a naturalist`);
}
