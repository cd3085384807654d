import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { DEMO_MARK } from '../server/src/demo/folder';
import { createClient } from '../server/src/testing/client';
import {
  readDeviceStorage,
  readRecording,
  unpackDataFolder,
} from '../server/src/upgrade/testing/release';
import {
  button,
  card,
  commentBox,
  expect,
  localPhotoWidths,
  postsOf,
  postText,
  tab,
  test,
  unsentPost,
} from './support';

const { tokens, postIds } = readRecording('sqlite');
const device = readDeviceStorage();

test.use({
  // The recorded tokens have lain unused for longer than a server lets them.
  limits: { idleSessionMs: Date.now() },
  dataDir: async ({ dataDir }, provide) => {
    await unpackDataFolder('sqlite', dataDir);
    await writeFile(join(dataDir, DEMO_MARK), '');
    await provide(dataDir);
  },
});

async function fillStorage(page: Page) {
  await page.goto('/health');
  await page.evaluate(async (stored) => {
    Object.assign(localStorage, stored.localStorage);
    const opening = indexedDB.open('unsent-photos');
    opening.onupgradeneeded = () => {
      const photos = opening.result.createObjectStore('photos');
      for (const [name, base64] of Object.entries(stored.photos)) {
        const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        photos.put(new Blob([bytes], { type: 'image/jpeg' }), name);
      }
    };
    await new Promise((resolve) => (opening.onsuccess = resolve));
    opening.result.close();
  }, device);
}

test('a device from release 0.1.0 opens whole with no signal, and then sends its queue once', async ({
  product,
  openPhone,
}) => {
  const explorer = createClient(product.url, tokens.explorer);
  const read = async (path) => (await explorer.get(path)).body;
  const postsBefore = (await postsOf(explorer)).map(({ id }) => ({ id }));
  let hasSignal = false;
  const phone = await openPhone('newcomer', {
    path: '/explore',
    prepare: async (page) => {
      await fillStorage(page);
      await page.routeWebSocket('**/stream', (socket) =>
        hasSignal ? socket.connectToServer() : socket.close(),
      );
      await page.route('**/*', (route) =>
        hasSignal || !['xhr', 'fetch'].includes(route.request().resourceType())
          ? route.continue()
          : route.abort(),
      );
    },
  });

  await test.step('the session, the saved copies and the queue are there', async () => {
    await expect(phone.getByRole('link', { name: /^Pond walk/ })).toContainText('Great Blue Heron');
    await tab(phone, 'Profile').click();
    await expect(phone.getByRole('heading', { name: 'Sample explorer' })).toBeVisible();
    await expect(phone.getByRole('link', { name: /Pond walk/ })).toContainText('2 times');
    await tab(phone, /^Stream/).click();
    await expect(unsentPost(phone)).toHaveText([/Beavers at the dam/, /Whose feather/]);
    await expect.poll(() => localPhotoWidths(unsentPost(phone))).toEqual([48]);
    await card(phone, 'Whose feather').hover();
    await phone.mouse.wheel(0, 700);
    await expect(card(phone, 'Feeding the ducks peas.')).toBeVisible();
    await expect(button(card(phone, 'Three ospreys.'), 'Like, 1 like')).toBeVisible();
  });

  await phone.goto('about:blank');
  hasSignal = true;
  await phone.goto('/');

  await test.step('the interrupted edit and the draft come back', async () => {
    await expect.poll(() => postsOf(explorer)).toHaveLength(postsBefore.length + 1);
    await expect(unsentPost(phone)).toHaveText([/Beavers at the dam/]);
    await expect(button(phone, 'Replies, 3 unread')).toBeVisible();
    await button(phone, /^Edit not finished/).click();
    await expect(postText(phone)).toHaveValue('Otters at the dam.');
    await button(phone, /^Save/).click();
    await expect(card(phone, 'Otters at the dam.')).toBeVisible();
    await button(phone, 'Post').click();
    await expect(postText(phone)).toHaveValue('Half a thought');
    await expect.poll(() => localPhotoWidths(phone)).toContain(48);
  });

  await test.step('the account that signed out has its post withdrawn and its token ended', async () => {
    const [{ token }] = JSON.parse(device.localStorage['ended-tokens']).state.endings;
    const formerAccount = createClient(product.url, token);
    await expect.poll(async () => (await formerAccount.get('/me')).status).toBe(401);
    expect(JSON.stringify(await read('/posts'))).not.toContain('Second thoughts.');
  });

  await test.step('after a restart, the server has each queued item once', async () => {
    await phone.goto(`/post/${postIds.open}`);
    await expect(commentBox(phone)).toHaveValue('Or maybe an opos');
    await phone.waitForFunction(() => !Object.keys(localStorage).join().includes('/queue/'));
    expect(await postsOf(explorer)).toMatchObject([
      { text: 'Otters at the dam.' },
      {
        text: 'Whose feather is this?',
        isQuestion: true,
        seenOn: '2025-06-14',
        outing: { title: 'Pond walk' },
        species: { commonName: 'Great Egret' },
        photos: [{ width: 48, height: 32, description: 'A green feather' }],
      },
      ...postsBefore,
    ]);
    // The first comment had reached release 0.1.0's server, and its answer was lost.
    expect((await read(`/posts/${postIds.open}/comments`)).comments).toMatchObject([
      { text: 'A raccoon, I think.' },
      { text: 'Five toes.' },
    ]);
    expect(await read(`/posts/${postIds.edited}`)).toMatchObject({ liked: true, likeCount: 1 });
    expect((await read('/taken')).taken[0]).toMatchObject({
      outing: { title: 'Ridge walk' },
      lastTakenAt: expect.stringContaining('2025-06-15'),
      count: 1,
    });
  });
});
