import { matchesSearch, type Outing, type OutingFilter } from '@nature-guide/contract';

/** An outing's species by name, those that were asked for first, so a card shows why it is listed. */
export function tagsInOrder({ species }: Outing, { speciesTagId, q = '' }: OutingFilter): string[] {
  const words = q.split(/\s+/);
  const rank = ({ id, commonName }: Outing['species'][number]): number =>
    id === speciesTagId
      ? words.length + 1
      : words.filter((word) => matchesSearch(commonName, word)).length;
  return [...species].sort((a, b) => rank(b) - rank(a)).map(({ commonName }) => commonName);
}
