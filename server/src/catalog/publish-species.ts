import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { SpeciesTag } from '@nature-guide/contract';
import type { Announce } from '../db/notices';
import type { Db } from '../db/tables';
import { nameKey } from './fields';
import type { SpeciesContent } from './formats';
import { readSpecies } from './queries';

export type Change = 'added' | 'updated' | 'unchanged';

export interface SpeciesDraft {
  file: string;
  tag: SpeciesContent;
}

/** Moves all that names a species to the one that it has turned out to be. */
async function mergeSpecies(tx: Db, fromId: string, intoId: string): Promise<void> {
  const listing = tx
    .selectFrom('outingSpecies')
    .select('outingId')
    .where('speciesTagId', '=', intoId);
  const moved = { speciesTagId: intoId };
  const statements = [
    tx.updateTable('posts').set({ ownSpeciesTagId: intoId }).where('ownSpeciesTagId', '=', fromId),
    tx.updateTable('comments').set(moved).where('speciesTagId', '=', fromId),
    tx
      .updateTable('outingSpecies')
      .set(moved)
      .where('speciesTagId', '=', fromId)
      .where('outingId', 'not in', listing),
    tx.deleteFrom('outingSpecies').where('speciesTagId', '=', fromId),
    tx.deleteFrom('speciesTags').where('id', '=', fromId),
  ];
  for (const statement of statements) await statement.execute();
}

/** Posts carry a species' name and group, and lose their outing when it becomes sensitive. */
const changesPosts = (before: SpeciesTag, after: SpeciesTag): boolean =>
  before.commonName !== after.commonName ||
  before.group !== after.group ||
  (after.sensitive && !before.sensitive);

/** A species keeps its id, and so its posts, as long as one of its two names stays the same. */
export async function publishSpecies(
  tx: Db,
  drafts: SpeciesDraft[],
  problems: string[],
  announce: Announce,
): Promise<Change[]> {
  const stored = await readSpecies(tx);
  const byScientificName = new Map(stored.map((tag) => [nameKey(tag.scientificName), tag]));
  const matches = drafts.map(({ tag }) => byScientificName.get(nameKey(tag.scientificName)));
  const matched = new Set(matches);
  const byCommonName = new Map(
    stored.filter((tag) => !matched.has(tag)).map((tag) => [nameKey(tag.commonName), tag]),
  );
  const added = tx.selectFrom('speciesTags').select('id').where('isImported', '=', false);
  const addedIds = new Set((await added.execute()).map(({ id }) => id));

  const changes: Change[] = [];
  let havePostsChanged = false;
  for (const [index, { file, tag }] of drafts.entries()) {
    const namesake = byCommonName.get(nameKey(tag.commonName));
    const duplicate = matches[index] && namesake;
    if (duplicate && !addedIds.has(duplicate.id) && !addedIds.has(matches[index]?.id ?? '')) {
      problems.push(`${file}: [${index}].commonName: it already names ${duplicate.scientificName}`);
      continue;
    }
    // Of two that turn out to be one, the imported one stays: phones and links know its id.
    const [before, merged] = [matches[index] ?? [], namesake ?? []]
      .flat()
      .sort((a, b) => Number(addedIds.has(a.id)) - Number(addedIds.has(b.id)));
    const after: SpeciesTag = {
      ...tag,
      id: before?.id ?? randomUUID(),
      alsoCalled: tag.alsoCalled ?? before?.alsoCalled ?? [],
      sensitive: tag.sensitive ?? Boolean(before?.sensitive || merged?.sensitive),
    };
    const row = { ...after, alsoCalled: JSON.stringify(after.alsoCalled), isImported: true };
    if (!before) {
      await tx.insertInto('speciesTags').values(row).execute();
      changes.push('added');
    } else if (isDeepStrictEqual(before, after) && !addedIds.has(before.id)) {
      changes.push('unchanged');
    } else {
      await tx.updateTable('speciesTags').set(row).where('id', '=', before.id).execute();
      if (merged) await mergeSpecies(tx, merged.id, before.id);
      havePostsChanged ||= Boolean(merged) || changesPosts(before, after);
      changes.push('updated');
    }
  }
  if (havePostsChanged) announce({ kind: 'resync' });
  return changes;
}

/** Finds a species' id by its common or its scientific name. */
export function speciesFinder(species: SpeciesTag[]): (name: string) => string | undefined {
  const ids = new Map(
    species.flatMap(({ id, commonName, scientificName }) => [
      [nameKey(commonName), id],
      [nameKey(scientificName), id],
    ]),
  );
  return (name) => ids.get(nameKey(name));
}
