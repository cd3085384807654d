import { QueryClient } from '@tanstack/react-query';
import { expect, it, vi } from 'vitest';
import { queryKeys } from '../api/queryKeys';
import { Disk, ManualClock, Process } from '../outbox/testing/hardware';
import { SavedCopies } from './savedCopies';

const ANDROID_ENTRY_BYTES = 2_000_000;

function newDevice() {
  const [small, large] = [new Disk(), new Disk()];
  const [storage, largeStorage] = [small, large].map(
    (disk) => new Process(disk, new ManualClock()).storage,
  );
  const copies = new SavedCopies({ storage, largeStorage }, 'rin');
  return {
    small: small.records,
    large: large.records,
    async save(queryKey, data) {
      const client = new QueryClient();
      client.setQueryData(queryKey, data);
      await copies.saveQuery(client.getQueryCache().find({ queryKey }));
    },
    startOffline: (queryKey) =>
      new QueryClient().fetchQuery({
        queryKey,
        queryFn: vi.fn().mockRejectedValue(new Error('No signal')),
        persister: copies.persister(),
      }),
  };
}

const listOf = (length: number, textLength: number) =>
  Array.from({ length }, (_, id) => ({ id, text: '鷺'.repeat(textLength) }));

it.each([
  ['5,000 species', queryKeys.species, listOf(5000, 300)],
  ['2,000 outings', queryKeys.outings, listOf(2000, 4000)],
  ['the most that fits an entry', queryKeys.outings, listOf(1, 499_000)],
])('has all of %s with no signal, in entries that Android can read', async (_, key, data) => {
  const device = newDevice();
  await device.save(key, data);
  expect(await device.startOffline(key)).toEqual(data);
  expect(Buffer.byteLength([...device.small.values()].join())).toBeLessThan(ANDROID_ENTRY_BYTES);
});

it('keeps one copy, in AsyncStorage whenever it fits', async () => {
  const device = newDevice();
  for (const [length, places] of [
    [10, [1, 0]],
    [5000, [0, 1]],
    [20, [1, 0]],
  ] as const) {
    await device.save(queryKeys.species, listOf(length, 300));
    expect([device.small.size, device.large.size]).toEqual(places);
    expect(await device.startOffline(queryKeys.species)).toHaveLength(length);
  }
});

it('opens the copies that release 0.1.0 saved, in the shape of today', async () => {
  const device = newDevice();
  function storeOld(queryKey, data) {
    const queryHash = JSON.stringify(queryKey);
    device.small.set(
      `saved/${queryKey[0] === 'everyone' ? 'everyone' : 'rin'}/query-${queryHash}`,
      JSON.stringify({ buster: '1', queryKey, queryHash, state: { data, dataUpdatedAt: 1 } }),
    );
  }
  const heron = { id: 'heron', commonName: 'Green Heron' };
  const post = { species: heron, answer: { text: 'Eats fish' }, createdAt: '2026-05-02T11:00:00Z' };
  const end = { nextCursor: null, isComplete: true };
  storeOld(['feed', { filter: 'all' }], {
    posts: [{ ...post, submissionKey: 'mine' }],
    held: [],
    ...end,
  });
  storeOld(['everyone', 'catalog', 'species'], [heron]);
  storeOld(['everyone', 'catalog', 'outings'], [{ id: 'loop', species: [heron] }]);
  storeOld(['taken'], [{ count: 2 }]);
  storeOld(['everyone', 'config'], { region: { name: 'Here' }, mapboxToken: 'pk.a' });

  const tag = { ...heron, alsoCalled: [], sensitive: false };
  expect(await device.startOffline(queryKeys.feed({ filter: 'all' }))).toMatchObject({
    posts: [
      {
        ...post,
        authorSpecies: heron,
        submissionKey: null,
        isAnswered: true,
        answerCount: 1,
        editedAt: null,
        needsEatingCaution: true,
      },
    ],
    newPosts: [],
    ...end,
  });
  expect(await device.startOffline(queryKeys.species)).toEqual([tag]);
  expect(await device.startOffline(queryKeys.outings)).toEqual([{ id: 'loop', species: [heron] }]);
  expect(await device.startOffline(queryKeys.taken)).toEqual([{ count: 2 }]);
  expect(await device.startOffline(queryKeys.config)).toMatchObject({
    region: { name: 'Here', distanceUnit: 'kilometers' },
    mapboxPhoneToken: 'pk.a',
    contactEmail: null,
  });
});
