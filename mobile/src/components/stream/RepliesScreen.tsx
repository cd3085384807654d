import { postPath, type Reply } from '@nature-guide/contract';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/shared/Byline';
import { PagedList } from '@/components/shared/PagedList';
import { Picture } from '@/components/shared/Picture';
import {
  EmptyState,
  Card,
  Screen,
  Touchable,
  AppText,
  type EmptyStateProps,
} from '@/components/ui';
import { useReplies } from '@/hooks/useReplies';
import { serverUrl } from '@/lib/api/serverUrl';
import { withAccount } from '@/runtime/signInGate';
import { useSession } from '@/store/session';
import { excerpt } from '@/utils/wording';
import { AnswerBadge } from './CommentRow';

function ReplyCard({ reply: { comment, post, unread } }: { reply: Reply }): ReactElement {
  return (
    <Touchable
      role="link"
      onPress={() => router.navigate(postPath(post.id))}
      className="rounded-card"
    >
      <Card edge={unread ? 'highlighted' : 'plain'} className="gap-2 p-3">
        <View className="flex-row items-start gap-2">
          <Byline
            author={comment.author}
            time={comment.createdAt}
            badges={comment.isAnswer && <AnswerBadge />}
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
        <AppText numberOfLines={4}>{comment.text}</AppText>
        <View className="flex-row items-center gap-2 rounded-chip bg-page p-2">
          {post.thumbUrl && (
            <Picture
              source={serverUrl(post.thumbUrl)}
              style={{ width: 40, height: 40, borderRadius: 6 }}
            />
          )}
          <AppText kind="small" tone="faded" numberOfLines={2} className="flex-1">
            {post.isMine ? 'On your post' : 'On a post you commented on'}: {excerpt(post.text, 120)}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const NO_REPLIES: EmptyStateProps = {
  glyph: Bell,
  title: 'No replies yet',
  message: 'Answers and comments on your posts will gather here.',
  action: { label: 'Ask a question', onPress: () => router.navigate('/compose') },
};

function ReplyList(): ReactElement {
  return (
    <PagedList
      subject="replies"
      query={useReplies()}
      keyOf={({ comment }) => comment.id}
      renderItem={(reply) => <ReplyCard reply={reply} />}
      empty={NO_REPLIES}
      endNote="No earlier replies."
    />
  );
}

export function RepliesScreen(): ReactElement {
  const isSignedIn = useSession(({ token }) => token !== null);
  return (
    <Screen title="Replies">
      {isSignedIn ? (
        <ReplyList />
      ) : (
        <EmptyState
          glyph={Bell}
          title="Your replies gather here"
          message="Sign in to see answers and comments on your posts."
          action={{ label: 'Sign in', onPress: () => withAccount('replies', () => undefined) }}
        />
      )}
    </Screen>
  );
}
