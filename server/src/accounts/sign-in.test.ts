import { generateKeyPair, SignJWT, UnsecuredJWT, decodeJwt, decodeProtectedHeader } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DAY_MS } from '../http/limits';
import { sweep } from '../sweep';
import { createClient } from '../testing/client';
import { dumpTables, ENGINES } from '../testing/databases';
import { startServer } from '../testing/server';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('signing in on %s', (engine) => {
  const server = useServer(engine);
  const proof = async (claims = {}) => {
    const { nonce, secret } = (await server.guest.post('/auth/start')).body;
    return { secret, idToken: await server.issuer.mintIdToken({ sub: 'rin', nonce, ...claims }) };
  };
  const exchange = (body: object) => server.guest.post('/auth/google', body);

  it('makes a profile the first time, and finds it again by its subject', async () => {
    const first = (await exchange(await proof())).body;
    const second = (await exchange(await proof())).body;
    expect([first.isNew, second.isNew]).toEqual([true, false]);
    expect(second.profile).toEqual(first.profile);
    expect(first.profile.role).toBe('explorer');
    expect((await createClient(server.url, first.token).get('/me')).body).toEqual(first.profile);
  });

  it('makes one profile when first sign-ins race', async () => {
    const proofs = await Promise.all([1, 2, 3, 4].map(() => proof({ sub: 'racer' })));
    const results = (await Promise.all(proofs.map(exchange))).map(({ body }) => body);
    expect(new Set(results.map(({ profile }) => profile.id)).size).toBe(1);
    expect(results.filter(({ isNew }) => isNew)).toHaveLength(1);
  });

  it.each([
    ['another issuer', { iss: 'https://example.org' }],
    ['another audience', { aud: 'another-app' }],
    ['an expiry in the past', { exp: Math.floor(Date.now() / 1000) - 600 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'not-ours' }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_fault, claims) => {
    expect(await exchange(await proof(claims))).toMatchObject({
      status: 401,
      body: { code: 'sign_in_failed' },
    });
  });

  it('refuses a token that the issuer did not sign', async () => {
    const { idToken, secret } = await proof();
    const claims = decodeJwt(idToken);
    const { kid } = decodeProtectedHeader(idToken);
    const { privateKey } = await generateKeyPair('RS256');
    for (const forged of [
      await new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid }).sign(privateKey),
      await new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: 'x' }).sign(privateKey),
      await new SignJWT(claims).setProtectedHeader({ alg: 'HS256', kid }).sign(new Uint8Array(32)),
      new UnsecuredJWT(claims).encode(),
      'not a token',
    ]) {
      expect((await exchange({ idToken: forged, secret })).status).toBe(401);
    }
    expect((await exchange({ idToken, secret })).status).toBe(200);
  });

  it('takes a token once, and only with its own secret', async () => {
    const [mine, other] = [await proof(), await proof()];
    expect((await exchange({ ...mine, secret: other.secret })).status).toBe(401);
    expect((await exchange({ ...mine, secret: decodeJwt(mine.idToken).nonce })).status).toBe(401);
    const answers = await Promise.all([exchange(mine), exchange(mine)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
    await sweep(server.context);
    expect((await exchange(mine)).status).toBe(401);
  });

  it('stores no token, name or e-mail address, and never sends the subject', async () => {
    const claims = { sub: 'subject-77', email: 'rin@example.org', name: 'Rin Surname' };
    const { body } = await exchange(await proof(claims));
    const stored = JSON.stringify(await dumpTables(server.context.db));
    for (const secret of [body.token, claims.email, claims.name])
      expect(stored).not.toContain(secret);
    expect(JSON.stringify(body)).not.toContain(claims.sub);
  });

  it('lets a whole class behind one address sign in at once', async () => {
    const pupils = await Promise.all(Array.from({ length: 60 }, () => server.signIn()));
    expect(new Set(pupils.map(({ id }) => id)).size).toBe(60);
  });

  it('ends one token and its socket at sign-out, and leaves the other device', async () => {
    const [phone, tablet] = [
      await server.signIn({ sub: 'two' }),
      await server.signIn({ sub: 'two' }),
    ];
    const live = await phone.listen();
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect(await live.closed).toBe(4401);
    expect(await phone.get('/posts')).toMatchObject({ status: 401, body: { code: 'signed_out' } });
    expect((await phone.post('/auth/start')).status).toBe(200);
    expect((await tablet.get('/me')).status).toBe(200);
  });

  it('ends a token after 90 idle days, and keeps one that is used', async () => {
    const [idle, active] = [await server.signIn(), await server.signIn()];
    const age = (profileId: string, days: number) =>
      server.context.write((tx) =>
        tx
          .updateTable('sessions')
          .set({ lastUsedAt: Date.now() - days * DAY_MS })
          .where('profileId', '=', profileId)
          .execute(),
      );
    await age(idle.id, 91);
    await age(active.id, 89);
    expect((await idle.get('/me')).status).toBe(401);
    expect((await active.get('/me')).status).toBe(200);
    await sweep(server.context, Date.now() + 2 * DAY_MS);
    expect((await active.get('/me')).status).toBe(200);
    expect((await dumpTables(server.context.db)).sessions.join()).not.toContain(idle.id);
  });

  it("gives the app its settings, with the issuer's own sign-in address", async () => {
    expect((await server.guest.get('/config')).body).toMatchObject({
      signIn: {
        clientId: server.issuer.clientId,
        authorizationEndpoint: `${server.issuer.url}/demo/sign-in`,
        redirectUri: 'http://127.0.0.1/auth/callback',
      },
      authorSiteUrl: 'http://127.0.0.1/author',
      isDemo: false,
    });
  });
});

it('answers 503, not 401, while the issuer is down', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  await server.guest.get('/config');
  const { nonce, secret } = (await server.guest.post('/auth/start')).body;
  const idToken = await server.issuer.mintIdToken({ sub: 'rin', nonce });
  await server.issuer.close();
  expect(await server.guest.post('/auth/google', { idToken, secret })).toMatchObject({
    status: 503,
    body: { code: 'sign_in_unavailable' },
  });
});
