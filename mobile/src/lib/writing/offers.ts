import { wordsOf, type SpeciesTag } from '@nature-guide/contract';

const LINK = /https?:\/\/\S+/gi;
const HOMES_AND_YOUNG = [
  ...['nest', 'nesting', 'nested', 'nestling', 'fledgling', 'owlet'],
  ...['den', 'denning', 'roost', 'roosting', 'rookery', 'aerie', 'eyrie'],
];

type Named = Pick<SpeciesTag, 'commonName' | 'alsoCalled' | 'sensitive'>;

/** With a space at each end, so that one phrase is found in another only as whole words. */
const phraseOf = (text: string): string =>
  ` ${wordsOf(text)
    .map(({ root }) => root)
    .join(' ')} `;

export function readsAsQuestion(text: string): boolean {
  return /[?？؟]/.test(text.replace(LINK, ''));
}

/**
 * What people call the things that crowds can harm. The last word of a sensitive species' name
 * counts ("owl"), and so do its other names, unless an ordinary species shares them ("raptor").
 */
export function sensitivePhrases(species: Named[]): string[] {
  const shared = new Set(species.flatMap((tag) => (tag.sensitive ? [] : tag.alsoCalled)));
  const names = species
    .filter(({ sensitive }) => sensitive)
    .flatMap(({ commonName, alsoCalled }) => [
      commonName.replace(/^.*[ -]/, ''),
      ...alsoCalled.filter((name) => !shared.has(name)),
    ]);
  return [...new Set([...HOMES_AND_YOUNG, ...names].map(phraseOf))];
}

export function speaksOfAny(text: string, phrases: string[]): boolean {
  const spoken = phraseOf(text);
  return phrases.some((phrase) => spoken.includes(phrase));
}
