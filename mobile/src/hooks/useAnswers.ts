import type { NamingList, Post } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { queryKeys } from '@/lib/api/queryKeys';
import { findNextQuestion, NEEDS_AN_ANSWER } from '@/runtime/answers';
import { useAccount } from './useAccount';
import { useFeed } from './useFeed';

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

/** The open question to go on to from this one. */
export function useNextQuestion(answered: Post): Post | undefined {
  const account = useAccount();
  const { feed, nextPage } = useFeed(NEEDS_AN_ANSWER, () => true);
  const { question, cursor } = findNextQuestion(account, feed, answered);
  const loadPage = useEffectEvent(nextPage.load);
  useEffect(() => void (cursor && loadPage(cursor)), [cursor]);
  return question;
}
