import type { Term } from '@nature-guide/contract';
import type { Db } from '../tables';

/** A post meets it with any reading of the term, or with any of the labels. */
export interface Clause {
  term: Term;
  labels: string[];
}

/** Gives the sequences of up to `count` posts before that one, the newest first. */
export type Candidates = (before: number, count: number) => Promise<number[]>;

/** A post's sequence, and its words and labels with spaces between. */
export type Entry = [number, string];

/** A database's own full-text index of the posts. */
export interface WordIndex {
  store(tx: Db, entries: Entry[]): Promise<unknown>;
  remove(tx: Db, sequences: number[]): Promise<unknown>;
  /** Finds every post that meets all the clauses, and may find some that do not. */
  lookUp(db: Db, clauses: Clause[]): Promise<Candidates>;
}

/** Stands for an author or a species among a post's words. No typed word has its sign. */
export const labelOf = (id: string): string => `§${id.replaceAll('-', '')}`;
export const OPEN_QUESTION = labelOf('open');
