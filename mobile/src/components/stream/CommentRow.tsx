import type { Comment } from '@nature-guide/contract';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/shared/Byline';
import { FoldedText } from '@/components/shared/FoldedText';
import { Badge, IconButton } from '@/components/ui';
import { HiddenBanner } from './HiddenBanner';
import { openItemMenu } from './itemActions';
import { PostTags } from './PostTags';

export function AnswerBadge(): ReactElement {
  return <Badge glyph={Check} label="Answer" tone="fern" />;
}

export const CommentRow = memo(function CommentRow({
  comment,
}: {
  comment: Comment;
}): ReactElement {
  return (
    <View
      role="article"
      className={`gap-1.5 rounded-card border px-3 py-2 ${comment.isAnswer ? 'border-fern bg-paper pb-3' : 'border-transparent'}`}
    >
      <View className="flex-row items-center">
        <Byline
          author={comment.author}
          time={comment.createdAt}
          badges={comment.isAnswer && <AnswerBadge />}
        />
        <IconButton
          glyph={Ellipsis}
          label="Comment menu"
          className="-mr-2"
          onPress={() => openItemMenu(comment)}
        />
      </View>
      <HiddenBanner hidden={comment.hidden} />
      <View className="gap-2.5 pl-13">
        <FoldedText text={comment.text} />
        <PostTags species={comment.species} />
      </View>
    </View>
  );
});
