import { importFixture } from '../../server/src/catalog/fixtures';
import type { Product } from './fixtures';

export { WAYPOINTS } from '../../server/src/catalog/fixtures';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Imports the outing "Pond walk", or changes it if it is there already, and gives its id. */
export async function importPondWalk(product: Product, changes: object = {}): Promise<string> {
  const pond = { title: 'Pond walk', ...changes };
  const { outingIds } = await importFixture(product.context, { outings: { pond } });
  return outingIds.get('pond') as string;
}
