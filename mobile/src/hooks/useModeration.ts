import {
  shownName,
  type Decision,
  type ModeratedProfile,
  type NewDecision,
  type QueueCounts,
  type ReportedItem,
  type ReportedThread,
  type ReportPage,
  type SuspensionChange,
} from '@nature-guide/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasStatus, messageOf } from '@/lib/api/client';
import type { ReportState } from '@/lib/api/endpoints';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Account } from '@/runtime/account';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { useAccount } from './useAccount';

/** No event tells of an edit to a reported item, and the links to hidden photos run out. */
const REFRESH_MS = 30_000;
const NOTHING_WAITS: QueueCounts = { openReports: 0, submittedProposals: 0 };

export function useIsModerator(): boolean {
  return useSession(({ profile, token }) => token !== null && profile?.role === 'moderator');
}

/** What awaits a moderator. For anyone else, nothing does. */
export function useQueueCounts(): QueueCounts {
  const account = useAccount();
  const isModerator = useIsModerator();
  const { data } = useQuery({
    queryKey: queryKeys.queueCounts,
    queryFn: () => account.api.getQueueCounts(),
    enabled: isModerator,
  });
  return (isModerator && data) || NOTHING_WAITS;
}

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

export function useReportedThread(targetId: string): UseQueryResult<ReportedThread> {
  const account = useAccount();
  return useQuery({
    queryKey: queryKeys.reportedThread(targetId),
    queryFn: () => account.api.getReportedThread(targetId),
    gcTime: 0,
  });
}

const OUTCOMES: Record<Decision, string> = {
  hide: 'Hidden',
  dismiss: 'Reports dismissed',
  restore: 'Restored',
};

export async function decide({ api, queryClient }: Account, decision: NewDecision): Promise<void> {
  try {
    await api.decide(decision);
    showToast(OUTCOMES[decision.decision]);
  } catch (error) {
    // The card was out of date, and goes all the same.
    if (hasStatus(error, 404)) showToast(`That ${decision.targetType} has been deleted`, 'info');
    else if (hasStatus(error, 409)) showToast(messageOf(error), 'info');
    else throw error;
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

export function usePeopleSearch(search: string): UseQueryResult<ModeratedProfile[]> {
  const account = useAccount();
  const q = search.trim();
  return useQuery({
    queryKey: queryKeys.people(q),
    queryFn: () => account.api.searchPeople(q),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

function showChangedPerson(
  { queryClient }: Account,
  changed: ModeratedProfile,
  news: string,
): void {
  queryClient.setQueriesData<ModeratedProfile[]>({ queryKey: queryKeys.allPeople }, (people) =>
    people?.map((person) => (person.id === changed.id ? changed : person)),
  );
  // A search that is under way may predate the change.
  void queryClient.invalidateQueries({ queryKey: queryKeys.allPeople });
  showToast(`${shownName(changed)} is ${news}`);
}

export async function setBadge(
  account: Account,
  { id, naturalist }: { id: string; naturalist: boolean },
): Promise<void> {
  const changed = await account.api.setBadge(id, naturalist);
  showChangedPerson(account, changed, `${naturalist ? 'now' : 'no longer'} a naturalist`);
}

/** The stream's events take what the person wrote off every screen, or bring it back. */
export async function setSuspension(
  account: Account,
  { id, ...change }: SuspensionChange & { id: string },
): Promise<void> {
  const changed = await account.api.setSuspension(id, change);
  const news = changed.suspended ? 'suspended. You can lift it in People.' : 'no longer suspended';
  showChangedPerson(account, changed, news);
}
