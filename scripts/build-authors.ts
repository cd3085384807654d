import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build, type OutputFile } from 'esbuild';
import { ROOT } from './run';

/** Bundles the authors' site into authors/dist. That is quick enough to do every time. */
export async function buildAuthorSite(): Promise<void> {
  const outdir = join(ROOT, 'authors/dist');
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: {
      main: './authors/src/main.tsx',
      site: './authors/src/styles/site.css',
      'gpx-worker': './authors/src/lib/gpxWorker.ts',
      'map-worker': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
    },
    outdir,
    // The site shares some of the app's plain TypeScript.
    tsconfig: 'tsconfig.json',
    resolveExtensions: ['.web.ts', '.tsx', '.ts', '.mjs', '.js'],
    bundle: true,
    splitting: true,
    minify: true,
    write: false,
    format: 'esm',
    target: 'es2022',
    logLevel: 'warning',
  });
  // Tests or a running demo may be reading the last build.
  const isWritten = ({ path, contents }: OutputFile): boolean =>
    existsSync(`${path}.gz`) && existsSync(path) && readFileSync(path).equals(contents);
  if (outputFiles.every(isWritten)) return;

  rmSync(outdir, { recursive: true, force: true });
  mkdirSync(outdir);
  for (const { path, contents } of outputFiles) {
    writeFileSync(`${path}.gz`, gzipSync(contents));
    writeFileSync(path, contents);
  }
}
