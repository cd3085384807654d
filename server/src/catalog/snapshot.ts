import { createHash } from 'node:crypto';
import type { Outing } from '@nature-guide/contract';
import type { Db } from '../db/tables';
import { encodeJson, type EncodedJson } from '../http/compression';
import { readPublishedOutings, readSpecies } from './queries';

export interface ReadyAnswer extends EncodedJson {
  etag: string;
}

export interface CatalogSnapshot {
  outings: Outing[];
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
    outingList: await makeReady({ outings }),
    speciesList: await makeReady({ species }),
  };
}

/** Keeps the catalog in memory. Each call checks its version, so an import shows at once. */
export function catalogKeeper(db: Db): () => Promise<CatalogSnapshot> {
  let kept: { version: number; snapshot: Promise<CatalogSnapshot> } | undefined;
  return async () => {
    const { version } = await db
      .selectFrom('catalogState')
      .select('version')
      .executeTakeFirstOrThrow();
    if (kept?.version !== version) {
      kept = { version, snapshot: takeSnapshot(db) };
      kept.snapshot.catch(() => (kept = undefined));
    }
    return kept.snapshot;
  };
}
