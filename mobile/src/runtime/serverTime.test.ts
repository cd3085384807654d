import { afterEach, expect, it, vi } from 'vitest';
import { learnServerTime, serverNow } from '@/lib/api/serverTime';
import { withRealServer } from '@/lib/outbox/testing/server';
import { acceptSignIn } from './accountActions';
import { TestApp } from './testing/app';

const { server, signIn } = withRealServer();
const DAY_MS = 24 * 60 * 60 * 1000;
const trueNow = Date.now;

afterEach(() => void vi.restoreAllMocks());

it.each([DAY_MS, -DAY_MS])(
  'dates a taken mark by the server, on a phone that is %i ms out and restarts with no signal',
  async (error) => {
    const app = new TestApp(server.url);
    await app.open();
    await acceptSignIn(await signIn());
    // Node stamps its Date header without Date.now, so the server's stays true.
    vi.spyOn(Date, 'now').mockImplementation(() => trueNow() + error);
    app.clock.time += error;
    await app.account.api.getOwnProfile();

    const account = await app.open({ isOnline: false });
    await account.outbox.addTakenMark(crypto.randomUUID());
    await app.wait(30);
    const { takenAt } = app.network.log.find(({ route }) => route === 'POST /taken')!.body;
    expect(Math.abs(Date.parse(takenAt) - trueNow())).toBeLessThan(60_000);
    expect(Math.abs(serverNow() - trueNow())).toBeLessThan(60_000);
  },
);

it('leaves a true clock alone, however slow the answer', async () => {
  await new TestApp(server.url).open();
  vi.spyOn(Date, 'now').mockReturnValue(trueNow());
  learnServerTime(new Date(Date.now() - 80_000).toUTCString(), Date.now() - 90_000);
  expect(serverNow()).toBe(Date.now());
});
