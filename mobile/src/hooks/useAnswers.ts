import type { NamingList, Post } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { queryKeys } from '@/lib/api/queryKeys';
import { nextQuestion } from '@/lib/live/feed';
import { feedQuery } from '@/runtime/feeds';
import { useAccount } from './useAccount';

/** Each naturalist's naming that counts, oldest first. It is empty until the server has said. */
export function useNamings({
  id,
  namingCount,
}: Pick<Post, 'id' | 'namingCount'>): NamingList['namings'] {
  const account = useAccount();
  const { data } = useQuery({
    queryKey: queryKeys.namings(id),
    queryFn: () => account.api.getNamings(id),
    enabled: namingCount > 0,
  });
  return (namingCount > 0 && data?.namings) || [];
}

export function useOpenQuestionCount(): number | undefined {
  const account = useAccount();
  return useQuery({
    queryKey: queryKeys.openQuestions,
    queryFn: () => account.api.countOpenQuestions(),
  }).data?.count;
}

/** The open question to go on to from this one. One whose answer is still in the queue is passed over. */
export function useNextQuestion(answered: Post): Post | undefined {
  const account = useAccount();
  const { data } = useQuery(feedQuery(account, { filter: 'unanswered' }, () => true));
  const queued = useStore(account.pending, ({ pending }) => pending);
  const isMineToAnswer = ({ id, profileId }: Post): boolean =>
    profileId !== account.id &&
    !queued.some(({ item }) => item.kind === 'comment' && item.content.postId === id);
  return nextQuestion(data?.posts.filter(isMineToAnswer) ?? [], answered);
}
