import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { globSync } from 'tinyglobby';
import { buildServiceWorker } from './build-service-worker';
import { EXPO_ENVIRONMENT, ROOT, run } from './run';

const OUTPUT = join(ROOT, 'mobile/dist/web');
const STAMP = join(ROOT, 'mobile/dist/web.sources');

function hashOfSources(): string {
  const files = globSync(
    ['mobile/**', 'contract/src/**', 'package-lock.json', 'scripts/build-{web,service-worker}.ts'],
    {
      cwd: ROOT,
      ignore: [
        '**/node_modules',
        '**/*.test.*',
        'mobile/{dist,ios,android,public/maplibre,expo-env.d.ts}',
      ],
    },
  );
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

/** The server sends these copies as they are, and so spends no time on compression. */
async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Exports the web app, unless the last export was made from these very sources. */
export async function buildWeb(): Promise<void> {
  const isBuilt = existsSync(STAMP) && existsSync(join(OUTPUT, 'index.html'));
  const sources = hashOfSources();
  if (isBuilt && readFileSync(STAMP, 'utf8') === sources) return;

  console.error('Building the web app. The first time, this takes about two minutes.');
  rmSync(STAMP, { force: true });
  run('expo export -p web --output-dir dist/web', {
    cwd: join(ROOT, 'mobile'),
    env: EXPO_ENVIRONMENT,
    toStderr: true,
  });
  await buildServiceWorker(OUTPUT);
  console.error('Compressing the web app.');
  const files = globSync('**/*.{js,mjs,css,ttf,svg}', { cwd: OUTPUT, absolute: true });
  await Promise.all(files.map(precompress));
  writeFileSync(STAMP, sources);
}
