import {
  cautionsOf,
  verdictOf,
  shownName,
  type Post,
  type PostAnswer,
} from '@nature-guide/contract';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/shared/Byline';
import { FoldedText } from '@/components/shared/FoldedText';
import { AppText, Card, Icon, Touchable } from '@/components/ui';
import { useNamings } from '@/hooks/useAnswers';
import { counted } from '@/utils/wording';
import { SpeciesChip } from './PostTags';

const answersOf = (post: Post): PostAnswer[] =>
  [post.answer, post.latestAnswer].filter((answer) => answer !== null);

const hasVerdict = (post: Post): boolean => post.namingCount > 0 || post.isAnswered;

function Note({ children }: { children: string }): ReactElement {
  return (
    <AppText kind="caption" tone="faded">
      {children}
    </AppText>
  );
}

function Verdict({ post }: { post: Post }): ReactElement | null {
  const verdict = verdictOf(post);
  if (!verdict) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
      {post.species ? (
        <View className="-my-1 max-w-full">
          <SpeciesChip species={post.species} />
        </View>
      ) : (
        <Icon glyph={Scale} tone="amber" size={18} />
      )}
      <AppText
        kind={post.species ? 'small' : 'label'}
        tone={post.isDisputed ? 'amber' : 'faded'}
        className="shrink"
      >
        {verdict}
      </AppText>
    </View>
  );
}

function Cautions({ post }: { post: Post }): ReactElement[] {
  return cautionsOf(post).map((caution) => <Note key={caution}>{caution}</Note>);
}

/** What the naturalists say, in short, for a card in a feed. */
export function AnswerPreview({
  post,
  onPress,
}: {
  post: Post;
  onPress: () => void;
}): ReactElement | null {
  if (!hasVerdict(post)) return null;
  const answers = answersOf(post);
  const more = post.answerCount - answers.length;
  const hasWords = post.answerCount > 0 || post.needsEatingCaution || post.answeredEarlierPhotos;
  return (
    <View className="gap-2 rounded-chip bg-page p-2.5">
      <Verdict post={post} />
      {hasWords && (
        <Touchable aria-hidden tabIndex={-1} onPress={onPress} className="gap-2">
          {answers.map(({ commentId, author, text }) => (
            <View key={commentId} className="gap-1">
              <View className="flex-row">
                <Byline author={author} compact isNested />
              </View>
              <AppText kind="small" numberOfLines={4}>
                {text}
              </AppText>
            </View>
          ))}
          <Cautions post={post} />
          {more > 0 && (
            <AppText kind="captionLabel" tone="fern">
              {counted(more, answers.length > 0 ? 'more answer' : 'answer')}
            </AppText>
          )}
        </Touchable>
      )}
    </View>
  );
}

function Opinion({ species, by }: { species: string; by: string }): ReactElement {
  return (
    <AppText role="listitem" kind="small" tone="faded">
      <AppText kind="smallLabel">{species}</AppText> · {by}
    </AppText>
  );
}

/** The whole answer and who says what, above a post's thread. */
export function AnswerPanel({ post }: { post: Post }): ReactElement | null {
  const namings = useNamings(post);
  if (!hasVerdict(post)) return null;
  const { author, authorSpecies } = post;
  return (
    <Card
      role="region"
      aria-label="What naturalists say"
      edge={post.isAnswered ? 'highlighted' : 'plain'}
      className="gap-3 p-3"
    >
      <Verdict post={post} />
      {answersOf(post).map((answer) => (
        <View key={answer.commentId} className="gap-1.5">
          <View className="flex-row">
            <Byline author={answer.author} compact />
          </View>
          <FoldedText text={answer.text} isWhole />
        </View>
      ))}
      {post.isAnswered && !post.answer && <Note>The answer is from someone you have blocked.</Note>}
      <Cautions post={post} />
      {namings.length > 0 && (
        <View role="list" className="gap-1 rounded-chip bg-page p-2.5">
          {namings.map((naming) => (
            <Opinion
              key={naming.commentId}
              species={naming.species.commonName}
              by={naming.author ? shownName(naming.author) : 'a naturalist'}
            />
          ))}
          {authorSpecies && (
            <Opinion species={authorSpecies.commonName} by={`${shownName(author)}’s guess`} />
          )}
        </View>
      )}
    </Card>
  );
}
