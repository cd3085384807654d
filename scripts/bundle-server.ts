import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './run';

/** Bundles the command into server/dist/FOLDER. Libraries stay outside: npm installs them. */
export async function bundleServer(folder: string): Promise<string> {
  const manifest = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8')) as {
    dependencies: Record<string, string>;
  };
  const outfile = join(ROOT, 'server/dist', folder, 'nature-guide.js');
  await build({
    entryPoints: [join(ROOT, 'server/src/cli/main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
  return outfile;
}
