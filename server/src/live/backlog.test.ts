import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { Backlog } from './backlog';

it('starts no batch while one is under way, and does a repeated item once', async () => {
  const batches: string[][] = [];
  let finishFirst = () => {};
  const backlog = new Backlog<string>({ batchSize: 2, pauseMs: 0 }, async (batch) => {
    if (batches.push(batch) === 1) await new Promise<void>((done) => (finishFirst = done));
  });
  backlog.add(['a']);
  await expect.poll(() => batches).toEqual([['a']]);
  backlog.add(['b', 'a', 'b']);
  backlog.add(['c', 'a']);
  await sleep(20);
  expect(batches).toEqual([['a']]);
  finishFirst();
  await expect.poll(() => batches).toEqual([['a'], ['b', 'a'], ['c']]);
});
