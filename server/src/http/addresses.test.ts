import { describe, expect, it } from 'vitest';
import { useServer } from '../testing/use-server';

const limits = { signInCallsPerMinute: 1 };

/** Whether two calls from one peer, which forward different addresses, count as two visitors. */
async function tellsApart({ app }, remoteAddress, forwarded) {
  const statuses = [];
  for (const address of forwarded) {
    const headers = { 'x-forwarded-for': address };
    const answer = await app.inject({ method: 'POST', url: '/auth/start', remoteAddress, headers });
    statuses.push(answer.statusCode);
  }
  expect(statuses).toEqual([200, expect.toBeOneOf([200, 429])]);
  return statuses[1] === 200;
}

describe('by default', () => {
  const server = useServer('sqlite', { limits });

  it.each([
    ['127.0.0.1', ['192.0.2.1', '192.0.2.2']],
    ['::1', ['192.0.2.3', '192.0.2.4']],
    ['::ffff:127.0.0.1', ['192.0.2.5', '192.0.2.6']],
  ])('each visitor behind a proxy on %s has their own limit', async (proxy, visitors) => {
    expect(await tellsApart(server, proxy, visitors)).toBe(true);
  });

  it.each(['198.51.100.1', '10.0.0.7'])('a direct visitor at %s cannot choose', async (peer) => {
    expect(await tellsApart(server, peer, ['192.0.2.11', '192.0.2.12'])).toBe(false);
  });

  it('nor can one whose claim the proxy passes on', async () => {
    const claims = ['192.0.2.21, 198.51.100.2', '192.0.2.22, 127.0.0.1, 198.51.100.2'];
    expect(await tellsApart(server, '127.0.0.1', claims)).toBe(false);
  });
});

describe.each([
  ['none', false],
  ['10.0.0.0/8', true],
])('TRUST_PROXY=%s', (TRUST_PROXY, isBelieved) => {
  const server = useServer('sqlite', { limits, env: { TRUST_PROXY } });

  it('believes those proxies and no other', async () => {
    expect(await tellsApart(server, '10.0.0.7', ['192.0.2.1', '192.0.2.2'])).toBe(isBelieved);
    expect(await tellsApart(server, '127.0.0.1', ['192.0.2.3', '192.0.2.4'])).toBe(false);
  });
});
