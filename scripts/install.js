// Installs the libraries when they are missing or stale. It runs before any of them is there, so
// it is plain JavaScript.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const root = new URL('..', import.meta.url);
const installedList = new URL('node_modules/.package-lock.json', root);
const packagesIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

function isCurrent() {
  const installed = packagesIn(installedList);
  return Object.entries(packagesIn(new URL('package-lock.json', root))).every(
    ([path, { version, optional, devOptional }]) =>
      !path.includes('node_modules/') ||
      (installed[path] ? installed[path].version === version : optional || devOptional),
  );
}

const isFirst = !existsSync(installedList);
if (isFirst || !isCurrent()) {
  console.error('Installing libraries. The first time, this takes a few minutes.');
  const { status } = spawnSync(
    `npm ${isFirst ? 'ci' : 'install'} --include=dev --global=false --dry-run=false`,
    // Progress goes to stderr, since scripts read the file name that `npm pack` prints.
    { cwd: fileURLToPath(root), shell: true, stdio: ['ignore', 2, 2] },
  );
  process.exitCode = status ?? 1;
}
