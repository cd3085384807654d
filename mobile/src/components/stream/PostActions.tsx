import { postPath, withThousands, shownName, type Post } from '@nature-guide/contract';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shareLink } from '@/components/shared/shareLink';
import { Icon, IconButton, Touchable, AppText } from '@/components/ui';
import { usePendingLike } from '@/hooks/useOutbox';
import { withAccount } from '@/runtime/signInGate';
import { counted, excerpt } from '@/utils/wording';

const TARGET = 'min-h-11 min-w-14 flex-row items-center gap-2 px-2';

function LikeButton({ post }: { post: Post }): ReactElement {
  const liked = usePendingLike(post.id) ?? post.liked;
  // The server's count, with this reader's tap laid over it until the server has heard of it.
  const count = post.likeCount + Number(liked) - Number(post.liked);
  const tone = liked ? 'berry' : 'faded';
  return (
    <Touchable
      aria-label={`Like, ${counted(count, 'like')}`}
      aria-pressed={liked}
      accessibilityState={{ selected: liked }}
      onPress={() => withAccount('like', ({ outbox }) => outbox.setLiked(post.id, !liked))}
      className={TARGET}
    >
      <Icon glyph={Heart} tone={tone} filled={liked} size={22} />
      <AppText kind="figure" tone={tone}>
        {withThousands(count)}
      </AppText>
    </Touchable>
  );
}

interface PostActionsProps {
  post: Post;
  onComment: () => void;
  /** Given when the reader is a naturalist and the question is open. */
  onAnswer?: () => void;
}

export function PostActions({ post, onComment, onAnswer }: PostActionsProps): ReactElement {
  const share = (): void =>
    void shareLink(`${shownName(post.author)}: “${excerpt(post.text, 140)}”`, postPath(post.id));
  return (
    <View className="-mx-2 -mb-2.5 -mt-1.5 flex-row flex-wrap items-center gap-x-1">
      <LikeButton post={post} />
      <Touchable
        aria-label={`Comment, ${counted(post.commentCount, 'comment')}`}
        onPress={onComment}
        className={TARGET}
      >
        <Icon glyph={MessageCircle} size={22} />
        <AppText kind="figure" tone="faded">
          {withThousands(post.commentCount)}
        </AppText>
      </Touchable>
      <View className="flex-1" />
      {onAnswer && (
        <Touchable onPress={onAnswer} className={TARGET}>
          <AppText kind="label" tone="fern">
            Answer
          </AppText>
        </Touchable>
      )}
      <IconButton glyph={Share2} label="Share" onPress={share} />
    </View>
  );
}
