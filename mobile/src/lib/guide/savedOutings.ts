import type { Outing } from '@nature-guide/contract';

/** Android cannot read back an AsyncStorage entry of over 2 MB. */
const SAVED_CATALOG_BYTES = 1_900_000;

/** As many outings as one entry holds, which is about 400. The list has the newest first. */
export function outingsThatFit(outings: Outing[]): Outing[] {
  const encoder = new TextEncoder();
  let bytes = 0;
  const firstTooMany = outings.findIndex((outing) => {
    bytes += encoder.encode(JSON.stringify(outing)).length + 1;
    return bytes > SAVED_CATALOG_BYTES;
  });
  return firstTooMany < 0 ? outings : outings.slice(0, firstTooMany);
}
