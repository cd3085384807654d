import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { SpeciesTag } from '@nature-guide/contract';
import type { Db } from '../db/tables';
import { nameKey } from './fields';
import type { SpeciesContent } from './formats';
import { readSpecies } from './queries';

export type Change = 'added' | 'updated' | 'unchanged';

export interface SpeciesDraft {
  file: string;
  tag: SpeciesContent;
}

/** A species keeps its id, and so its posts, as long as one of its two names stays the same. */
export async function publishSpecies(
  tx: Db,
  drafts: SpeciesDraft[],
  problems: string[],
): Promise<Change[]> {
  const stored = await readSpecies(tx);
  const byScientificName = new Map(stored.map((tag) => [nameKey(tag.scientificName), tag]));
  const matches = drafts.map(({ tag }) => byScientificName.get(nameKey(tag.scientificName)));
  const matched = new Set(matches);
  const byCommonName = new Map(
    stored.filter((tag) => !matched.has(tag)).map((tag) => [nameKey(tag.commonName), tag]),
  );

  const changes: Change[] = [];
  for (const [index, { file, tag }] of drafts.entries()) {
    const namesake = byCommonName.get(nameKey(tag.commonName));
    if (matches[index] && namesake) {
      problems.push(`${file}: [${index}].commonName: it already names ${namesake.scientificName}`);
      continue;
    }
    const before = matches[index] ?? namesake;
    const { alsoCalled = before?.alsoCalled ?? [], sensitive = before?.sensitive ?? false } = tag;
    const row = { ...tag, alsoCalled: JSON.stringify(alsoCalled), sensitive };
    if (!before) {
      await tx
        .insertInto('speciesTags')
        .values({ ...row, id: randomUUID() })
        .execute();
      changes.push('added');
    } else if (isDeepStrictEqual(before, { ...tag, alsoCalled, sensitive, id: before.id })) {
      changes.push('unchanged');
    } else {
      await tx.updateTable('speciesTags').set(row).where('id', '=', before.id).execute();
      changes.push('updated');
    }
  }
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
