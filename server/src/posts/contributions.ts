import type { Comment, ContentStatus, SpeciesGroup, SpeciesLabel } from '@nature-guide/contract';
import { toAuthor, type AuthorRow } from '../accounts/authors';
import { toPhoto, type StoredPhoto } from '../media/files';

/** What posts and comments have in common. */
export type Contribution = Omit<Comment, 'postId' | 'isAnswer'>;

export interface ContributionRow extends AuthorRow {
  id: string;
  sequence: number;
  text: string;
  photos: string;
  speciesTagId: string | null;
  speciesName: string | null;
  speciesGroup: SpeciesGroup | null;
  status: ContentStatus;
  hidden: string | null;
  submissionKey: string;
  edition: number;
  createdAt: number;
  editedAt: number | null;
}

const COLUMNS = [
  'id',
  'sequence',
  'text',
  'photos',
  'speciesTagId',
  'status',
  'hidden',
  'submissionKey',
  'edition',
  'createdAt',
  'editedAt',
] as const;

export const SPECIES_COLUMNS = [
  'speciesTags.commonName as speciesName',
  'speciesTags.group as speciesGroup',
] as const;

type Column = (typeof COLUMNS)[number];

export function contributionColumns<Table extends string>(table: Table): `${Table}.${Column}`[] {
  return COLUMNS.map((column) => `${table}.${column}` as const);
}

export const toSpeciesLabel = (
  id: string | null,
  commonName: string | null,
  group: SpeciesGroup | null,
): SpeciesLabel | null => (id && commonName && group ? { id, commonName, group } : null);

export const toOptionalTimestamp = (time: number | null): string | null =>
  time === null ? null : new Date(time).toISOString();

export function toContribution(row: ContributionRow, viewerId: string | null): Contribution {
  const { speciesTagId, hidden } = row;
  const photos = (JSON.parse(row.photos) as StoredPhoto[]).map((photo) => toPhoto(photo));
  return {
    id: row.id,
    sequence: row.sequence,
    profileId: row.profileId,
    author: toAuthor(row),
    text: row.text,
    photoUrls: photos.map(({ url }) => url),
    photos,
    speciesTagId,
    species: toSpeciesLabel(speciesTagId, row.speciesName, row.speciesGroup),
    status: row.status,
    hidden: hidden ? (JSON.parse(hidden) as Contribution['hidden']) : null,
    submissionKey: row.profileId === viewerId ? row.submissionKey : null,
    edition: row.edition,
    createdAt: new Date(row.createdAt).toISOString(),
    editedAt: toOptionalTimestamp(row.editedAt),
  };
}
