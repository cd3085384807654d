import {
  bestFirst,
  scoreMatch,
  tagFields,
  termsOf,
  type Outing,
  type OutingFilter,
  type SpeciesTag,
} from '@nature-guide/contract';

/** An outing's species by name, those that were asked for first, so a card shows why it is listed. */
export function tagsInOrder(
  { species }: Outing,
  { speciesTagId, q = '' }: OutingFilter,
  catalog: readonly SpeciesTag[] = [],
): string[] {
  const terms = termsOf(q);
  const ranked = bestFirst(species, (tag) =>
    tag.id === speciesTagId
      ? Number.MAX_SAFE_INTEGER
      : terms.reduce((sum, term) => sum + scoreMatch([term], tagFields(tag, catalog)), 1),
  );
  return ranked.map(({ commonName }) => commonName);
}
