import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readStorageSettings } from '../config/settings';
import { SetupError } from '../config/setup-error';
import { createDatabase, dumpTables, ENGINES } from '../testing/databases';
import { SCHEMA_VERSION } from './migrate';
import { openStorage } from './storage';

describe.each(ENGINES)('storage on %s', (engine) => {
  const scratch = async () => {
    const database = await createDatabase(engine);
    const opened = [];
    onTestFinished(() =>
      Promise.all(opened.map((storage) => storage.close())).then(database.remove),
    );
    return async () => {
      const storage = await openStorage(readStorageSettings(database.env));
      opened.push(storage);
      return storage;
    };
  };

  it('refuses a database from a newer release, and leaves it untouched', async () => {
    const open = await scratch();
    const { db, write } = await open();
    await write((tx) =>
      tx
        .insertInto('migrations')
        .values({ version: SCHEMA_VERSION + 1, appliedAt: 1 })
        .execute(),
    );
    const before = await dumpTables(db);
    await expect(open()).rejects.toSatisfy(
      (error) => error instanceof SetupError && /newer release/.test(error.message),
    );
    expect(await dumpTables(db)).toEqual(before);
  });

  it('migrates once when several open it together', async () => {
    const open = await scratch();
    const [{ db }] = await Promise.all([open(), open(), open()]);
    const { migrations, secrets } = await dumpTables(db);
    expect([migrations.length, secrets.length]).toEqual([SCHEMA_VERSION, 2]);
  });

  it('undoes a failed write and its notices, and keeps the others that shared its commit', async () => {
    const storage = await (await scratch())();
    const heard = [];
    storage.onNotice((notice) => heard.push(notice.postId));
    const write = (nonce: string, then = async (_tx) => {}) =>
      storage.write(async (tx, announce) => {
        await tx.insertInto('spentNonces').values({ nonce, expiresAt: 1 }).execute();
        announce({ kind: 'post', postId: nonce });
        await then(tx);
      });
    const outcomes = await Promise.allSettled([
      write('first'),
      write('refused', () => Promise.reject(new Error('No.'))),
      write('broken', (tx) => sql`insert into "spentNonces" values ('first', 1)`.execute(tx)),
      write('last'),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual([
      'fulfilled',
      'rejected',
      'rejected',
      'fulfilled',
    ]);
    expect(heard).toEqual(['first', 'last']);
    const rows = await storage.db
      .selectFrom('spentNonces')
      .select('nonce')
      .orderBy('nonce')
      .execute();
    expect(rows).toEqual([{ nonce: 'first' }, { nonce: 'last' }]);
  });
});
