import type { SpeciesTag } from '../schemas';
import { bestFirst, scoreMatch, termsOf, type Fields, type Term } from './matching';
import { toWord, wordsOf } from './words';

/** A species from the catalog, or as little of it as a post or an outing carries. */
export type NamedSpecies = Pick<SpeciesTag, 'id' | 'commonName'> & Partial<SpeciesTag>;

/** A shorter word with a slip in it is too like other words. */
const LONG_WORD = 5;

const knownFields = new WeakMap<NamedSpecies, Fields>();

export function speciesFields(species: NamedSpecies): Fields {
  let fields = knownFields.get(species);
  if (!fields) {
    const { commonName, scientificName = '', alsoCalled = [], group = 'other' } = species;
    fields = [commonName, scientificName, ...alsoCalled].map(wordsOf);
    // With no spelling it matches only whole: "birds" finds every bird, and "fun" no fungus.
    if (group !== 'other') fields.push([{ spelling: '', root: toWord(group).root }]);
    knownFields.set(species, fields);
  }
  return fields;
}

const knownCatalogs = new WeakMap<readonly NamedSpecies[], Map<string, NamedSpecies>>();

/** All of a tag's names if the catalog has it, and otherwise those that it carries itself. */
export function tagFields(tag: NamedSpecies, catalog: readonly NamedSpecies[]): Fields {
  let byId = knownCatalogs.get(catalog);
  if (!byId) knownCatalogs.set(catalog, (byId = new Map(catalog.map((one) => [one.id, one]))));
  return speciesFields(byId.get(tag.id) ?? tag);
}

/** Allows one letter that is wrong, added or left out, or two that are swapped. */
function startsNearly(text: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === text[at]) at += 1;
  if (at === typed.length) return true;
  if (typed.length < LONG_WORD) return false;
  const goesOn = (inTyped: number, inText: number): boolean =>
    text.startsWith(typed.slice(at + inTyped), at + inText);
  const isSwap = typed[at] === text[at + 1] && typed[at + 1] === text[at];
  return goesOn(1, 1) || goesOn(1, 0) || goesOn(0, 1) || (isSwap && goesOn(2, 2));
}

/** Reads a name on from each of its words, so that "redtialed" finds "Red-tailed". */
function scoreSlip([typed]: Term, fields: Fields): number {
  if (!typed) return 0;
  const scores = fields.flatMap((words, field) => {
    let rest = words.map(({ spelling }) => spelling).join('');
    return words.map(({ spelling }) => {
      const isNear = startsNearly(rest, typed.spelling) || startsNearly(rest, singular(typed));
      const isWhole = Math.abs(spelling.length - typed.spelling.length) <= 1;
      const startsAlike = rest[0] === typed.spelling[0];
      rest = rest.slice(spelling.length);
      return isNear ? 1 + Number(field === 0) + 2 * Number(isWhole) + 2 * Number(startsAlike) : 0;
    });
  });
  return Math.max(0, ...scores);
}

const singular = ({ spelling }: Term[number]): string =>
  spelling.length > LONG_WORD ? spelling.replace(/s$/, '') : spelling;

function scoreWithSlip(terms: Term[], fields: Fields): number {
  const [slipped, another] = terms.filter((term) => !scoreMatch([term], fields));
  return slipped && !another ? scoreSlip(slipped, fields) : 0;
}

/** The best match first. Only when nothing matches is one slip in a long word forgiven. */
export function searchSpecies<Species extends NamedSpecies>(
  catalog: readonly Species[],
  search: string,
): Species[] {
  const terms = termsOf(search);
  const found = bestFirst(catalog, (species) => scoreMatch(terms, speciesFields(species)));
  if (found.length > 0) return found;
  return bestFirst(catalog, (species) => scoreWithSlip(terms, speciesFields(species)));
}
