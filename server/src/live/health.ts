import type { Db } from '../db/tables';

export async function checkReachable(db: Db): Promise<void> {
  await db.selectFrom('migrations').select('version').limit(1).execute();
}
