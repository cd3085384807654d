import { createHash } from 'node:crypto';
import type { Outing, SpeciesTag } from '@nature-guide/contract';
import type { Announce } from '../db/notices';
import type { Db } from '../db/tables';
import { encodeJson, type EncodedJson } from '../http/compression';
import { readPublishedOutings, readSpecies } from './queries';

export interface ReadyAnswer extends EncodedJson {
  etag: string;
}

export interface CatalogSnapshot {
  outings: Outing[];
  species: SpeciesTag[];
  outingList: ReadyAnswer;
  speciesList: ReadyAnswer;
}

async function makeReady(body: object): Promise<ReadyAnswer> {
  const encoded = await encodeJson(body);
  const etag = `W/"${createHash('sha256').update(encoded.json).digest('base64url')}"`;
  return { ...encoded, etag };
}

async function takeSnapshot(db: Db): Promise<CatalogSnapshot> {
  const outings = await readPublishedOutings(db);
  const species = await readSpecies(db);
  return {
    outings,
    species,
    outingList: await makeReady({ outings }),
    speciesList: await makeReady({ species }),
  };
}

/** Keeps what it reads in memory. Each call checks the catalog's version, so an import shows at once. */
export function untilCatalogChanges<Kept>(
  db: Db,
  read: (db: Db) => Promise<Kept>,
): () => Promise<Kept> {
  let kept: { version: number; snapshot: Promise<Kept> } | undefined;
  return async () => {
    const { version } = await db
      .selectFrom('catalogState')
      .select('version')
      .executeTakeFirstOrThrow();
    if (kept?.version !== version) {
      kept = { version, snapshot: read(db) };
      kept.snapshot.catch(() => (kept = undefined));
    }
    return kept.snapshot;
  };
}

export const catalogKeeper = (db: Db): (() => Promise<CatalogSnapshot>) =>
  untilCatalogChanges(db, takeSnapshot);

export async function markCatalogChanged(tx: Db, announce: Announce): Promise<void> {
  await tx
    .updateTable('catalogState')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .execute();
  announce({ kind: 'catalog' });
}
