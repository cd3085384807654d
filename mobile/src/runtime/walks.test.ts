import { expect, it } from 'vitest';
import { measureTrail } from '@/lib/guide/progress';
import { followFix } from '@/lib/guide/walk';
import { withRealServer } from '@/lib/outbox/testing/server';
import { acceptSignIn, signOut } from './accountActions';
import { TestApp } from './testing/app';

const { server, signIn } = withRealServer();
const STOPS = [
  { id: 'trailhead', lat: 45.47, lng: -122.65 },
  { id: 'heron-pond', lat: 45.473, lng: -122.65 },
];
const TRAIL = measureTrail(
  STOPS.map(({ lat, lng }) => [lat, lng]),
  STOPS,
);

it("keeps a walk through a restart and a guest's sign-in, with no position, until sign-out", async () => {
  const app = new TestApp(server.url);
  const walks = () => app.account.walks.store.getState().walks;
  const restart = async () => (await app.start()).walks.restored;
  await restart();
  const fix = { lat: 45.47012, lng: -122.65008, accuracy: 5 };
  await app.account.walks.update('pond', (walk) => followFix(TRAIL, walk, fix));
  const begun = walks();
  expect(begun.pond.reachedIds).toEqual(['trailhead']);
  expect(app.stored).not.toMatch(/45\.47|122\.65/);

  await restart();
  expect(walks()).toEqual(begun);
  await acceptSignIn(await signIn());
  expect(walks()).toEqual(begun);
  await restart();
  expect(walks()).toEqual(begun);

  await signOut(app.account);
  await app.account.walks.restored;
  expect(walks()).toEqual({});
  expect(app.stored).not.toContain('trailhead');
});
