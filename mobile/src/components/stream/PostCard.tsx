import { postNotes, postPath, type Post } from '@nature-guide/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { EditStatus } from '@/components/compose/EditStatus';
import { Byline } from '@/components/shared/Byline';
import { FoldedText } from '@/components/shared/FoldedText';
import { PhotoGrid } from '@/components/shared/PhotoGrid';
import { Badge, Card, IconButton } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useEdited } from '@/hooks/useEdited';
import { useNow } from '@/hooks/useNow';
import { useSession, type Session } from '@/store/session';
import { AnswerPreview } from './AnswerPanel';
import { HiddenBanner } from './HiddenBanner';
import { openItemMenu } from './itemActions';
import { PostActions } from './PostActions';
import { postSummary } from './postSummary';
import { PostTags } from './PostTags';

export function mayAnswer({ profile }: Session, post: Post): boolean {
  return post.isQuestion && profile?.role === 'naturalist' && profile.id !== post.profileId;
}

function QuestionBadge({ post }: { post: Post }): ReactElement | null {
  if (!post.isQuestion) return null;
  if (post.isAnswered) return <Badge glyph={Check} label="Answered" tone="fern" />;
  return <Badge glyph={CircleQuestionMark} label="Open question" tone="amber" />;
}

interface PostCardProps {
  post: Post;
  /** Given on the post's own screen, where the card leads nowhere and Comment goes to the box. */
  onComment?: () => void;
}

export const PostCard = memo(function PostCard({
  post: published,
  onComment,
}: PostCardProps): ReactElement {
  const post = useEdited(published);
  const now = useNow();
  const awaitsMyAnswer = useSession((session) => !post.isAnswered && mayAnswer(session, post));
  const timeZone = useAppConfig({ enabled: false })?.region.timeZone;
  const isInFeed = !onComment;
  const open = (): void => router.navigate(postPath(post.id));
  const openToWrite = (as: 'answer' | 'comment') => (): void =>
    router.navigate(`${postPath(post.id)}?write=${as}`);

  return (
    <Card
      role="article"
      edge={post.author.role === 'naturalist' ? 'highlighted' : 'plain'}
      className="gap-2.5 p-3"
    >
      <View className="-mb-1 flex-row items-center">
        <Byline
          author={post.author}
          time={post.createdAt}
          notes={postNotes(post, now, timeZone)}
          badges={<QuestionBadge post={post} />}
          link={isInFeed ? { label: postSummary(post, now), onPress: open } : undefined}
        />
        <IconButton
          glyph={Ellipsis}
          label="Post menu"
          className="-mr-2"
          onPress={() => openItemMenu(post)}
        />
      </View>
      <HiddenBanner hidden={post.hidden} />
      <FoldedText text={post.text} isWhole={!isInFeed} onPress={isInFeed ? open : undefined} />
      {!post.hidden && <PhotoGrid photos={post.photos} owner={published} />}
      <PostTags
        outing={post.outing}
        hidePlace={post.hidePlace}
        species={post.namingCount === 0 ? post.species : null}
        isGuess={post.isQuestion}
      />
      <EditStatus published={published} />
      {isInFeed && <AnswerPreview post={post} onPress={open} />}
      {!post.hidden && (
        <PostActions
          post={post}
          onComment={onComment ?? (post.commentCount > 0 ? open : openToWrite('comment'))}
          onAnswer={isInFeed && awaitsMyAnswer ? openToWrite('answer') : undefined}
        />
      )}
    </Card>
  );
});
