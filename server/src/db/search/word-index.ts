import type { Term } from '@nature-guide/contract';
import type { Db } from '../tables';

/** A post meets it with any reading of the term, or with any of the labels. */
export interface Clause {
  term: Term;
  labels: string[];
}

export interface Candidates {
  /** The newest first. */
  sequences: number[];
  /** Where to go on from, unless there are no more. */
  before: number | undefined;
}

/** A post's sequence, and its words and labels with spaces between. */
export type Entry = [number, string];

/** A database's own full-text index of the posts. */
export interface WordIndex {
  store(tx: Db, entries: Entry[]): Promise<unknown>;
  remove(tx: Db, sequences: number[]): Promise<unknown>;
  /** Finds every post that meets all the clauses, and may find some that do not. */
  lookUp(
    db: Db,
    clauses: Clause[],
  ): Promise<(before: number, count: number) => Promise<Candidates>>;
}

/** Stands for an author or a species among a post's words. No typed word has its sign. */
export const labelOf = (id: string): string => `§${id.replaceAll('-', '')}`;
export const OPEN_QUESTION = labelOf('open');
