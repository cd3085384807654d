import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Outing } from '@nature-guide/contract';
import type { Db } from '../db/tables';
import { readPublishedOutings, readSpecies } from './queries';

/** An answer that every phone asks for, encoded once. */
export interface ReadyAnswer {
  etag: string;
  json: Buffer;
  gzipped: Buffer;
}

export interface CatalogSnapshot {
  outings: Outing[];
  outingList: ReadyAnswer;
  speciesList: ReadyAnswer;
}

async function makeReady(body: object): Promise<ReadyAnswer> {
  const json = Buffer.from(JSON.stringify(body));
  const etag = `W/"${createHash('sha256').update(json).digest('base64url')}"`;
  return { etag, json, gzipped: await promisify(gzip)(json) };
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
