import type { Post, SpeciesLabel } from '@nature-guide/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useNamings } from '@/hooks/useAnswers';
import { usePendingComments } from '@/hooks/useOutbox';

interface AgreeChipsProps {
  post: Post;
  onAgree: (species: SpeciesLabel) => void;
}

/** For a post with namings: one for each species named, but for the reader's own choice. */
export function AgreeChips({ post, onAgree }: AgreeChipsProps): ReactElement[] {
  const readerId = useAccount().id;
  const namings = useNamings(post);
  const queued = usePendingComments(post.id).findLast(({ item }) => item.content.species);
  const own = queued?.item.content ?? namings.find(({ author }) => author?.id === readerId);
  // With no signal, the settled species is all that is known.
  const named = [post, ...namings].flatMap(({ species }) =>
    species && species.id !== own?.species?.id ? [[species.id, species] as const] : [],
  );
  return [...new Map(named).values()].map((species) => (
    <Chip
      key={species.id}
      glyph={Check}
      tone="fern"
      label={`Agree: ${species.commonName}`}
      onPress={() => onAgree(species)}
    />
  ));
}
