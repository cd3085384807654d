import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { LoadFailure, Screen } from '@/components/ui';
import { usePost } from '@/hooks/usePost';
import { useTakeOver } from '@/hooks/useTakeOver';
import { MissingPost } from './MissingPost';
import { PostSkeleton } from './PostSkeleton';
import { PostThread, type ThreadEntry } from './PostThread';
import { StrandedDraft } from './StrandedDraft';

interface PostScreenProps extends ThreadEntry {
  postId: string;
}

export function PostScreen({ postId, ...entry }: PostScreenProps): ReactElement {
  const { data: post, error, refetch } = usePost(postId);
  useTakeOver(post !== undefined, error);
  if (post) return <PostThread post={post} {...entry} />;
  return (
    <Screen title="Post">
      <ScrollView contentContainerClassName="gap-2 px-4 pb-4">
        {post === null ? (
          <MissingPost postId={postId} />
        ) : error ? (
          <LoadFailure subject="this post" error={error} onRetry={refetch} />
        ) : (
          <PostSkeleton count={1} />
        )}
        {post === null && <StrandedDraft postId={postId} />}
      </ScrollView>
    </Screen>
  );
}
