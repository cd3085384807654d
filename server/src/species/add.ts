import { randomUUID } from 'node:crypto';
import { withThousands, type NewSpecies, type SpeciesTag } from '@nature-guide/contract';
import { MAX_SPECIES } from '../catalog/formats';
import { speciesFinder } from '../catalog/publish-species';
import { readSpecies } from '../catalog/queries';
import { markCatalogChanged } from '../catalog/snapshot';
import { spendAllowance } from '../http/allowances';
import type { Context } from '../http/context';
import { ApiError } from '../http/errors';

/** Gives the species that the catalog has under either name, unchanged, or else adds it. */
export function addSpecies(
  { write, limits }: Context,
  profileId: string,
  wanted: Required<NewSpecies>,
): Promise<{ species: SpeciesTag; isNew: boolean }> {
  return write(async (tx, announce) => {
    const catalog = await readSpecies(tx);
    const find = speciesFinder(catalog);
    const knownId = find(wanted.scientificName) ?? find(wanted.commonName);
    const known = catalog.find(({ id }) => id === knownId);
    if (known) return { species: known, isNew: false };
    if (catalog.length >= MAX_SPECIES) {
      const message = `The list is full, at ${withThousands(MAX_SPECIES)} species. Please tell us what is missing.`;
      throw new ApiError(409, 'catalog_full', message);
    }

    await spendAllowance(tx, { action: 'speciesPerHour', holder: profileId, limits });
    const row = { id: randomUUID(), ...wanted, externalId: null, imageUrl: null };
    await tx
      .insertInto('speciesTags')
      .values({ ...row, isImported: false })
      .execute();
    await markCatalogChanged(tx, announce);
    return { species: { ...row, alsoCalled: [] }, isNew: true };
  });
}
