import { fileURLToPath } from 'node:url';

// This file and the bundle that it ends up in, server/dist/bin/nature-guide.js, lie equally deep.
const fromPackageRoot = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

/** What ships with the server, in a checkout and in an installed package alike. */
export const PACKAGED = {
  authorSite: fromPackageRoot('authors/dist'),
  catalog: fromPackageRoot('catalog'),
  critters: fromPackageRoot('art/critters'),
  region: fromPackageRoot('catalog/region.json'),
  samplePhotos: fromPackageRoot('server/sample-photos'),
  webBuild: fromPackageRoot('mobile/dist/web'),
} as const;
