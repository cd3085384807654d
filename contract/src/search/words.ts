// How any text is cut into words. The server stores these for posts and people, so a change to
// them needs a migration that stores them again.
import pluralize from 'pluralize';

export interface Word {
  /** As written, without case, accents or apostrophes: "coopers". */
  spelling: string;
  /** Singular, in full and in American spelling: "cooper". */
  root: string;
}

// An emoji is a word too, and so is each character of Chinese and Japanese, which have no spaces.
// An endless word is cut into pieces that an index can hold.
const WORD =
  /[\u3041-\u3096\u30a1-\u30fa\u30fc\u3400-\u9fff]|[\p{L}\p{N}](?:'?[\p{L}\p{N}]){0,39}|\p{Extended_Pictographic}/gu;

/** Unicode gives these letters no accent to drop. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', ø: 'o', đ: 'd', ł: 'l', œ: 'oe' };

const SAME_WORDS = new Map(
  Object.entries({
    ave: 'avenue',
    blvd: 'boulevard',
    ck: 'creek',
    crk: 'creek',
    ft: 'fort',
    gt: 'great',
    hwy: 'highway',
    lk: 'lake',
    mt: 'mount',
    mtn: 'mountain',
    ne: 'northeast',
    nw: 'northwest',
    pk: 'park',
    pt: 'point',
    rd: 'road',
    se: 'southeast',
    st: 'saint',
    sw: 'southwest',
  }),
);

const SPELLINGS: [RegExp, string][] = [
  [/grey/, 'gray'],
  [/sulph/, 'sulf'],
  [/mou(l[dt])/, 'mo$1'],
  [/(arb|behavi|col|fav|neighb)our/, '$1or'],
  [/(cent|met|och|theat)re$/, '$1er'],
  [/wooly/, 'woolly'],
  [/(woodl|titm|deerm)ice$/, '$1ouse'],
  // No rule tells "magpies" from "poppies", or "irises" from "tortoises". These endings make each
  // singular meet its plural, whichever way that was read.
  [/ie$/, 'y'],
  [/(...[ao]|ch)e$/, '$1'],
  [/(..[aiu])se?$/, '$1'],
];

const MAX_KNOWN_WORDS = 50_000;
const knownWords = new Map<string, Word>();

/** Drops case, accents and the curl of an apostrophe, so that searches ignore them. */
export function foldForSearch(text: string): string {
  return text
    .replace(/[`\u00b4\u02bc\u2018\u2019]/g, "'")
    .normalize('NFD')
    .replace(/[\u00ad\u0300-\u036f]/g, '')
    .toLowerCase();
}

const spellingOf = (folded: string): string =>
  folded.replace(/['ßæøđłœ]/g, (sign) => PLAIN_LETTERS[sign] ?? '');

function rootOf(folded: string): string {
  const spelling = spellingOf(folded.replace(/'s$/, ''));
  const singular = pluralize.singular(spelling) || spelling;
  const inFull = SAME_WORDS.get(singular) ?? singular;
  return SPELLINGS.reduce((root, [variant, usual]) => root.replace(variant, usual), inFull);
}

/** Finding a root takes dozens of patterns, and most words come again. */
export function toWord(folded: string): Word {
  let word = knownWords.get(folded);
  if (!word) {
    if (knownWords.size >= MAX_KNOWN_WORDS) knownWords.clear();
    knownWords.set(folded, (word = { spelling: spellingOf(folded), root: rootOf(folded) }));
  }
  return word;
}

export const wordsOf = (text: string): Word[] =>
  (foldForSearch(text).match(WORD) ?? []).map(toWord);

/** What an index holds for a text: its spellings in order and then its roots, each once. */
export function indexedWords(text: string): string[] {
  const words = wordsOf(text);
  return [...new Set([...words.map((word) => word.spelling), ...words.map((word) => word.root)])];
}
