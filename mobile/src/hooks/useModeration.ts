import type {
  Author,
  Decision,
  NewDecision,
  ProfileList,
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
import { showToast } from '@/store/toast';
import { queryClient, read } from '@/store/queries';
import { api } from '@/store/session';

export type ReportState = 'open' | 'actioned';

const REPORTS = 'reports';
const PEOPLE = 'people';
/** No live event tells of a report, and the links to hidden photos run out. */
const REFRESH_MS = 30_000;

export function useReportedItems(state: ReportState): UseInfiniteQueryResult<ReportedItem[]> {
  return useInfiniteQuery({
    queryKey: [REPORTS, state],
    queryFn: ({ pageParam }) => read<ReportPage>('/reports', { state, cursor: pageParam }),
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

export async function decide(decision: NewDecision): Promise<void> {
  try {
    await api().post('/reports/decisions', decision);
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
    { queryKey: [REPORTS] },
    (list) => list && { ...list, pages: list.pages.map(withoutItem) },
  );
  void queryClient.invalidateQueries({ queryKey: [REPORTS] });
}

export function usePeopleSearch(search: string): UseQueryResult<Author[]> {
  const q = search.trim();
  return useQuery({
    queryKey: [PEOPLE, q],
    queryFn: async () => (await read<ProfileList>('/profiles', { q })).profiles,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export async function setBadge({
  id,
  naturalist,
}: {
  id: string;
  naturalist: boolean;
}): Promise<void> {
  const { data: changed } = await api().put<Author>(`/profiles/${id}/badge`, { naturalist });
  queryClient.setQueriesData<Author[]>({ queryKey: [PEOPLE] }, (people) =>
    people?.map((person) => (person.id === id ? changed : person)),
  );
  // A search that is under way may predate the change.
  void queryClient.invalidateQueries({ queryKey: [PEOPLE] });
  showToast(`${changed.displayName} is ${naturalist ? 'now' : 'no longer'} a naturalist`);
}
