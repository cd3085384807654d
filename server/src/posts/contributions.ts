import type { Comment, ContentStatus } from '@nature-guide/contract';
import { toAuthor, type AuthorRow } from '../accounts/authors';

/** What posts and comments have in common. */
export type Contribution = Omit<Comment, 'postId' | 'isAnswer'>;

export interface ContributionRow extends AuthorRow {
  id: string;
  sequence: number;
  text: string;
  speciesTagId: string | null;
  speciesName: string | null;
  status: ContentStatus;
  hidden: string | null;
  submissionKey: string | null;
  edition: number;
  createdAt: number;
}

const COLUMNS = [
  'id',
  'sequence',
  'text',
  'speciesTagId',
  'status',
  'hidden',
  'submissionKey',
  'edition',
  'createdAt',
] as const;

type Column = (typeof COLUMNS)[number];

export function contributionColumns<Table extends string>(table: Table): `${Table}.${Column}`[] {
  return COLUMNS.map((column) => `${table}.${column}` as const);
}

export function toContribution(row: ContributionRow, viewerId: string | null): Contribution {
  const { speciesTagId, speciesName, hidden } = row;
  return {
    id: row.id,
    sequence: row.sequence,
    profileId: row.profileId,
    author: toAuthor(row),
    text: row.text,
    speciesTagId,
    species: speciesTagId && speciesName ? { id: speciesTagId, commonName: speciesName } : null,
    status: row.status,
    hidden: hidden ? (JSON.parse(hidden) as Contribution['hidden']) : null,
    submissionKey: row.profileId === viewerId ? row.submissionKey : null,
    edition: row.edition,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}
