import type { Post } from '../schemas';
import { scoreMatch, type Term } from './matching';
import { tagFields, type NamedSpecies } from './species';
import { wordsOf } from './words';

/** A post is found by what this reader's card shows: its text, its answers and its species. */
export function postMatches(
  { status, text, answer, latestAnswer, species }: Post,
  terms: Term[],
  catalog: readonly NamedSpecies[],
): boolean {
  const written = [text, answer?.text ?? '', latestAnswer?.text ?? ''].map(wordsOf);
  const fields = species ? [...written, ...tagFields(species, catalog)] : written;
  return status === 'visible' && scoreMatch(terms, fields) > 0;
}
