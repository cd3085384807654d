import { yearOf, type Post, type YearList } from '@nature-guide/contract';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { queryKeys } from '@/lib/api/queryKeys';
import { showToast } from '@/store/toast';
import type { Account } from './account';

export const yearListQuery = (account: Account, year: number): FetchQueryOptions<YearList> => ({
  queryKey: queryKeys.yearList(year),
  queryFn: () => account.api.getYearList(year),
  persister: account.savedCopies.persister(),
});

export async function cheerFirstOfYear(account: Account, post: Post): Promise<void> {
  if (!post.species || post.isQuestion || post.editedAt) return;
  const year = yearOf(post.seenOn);
  // With the signal gone again, the list shows it later.
  const list = await account.api.getYearList(year).catch(() => undefined);
  if (!list?.species.some(({ postId }) => postId === post.id)) return;
  // The socket, which would tell the lists too, may be down.
  void account.queryClient.invalidateQueries({ queryKey: queryKeys.allYearLists });
  showToast(
    `Your first ${post.species.commonName} of ${year}! That makes ${list.species.length} species.`,
  );
}
