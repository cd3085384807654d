import { commentPath, type Reply } from '@nature-guide/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/shared/Byline';
import { Picture } from '@/components/shared/Picture';
import { AppText, Card, Touchable } from '@/components/ui';
import { useMarkRepliesSeen, type PostReplies } from '@/hooks/useReplies';
import { serverUrl } from '@/lib/api/serverUrl';
import { counted, excerpt } from '@/utils/wording';
import { AnswerMark } from './CommentRow';

function ReplyRow({ reply: { comment, unread } }: { reply: Reply }): ReactElement {
  const photoCount = comment.photos.length;
  return (
    <Touchable role="link" onPress={() => router.push(commentPath(comment))} className="gap-1">
      <View className="flex-row items-start gap-2">
        <Byline
          isNested
          author={comment.author}
          time={comment.createdAt}
          notes={[photoCount > 0 && counted(photoCount, 'photo')]}
          badges={comment.isAnswer && <AnswerMark />}
        />
        {unread && (
          <View
            accessible
            role="img"
            aria-label="Unread"
            className="mt-2 size-2.5 rounded-full bg-berry"
          />
        )}
      </View>
      <AppText numberOfLines={3} className="pl-13">
        {comment.text}
      </AppText>
    </Touchable>
  );
}

/** One post's newest replies, and the first that is unread. */
export function ReplyGroup({ post, replies }: PostReplies): ReactElement {
  useMarkRepliesSeen(post.id, Math.max(...replies.map(({ comment }) => comment.sequence)));
  return (
    <Card
      edge={replies.some(({ unread }) => unread) ? 'highlighted' : 'plain'}
      className="gap-3 p-3"
    >
      <View className="flex-row items-center gap-2 rounded-chip bg-page p-2">
        {post.thumbUrl && (
          <Picture
            source={serverUrl(post.thumbUrl)}
            style={{ width: 40, height: 40, borderRadius: 6 }}
          />
        )}
        <AppText
          role="heading"
          aria-level={2}
          kind="small"
          tone="faded"
          numberOfLines={2}
          className="flex-1"
        >
          {post.isMine ? 'On your post' : 'On a post you commented on'}: {excerpt(post.text, 120)}
        </AppText>
      </View>
      {replies.map((reply) => (
        <ReplyRow key={reply.comment.id} reply={reply} />
      ))}
    </Card>
  );
}
