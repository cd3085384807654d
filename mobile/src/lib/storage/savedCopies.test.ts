import { QueryClient } from '@tanstack/react-query';
import { expect, it, vi } from 'vitest';
import { samplePost } from '@/testing/records';
import { queryKeys } from '../api/queryKeys';
import { restoreFeed } from '../live/feed';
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
    startOffline: (queryKey, format?) =>
      new QueryClient().fetchQuery({
        queryKey,
        queryFn: vi.fn().mockRejectedValue(new Error('No signal')),
        persister: copies.persister(format),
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

it('opens the stream as release 0.1.0 saved it', async () => {
  const device = newDevice();
  const queryKey = ['feed', { filter: 'all' }];
  const queryHash = JSON.stringify(queryKey);
  const data = { posts: [samplePost(1)], held: [], nextCursor: null, isComplete: true };
  device.small.set(
    `saved/rin/query-${queryHash}`,
    JSON.stringify({ buster: '1', queryKey, queryHash, state: { data, dataUpdatedAt: 1 } }),
  );
  expect(
    await device.startOffline(queryKeys.feed({ filter: 'all' }), { restore: restoreFeed }),
  ).toMatchObject({ posts: data.posts, newPosts: [], isComplete: true });
});
