import type { Db } from './tables';

/** A key that a migration made, which all servers on the database share. */
export async function readSecret(db: Db, name: 'photoLinks' | 'suspensions'): Promise<string> {
  const secret = db.selectFrom('secrets').select('value').where('name', '=', name);
  return (await secret.executeTakeFirstOrThrow()).value;
}
