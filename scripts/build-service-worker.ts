import { join } from 'node:path';
import { build } from 'esbuild';
import { globSync } from 'tinyglobby';
import { UNCHANGING_FILE } from '../server/src/site/unchanging-files';
import { ROOT } from './run';

/** The first part of each route's path, from the router's own files. The stream's is empty. */
function listAppSections(): string[] {
  const routes = globSync('**/*.tsx', { cwd: join(ROOT, 'mobile/app'), ignore: ['**/[_+]*'] });
  const sections = routes.map((file) =>
    file.replace(/^\(\w+\)\//, '').replace(/^index\..*|[/.].*/, ''),
  );
  return [...new Set(sections)].sort();
}

/** Writes the worker that stores every file of the web build in `folder`. */
export async function buildServiceWorker(folder: string): Promise<void> {
  // It takes a second to load, which a start with nothing to build is spared.
  const { getManifest } = await import('workbox-build');
  const { manifestEntries = [], warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.{br,gz,map}', 'metadata.json', 'service-worker.js'],
    // Workbox then takes these from the browser's cache, and not over the air again.
    dontCacheBustURLsMatching: UNCHANGING_FILE,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: [join(ROOT, 'mobile/service-worker.ts')],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: {
      BUILT_FILES: JSON.stringify(manifestEntries),
      APP_SECTIONS: JSON.stringify(listAppSections()),
    },
  });
}
