import type { Comment, SpeciesLabel } from '@nature-guide/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { EditStatus } from '@/components/compose/EditStatus';
import { Byline } from '@/components/shared/Byline';
import { FoldedText } from '@/components/shared/FoldedText';
import { PhotoGrid } from '@/components/shared/PhotoGrid';
import { AppText, IconButton } from '@/components/ui';
import { useEdited } from '@/hooks/useEdited';
import { HiddenBanner } from './HiddenBanner';
import { openItemMenu } from './itemActions';
import { PostTags } from './PostTags';

/** Plain words, since its author already wears a green badge. */
export function AnswerMark(): ReactElement {
  return <AppText kind="captionLabel">Answer</AppText>;
}

interface CommentRowProps {
  comment: Comment;
  /** The reader has just been brought to it. */
  isMarked: boolean;
  /** The species that its author names now. */
  namedNow?: SpeciesLabel;
}

export const CommentRow = memo(function CommentRow({
  comment: published,
  isMarked,
  namedNow,
}: CommentRowProps): ReactElement {
  const comment = useEdited(published);
  const surface = comment.isAnswer ? 'border-line bg-paper pb-3' : 'border-transparent';
  return (
    <View
      role="article"
      aria-current={isMarked}
      className={`gap-1.5 rounded-card border px-3 py-2 ${surface}`}
    >
      {isMarked && (
        <View className="pointer-events-none absolute -inset-px rounded-card border-2 border-amber" />
      )}
      <View className="flex-row items-center">
        <Byline
          author={comment.author}
          time={comment.createdAt}
          notes={[comment.editedAt && 'Edited']}
          badges={comment.isAnswer && <AnswerMark />}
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
        <FoldedText text={comment.text} isWhole />
        {!comment.hidden && <PhotoGrid photos={comment.photos} owner={published} />}
        {comment.species && namedNow && namedNow.id !== comment.species.id ? (
          <AppText kind="small" tone="faded">
            Named {comment.species.commonName}, and now says {namedNow.commonName}.
          </AppText>
        ) : (
          <PostTags species={comment.species} />
        )}
      </View>
      <EditStatus published={published} />
    </View>
  );
});
