import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { globSync } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { deploy } from '../../server/src/faults/testing/deployment';
import { makePhoto } from '../../server/src/testing/pictures';
import { ensureChromium, findChromium, findHeadlessShell } from '../browser';
import { ROOT } from '../run';

// An operator's shell has nothing of this checkout, or of the npm that runs this test.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_)|npm_config_local_prefix|INIT_CWD|NODE_ENV|VITEST)/.test(name),
  ),
);
env.PATH = env.PATH.split(delimiter)
  .filter((folder) => !folder.startsWith(ROOT))
  .join(delimiter);
// Where no build of SQLite can be downloaded, these installs compile it three times over.
env.CFLAGS = env.CXXFLAGS = '-O0';
const npm = async (cwd, ...args) =>
  (await promisify(execFile)('npm', args, { cwd, env, maxBuffer: Infinity })).stdout.trim();

const folder = await mkdtemp(join(tmpdir(), 'nature-guide-install-'));
const programs = {};

async function installTarball() {
  const tarball = await npm(ROOT, 'pack', '--silent', '--pack-destination', folder);
  const prefix = join(folder, 'tarball');
  await npm(folder, 'install', '--global', '--prefix', prefix, join(folder, tarball));
  programs.tarball = join(prefix, 'bin/nature-guide');
}

/** Installs the last commit, so it does not see changes that are not committed. */
async function installFromGit() {
  const project = join(folder, 'git');
  await mkdir(project);
  await writeFile(join(project, 'package.json'), '{}');
  await npm(project, 'install', `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}`);
  programs.git = join(project, 'node_modules/.bin/nature-guide');
}

let browser;
beforeAll(async () => {
  ensureChromium();
  await Promise.all([installTarball(), installFromGit()]);
  browser = await chromium.launch({ executablePath: findHeadlessShell() ?? findChromium() });
});
afterAll(async () => {
  await browser?.close();
  await rm(folder, { recursive: true });
});

/** Opens a page, waits for the text, and gives the requests that were refused on the way. */
async function failuresOnPage(url, text, button?) {
  const page = await browser.newPage();
  const failures = [];
  page.on('response', (response) => response.status() >= 400 && failures.push(response.url()));
  page.on('pageerror', (error) => failures.push(error.message));
  await page.goto(url);
  if (button) await page.getByRole('button', { name: button }).click({ timeout: 120_000 });
  await page.getByText(text).first().waitFor({ timeout: 120_000 });
  await page.close();
  return failures;
}

describe.each(['tarball', 'git'])('installed from %s', (source) => {
  it("brings none of Expo's tooling", () => {
    const find = (names) =>
      globSync(`**/node_modules/${names}/package.json`, { cwd: join(folder, source) });
    expect(find('{expo,metro,react-native,typescript,esbuild}')).toEqual([]);
    expect(find('fastify')).toHaveLength(1);
  });

  it('runs the demo, web app included', async () => {
    const demo = (await deploy(programs[source], 'sqlite')).start(['demo']);
    const [url] = await demo.printed(/http:\/\/127\.0\.0\.1:\d+/);
    expect(await failuresOnPage(url, 'Fanno Creek Trail', 'Browse as guest')).toEqual([]);
    expect(await failuresOnPage(`${url}/about/rules`, 'Be kind')).toEqual([]);
    expect(await failuresOnPage(`${url}/author`, 'Know a good spot?')).toEqual([]);
    expect((await fetch(`${url}/demo/critters/otter.svg`)).status).toBe(200);
    expect((await demo.stop()).status).toBe(0);
  });

  it('serves, imports the sample, appoints a moderator and backs up', async () => {
    const { serve, run, env: settings } = await deploy(programs[source], 'sqlite');
    const server = await serve();
    const rin = await server.signIn();
    const { urls } = (await rin.upload(await makePhoto())).body;
    const post = (await rin.post('/posts', { text: 'First light', photoUrls: urls })).body;
    for (const args of [
      ['import', 'catalog'],
      ['moderator', rin.id],
      ['backup', join(settings.DATA_DIR, 'backup.tar')],
    ]) {
      expect(await run(args)).toMatchObject({ status: 0 });
    }
    expect((await rin.get('/me')).body.role).toBe('moderator');
    expect((await rin.get('/outings')).body.outings).toHaveLength(14);
    expect(await failuresOnPage(`${server.url}/post/${post.id}`, 'First light')).toEqual([]);
  });
});
