import type { Comment, Post } from '@nature-guide/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { ListEnd } from '@/components/shared/ListEnd';
import { Skeleton, Button, LoadFailure, RowSkeleton, Screen, AppText } from '@/components/ui';
import { useDiscardedKeys, usePendingComments } from '@/hooks/useOutbox';
import { useMarkRepliesRead } from '@/hooks/useReplies';
import { useThread } from '@/hooks/useThread';
import { messageOf } from '@/lib/api/client';
import type { PendingComment } from '@/lib/outbox';
import { CommentBox } from './CommentBox';
import { CommentRow } from './CommentRow';
import { PendingCommentRow } from './PendingCommentRow';
import { PostCard } from './PostCard';

type ThreadRow =
  | { type: 'comment'; key: string; comment: Comment }
  | { type: 'gap'; key: string }
  | { type: 'pending'; key: string; pending: PendingComment };

interface PostThreadProps {
  post: Post;
  startsWriting: boolean;
}

export function PostThread({ post, startsWriting }: PostThreadProps): ReactElement {
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const input = useRef<TextInput>(null);
  const { thread, error, refresh, nextPage } = useThread(post.id);
  const pendingComments = usePendingComments(post.id);
  const discardedKeys = useDiscardedKeys();
  useMarkRepliesRead(post.id, thread !== undefined && !error);

  const rowsOf = (comments: Comment[] = []): ThreadRow[] =>
    comments
      .filter(({ submissionKey }) => !submissionKey || !discardedKeys.includes(submissionKey))
      .map((comment) => ({ type: 'comment', key: comment.id, comment }));
  const rows: ThreadRow[] = [
    ...rowsOf(thread?.comments),
    ...(thread?.nextCursor ? [{ type: 'gap', key: 'gap' } as const] : []),
    ...rowsOf(thread?.latest),
    ...pendingComments.map(
      (pending) => ({ type: 'pending', key: pending.item.key, pending }) as const,
    ),
  ];

  const renderRow = ({ item: row }: { item: ThreadRow }): ReactElement => (
    <View className="px-4 pb-2">
      {row.type === 'comment' && <CommentRow comment={row.comment} />}
      {row.type === 'pending' && <PendingCommentRow key={row.key} pending={row.pending} />}
      {row.type === 'gap' && (
        <>
          <Button
            weight="outline"
            label="Show more comments"
            busy={nextPage.isLoading}
            onPress={nextPage.load}
          />
          {nextPage.error && (
            <AppText role="alert" kind="small" tone="berry" className="pt-2 text-center">
              {messageOf(nextPage.error)}
            </AppText>
          )}
        </>
      )}
    </View>
  );

  const footer = (): ReactElement => {
    if (!thread && error) return <LoadFailure subject="comments" error={error} onRetry={refresh} />;
    if (!thread) {
      return (
        <Skeleton label="Loading comments">
          <RowSkeleton />
          <RowSkeleton />
        </Skeleton>
      );
    }
    if (error) return <ListEnd endNote={null} error={error} onRetry={refresh} />;
    const emptyNote = post.isQuestion
      ? 'No comments yet. Local naturalists can see this question.'
      : 'No comments yet. Be the first.';
    return (
      <AppText kind="small" tone="faded" className="text-center">
        {thread.nextCursor ? '' : rows.length === 0 ? emptyNote : 'That is every comment so far.'}
      </AppText>
    );
  };

  // After the frame in which the new row is laid out.
  const showNewComment = (): void => void requestAnimationFrame(() => list.current?.scrollToEnd());

  return (
    <Screen
      title={post.isQuestion ? 'Question' : 'Post'}
      footer={
        !post.hidden && (
          <CommentBox
            post={post}
            inputRef={input}
            autoFocus={startsWriting}
            onAdded={showNewComment}
          />
        )
      }
    >
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View className="gap-4 px-4 pb-2">
            <PostCard post={post} onComment={() => input.current?.focus()} />
            <AppText role="heading" aria-level={2} kind="subheading">
              Comments
            </AppText>
          </View>
        }
        ListFooterComponent={<View className="px-4 pb-6 pt-2">{footer()}</View>}
      />
    </Screen>
  );
}
