import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { build } from 'esbuild';
import { ROOT } from './run';

/** Bundles the authors' site into authors/dist. That is quick enough to do every time. */
export async function buildAuthorSite(): Promise<void> {
  const outdir = join(ROOT, 'authors/dist');
  await rm(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: {
      main: './authors/src/main.tsx',
      site: './authors/src/styles/site.css',
      'map-worker': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
    },
    outdir,
    // The site shares some of the app's plain TypeScript.
    tsconfig: 'tsconfig.json',
    resolveExtensions: ['.web.ts', '.tsx', '.ts', '.mjs', '.js'],
    bundle: true,
    splitting: true,
    minify: true,
    metafile: true,
    format: 'esm',
    target: 'es2022',
    logLevel: 'warning',
  });
  const files = Object.keys(metafile.outputs).map((file) => join(ROOT, file));
  await Promise.all(
    files.map(async (file) => writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)))),
  );
}
