import { postPath, type Post } from '@nature-guide/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { AppText, Button, Screen } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useNamings, useNextQuestion } from '@/hooks/useAnswers';
import type { NextPage } from '@/hooks/useNextPage';
import { useDiscardedKeys, usePendingComments } from '@/hooks/useOutbox';
import { useMarkRepliesRead } from '@/hooks/useReplies';
import { useThread } from '@/hooks/useThread';
import { messageOf } from '@/lib/api/client';
import { lastReached } from '@/lib/live/thread';
import { hasAnswered } from '@/runtime/answers';
import { useSession } from '@/store/session';
import { AnswerPanel } from './AnswerPanel';
import { CommentBox } from './CommentBox';
import { CommentRow } from './CommentRow';
import { PendingCommentRow } from './PendingCommentRow';
import { mayAnswer, PostCard } from './PostCard';
import { ThreadEnd } from './ThreadEnd';
import { threadRows, type ThreadRow } from './threadRows';

const MARKED_MS = 3000;

function MoreComments({
  from,
  nextPage,
}: {
  from: number;
  nextPage: NextPage<number>;
}): ReactElement {
  const isAsked = nextPage.start === from;
  return (
    <>
      <Button
        weight="outline"
        label="Show more comments"
        busy={isAsked && nextPage.isLoading}
        onPress={() => nextPage.load(from)}
      />
      {isAsked && nextPage.error && (
        <AppText role="alert" kind="small" tone="berry" className="pt-2 text-center">
          {messageOf(nextPage.error)}
        </AppText>
      )}
    </>
  );
}

function NextQuestion({ answered }: { answered: Post }): ReactElement | null {
  const next = useNextQuestion(answered);
  if (!next) return null;
  const goOn = (): void => router.replace(`${postPath(next.id)}?write=answer`);
  return <Button weight="text" label="Next question" onPress={goOn} />;
}

/** How the reader came to the post. */
export interface ThreadEntry {
  opensAs?: 'answer' | 'comment';
  /** The sequence of the comment to land on. */
  target?: number;
}

export function PostThread({ post, opensAs, target }: ThreadEntry & { post: Post }): ReactElement {
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const input = useRef<TextInput>(null);
  const account = useAccount();
  const state = useThread(post.id, target);
  const { thread, error, nextPage } = state;
  const namings = useNamings(post);
  const pendingComments = usePendingComments(post.id);
  const rows = threadRows(thread, pendingComments, useDiscardedKeys());
  useMarkRepliesRead(post.id, thread && !error ? lastReached(thread) : undefined);
  const offersNext =
    useSession((session) => mayAnswer(session, post)) && hasAnswered(account, post.id);

  const [isLaidOut, setIsLaidOut] = useState(false);
  const [marked, setMarked] = useState(target);
  const markedIndex = rows.findIndex((row) => row.type === 'comment' && row.sequence === marked);
  useEffect(() => {
    if (!isLaidOut || markedIndex < 0) return;
    void list.current?.scrollToIndex({ index: markedIndex, viewPosition: 0.3, animated: false });
    const timer = setTimeout(() => setMarked(undefined), MARKED_MS);
    return () => clearTimeout(timer);
  }, [isLaidOut, markedIndex]);

  const renderRow = ({ item: row }: { item: ThreadRow }): ReactElement => (
    <View className="px-4 pb-2">
      {row.type === 'comment' && (
        <CommentRow
          comment={row.comment}
          isMarked={row.sequence === marked}
          namedNow={namings.find(({ author }) => author?.id === row.comment.profileId)?.species}
        />
      )}
      {row.type === 'pending' && (
        <PendingCommentRow key={row.key} pending={row.pending} isPostOpen={!post.hidden} />
      )}
      {row.type === 'gap' && <MoreComments from={row.sequence} nextPage={nextPage} />}
    </View>
  );

  // After the frame in which the new row is laid out.
  const showNewComment = (): void => void requestAnimationFrame(() => list.current?.scrollToEnd());

  return (
    <Screen
      title={post.isQuestion ? 'Question' : 'Post'}
      actions={offersNext && <NextQuestion answered={post} />}
      footer={
        !post.hidden && (
          <CommentBox post={post} inputRef={input} opensAs={opensAs} onAdded={showNewComment} />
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
        onLoad={() => setIsLaidOut(true)}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-2">
            <PostCard post={post} onComment={() => input.current?.focus()} />
            <AnswerPanel post={post} />
            <AppText role="heading" aria-level={2} kind="subheading" className="pt-1">
              Comments
            </AppText>
          </View>
        }
        ListFooterComponent={
          <View className="px-4 pb-6 pt-2">
            <ThreadEnd post={post} isEmpty={rows.length === 0} {...state} />
          </View>
        }
      />
    </Screen>
  );
}
