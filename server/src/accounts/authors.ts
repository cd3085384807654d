import type { Author } from '@nature-guide/contract';

export const AUTHOR_COLUMNS = [
  'profiles.id as profileId',
  'profiles.displayName',
  'profiles.avatarKind',
  'profiles.avatarPresetId',
  'profiles.avatarUrl',
  'profiles.role',
] as const;

/** Any row that was read with AUTHOR_COLUMNS. */
export type AuthorRow = Omit<Author, 'id'> & { profileId: string };

/** All that other people may know of a profile. */
export function toAuthor(row: AuthorRow): Author {
  return {
    id: row.profileId,
    displayName: row.displayName,
    avatarKind: row.avatarKind,
    avatarPresetId: row.avatarPresetId,
    avatarUrl: row.avatarUrl,
    role: row.role,
  };
}
