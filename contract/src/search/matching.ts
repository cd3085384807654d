// The one way in which typed words are matched: for species, outings, people and posts.
import { toWord, wordsOf, type Word } from './words';

/** Finds a word with this root, or one that starts with this spelling. */
export interface Reading extends Word {
  /** The root of the word that must stand just before it. */
  after?: string;
}

/** The readings of one typed word, its plain one first. Any of them will do. */
export type Term = Reading[];

/** The texts that one thing is known by, its name first. */
export type Fields = Word[][];

export const MAX_SEARCH_LENGTH = 200;

/** With shorter parts, "heron" would find "her on". An abbreviation counts in full. */
const SHORTEST_PART = 3;

/** "bumblebee" as "bumble bee", and at every other place where it could be split. */
function splitReadings({ spelling }: Word): Reading[] {
  const letters = [...spelling];
  const readings: Reading[] = [];
  for (let cut = 2; cut <= letters.length - SHORTEST_PART; cut++) {
    const after = toWord(letters.slice(0, cut).join('')).root;
    const rest = toWord(letters.slice(cut).join(''));
    if (Math.min(after.length, rest.root.length) >= SHORTEST_PART)
      readings.push({ ...rest, after });
  }
  return readings;
}

/** "blue bird" as "bluebird": a word joined to the next, or to the one or two before it. */
function joinedReadings(words: Word[], index: number): Reading[] {
  const runs = [
    [0, 1],
    [-1, 0],
    [-2, -1, 0],
  ].map((run) => run.map((step) => words[index + step]?.spelling));
  return runs.filter((run) => run.every(Boolean)).map((run) => toWord(run.join('')));
}

/** Passed over before another word. At the end, "an" may be the start of "Anna's". */
const FILLERS = new Set(['a', 'an', 'and', 'at', 'by', 'in', 'near', 'of', 'on', 'the']);

/** A match needs every term. So a blank search matches all, and punctuation alone nothing. */
export function termsOf(search: string): Term[] {
  const words = wordsOf(search).filter(
    ({ spelling }, index, all) => !FILLERS.has(spelling) || index === all.length - 1,
  );
  if (words.length === 0 && search.trim()) return [[]];
  return words.map((word, index) => [
    word,
    ...joinedReadings(words, index),
    ...splitReadings(word),
  ]);
}

/** A name's last word says what the thing is: a Crane Fly is a fly. */
const FIT = { none: 0, start: 1, whole: 3, wholeAndLast: 5 };

function fitOf(term: Term, words: Word[]): number {
  let best = FIT.none;
  for (const { spelling, root, after } of term) {
    let previous: Word | undefined;
    for (const word of words) {
      const isInPlace = after === undefined || previous?.root === after;
      previous = word;
      if (!isInPlace) continue;
      if (word.root === root)
        best = Math.max(best, word === words.at(-1) ? FIT.wholeAndLast : FIT.whole);
      else if (word.spelling.startsWith(spelling)) best = Math.max(best, FIT.start);
    }
  }
  return best;
}

/** How well a thing matches: 0 if not at all, and higher for whole words and for its own name. */
export function scoreMatch(terms: Term[], fields: Fields): number {
  let score = 1;
  let wholeWordsOfName = 0;
  for (const term of terms) {
    let best = FIT.none;
    for (const words of fields) {
      const fit = fitOf(term, words);
      const isInName = fit > FIT.none && words === fields[0];
      if (isInName && fit >= FIT.whole) wholeWordsOfName += 1;
      best = Math.max(best, fit + Number(isInName));
    }
    if (best === FIT.none) return 0;
    score += best;
  }
  const isWholeName = terms.length > 0 && wholeWordsOfName === fields[0]?.length;
  return isWholeName ? 2 * score : score;
}

/** The items that score at all, the best first. Equals keep their order. */
export function bestFirst<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item[] {
  return items
    .map((item, index) => ({ item, index, score: scoreOf(item) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || a.index - b.index)
    .map(({ item }) => item);
}

/** Searches things that are known by a few texts, their name first. */
export function searchByTexts<Item>(
  items: readonly Item[],
  search: string,
  textsOf: (item: Item) => string[],
): Item[] {
  const terms = termsOf(search);
  return bestFirst(items, (item) => scoreMatch(terms, textsOf(item).map(wordsOf)));
}
