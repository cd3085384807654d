import type { Post } from '@nature-guide/contract';
import Leaf from 'lucide-react-native/icons/leaf';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip, SwitchRow, ChipRow } from '@/components/ui';
import type { Change } from '@/hooks/useDraft';
import type { CommentContent } from '@/lib/outbox';
import { useSession } from '@/store/session';
import { SpeciesPicker } from './SpeciesPicker';

/** True for a naturalist, on someone else's post. */
export function useMayName(post: Post | undefined): boolean {
  return useSession(
    ({ profile }) => profile?.role === 'naturalist' && !!post && profile.id !== post.profileId,
  );
}

interface CommentMarksProps {
  /** Undefined while it cannot be read. */
  post: Post | undefined;
  content: CommentContent;
  /** In an edit, what the comment said. Its author can take that back, even without the badge. */
  before?: CommentContent;
  change: Change<CommentContent>;
  /** More chips. They keep to one line, since the keyboard leaves little room. */
  children?: ReactNode;
}

/** A naturalist's choices for a comment: whether it answers the question, and what it names. */
export function CommentMarks({
  post,
  content: { isAnswer, species },
  before,
  change,
  children,
}: CommentMarksProps): ReactElement | null {
  const [isPicking, setIsPicking] = useState(false);
  const mayName = useMayName(post);
  const mayAnswer = Boolean((mayName && post?.isQuestion) || before?.isAnswer);
  if (!mayName && !mayAnswer && !species) return null;
  const invitation = post?.namingCount ? 'Name another' : 'Name the species';
  return (
    <ChipRow>
      {mayAnswer && (
        <SwitchRow
          title="This answers it"
          value={isAnswer}
          // On a question only an answer can name a species.
          onChange={(value) => change(() => ({ isAnswer: value, species: value ? species : null }))}
          className="-mx-3 -my-1 min-w-52 grow"
        />
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="max-w-full grow-0"
        contentContainerClassName="gap-2"
      >
        {children}
        {mayName ? (
          <Chip
            glyph={Leaf}
            tone="fern"
            label={species?.commonName ?? invitation}
            onPress={() => setIsPicking(true)}
          />
        ) : (
          species && (
            <Chip
              glyph={Leaf}
              label={`Take back ${species.commonName}`}
              onPress={() => change(() => ({ species: null }))}
            />
          )
        )}
      </ScrollView>
      {isPicking && (
        <SpeciesPicker
          selected={species}
          outingId={post?.outingId}
          onPick={(picked) =>
            change(() => ({ species: picked, isAnswer: picked ? mayAnswer : isAnswer }))
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </ChipRow>
  );
}
