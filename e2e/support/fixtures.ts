import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Role } from '@nature-guide/contract';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { setRole } from '../../server/src/accounts/profiles';
import { importCatalog } from '../../server/src/catalog/import';
import { PACKAGED } from '../../server/src/config/paths';
import { startDemo, type Demo, type DemoOptions } from '../../server/src/demo/start';
import { createClient, type Client } from '../../server/src/testing/client';
import { signInAt, type Person } from '../../server/src/testing/server';
import { storedSession } from './stored-session';

export { expect };
export type { Person };

/** The real server, on a database of its own. */
export interface Product extends Demo {
  guest: Client;
  /** Signs in through the API. `sub` is what the sign-in page's links stand for. */
  signIn(name: string, who?: { role?: Role; sub?: string }): Promise<Person>;
  /** Publishes a folder of outings and species: the sample catalog, unless another is given. */
  loadCatalog(folder?: string): Promise<void>;
}

interface PhoneOptions extends BrowserContextOptions {
  /** Where the app opens. The stream, unless given. */
  path?: string;
  /** Puts the page's timers under `page.clock`. Time still passes by itself. */
  hasFakeClock?: boolean;
  /** Runs before the app loads, to set up routes or scripts. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Opens the app in a browser context of its own: signed in, as a guest, or as on first launch. */
export type OpenPhone = (
  who: Person | 'guest' | 'newcomer',
  options?: PhoneOptions,
) => Promise<Page>;

interface Fixtures {
  samples: boolean;
  limits: DemoOptions['limits'];
  dataDir: string;
  product: Product;
  openPhone: OpenPhone;
}

export const test = base.extend<Fixtures>({
  samples: [false, { option: true }],
  limits: [{}, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
  dataDir: async ({}, provide) => {
    const dataDir = await mkdtemp(join(tmpdir(), 'nature-guide-e2e-'));
    await provide(dataDir);
    await rm(dataDir, { recursive: true, force: true });
  },

  product: async ({ dataDir, samples, limits }, provide) => {
    const demo = await startDemo({ dataDir, port: 0, samples, limits });
    await provide({
      ...demo,
      guest: createClient(demo.url),
      async signIn(name, { role, sub = randomUUID() } = {}) {
        const person = await signInAt(demo.url, demo.issuer, sub);
        person.profile = (await person.patch('/me', { displayName: name })).body;
        if (role) person.profile = await setRole(demo.context, person.id, role);
        return person;
      },
      loadCatalog: async (folder = PACKAGED.catalog) =>
        void (await importCatalog(demo.context, folder)),
    });
    await demo.close();
  },

  openPhone: async ({ browser, product }, provide) => {
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];
    await provide(async (who, { path = '/', hasFakeClock, prepare, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: product.url,
        storageState: who === 'newcomer' ? undefined : storedSession(product.url, who),
        ...options,
      });
      contexts.push(context);
      if (hasFakeClock) await context.clock.install();
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
