import { errorBodySchema } from '@nature-guide/contract/schemas';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { post, reread } from '../testing/actions';
import { dumpTables, ENGINES } from '../testing/databases';
import { isPage, pathFor, ROUTE_TABLE, type Call } from '../testing/route-table';
import { useServer } from '../testing/use-server';

const RUNS = {
  seed: 20_270_106,
  numRuns: Number(process.env.BAD_INPUT_RUNS ?? 40),
  endOnFailure: true,
};
const MARKUP = [
  '<script>alert(1)</script>',
  '"><img src=x onerror=alert(1)>',
  "'; drop table posts; --",
  '$& $1 ${x}',
  '</title><b>',
];

const text = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'x\udfff',
    '__proto__',
    'constructor',
    '%',
    '\\',
    'x'.repeat(3000),
  ),
  fc.constantFrom(
    '-1',
    '1.5',
    '1e400',
    '9'.repeat(15),
    '9'.repeat(30),
    '1.2.3',
    '..',
    '../secret',
    '/media/x.jpg',
  ),
  fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z'),
  fc.constantFrom(...MARKUP),
  fc.uuid(),
  fc.string({ unit: 'binary' }),
);
const scalar = fc.oneof(
  text,
  fc.constantFrom(undefined, null, true, -1, 0.5, 2 ** 31, 2 ** 53, 1e308),
);
const value = fc.oneof(scalar, fc.array(scalar, { maxLength: 5 }), fc.jsonValue({ maxDepth: 2 }));
const inUrl = fc.oneof(
  { weight: 4, arbitrary: text.map((raw) => encodeURIComponent(raw.toWellFormed())) },
  {
    weight: 1,
    arbitrary: fc.constantFrom('%', '%ff', '%ed%a0%80', 'a&limit=1&limit=2', 'a&cursor=1&q=2'),
  },
);
const rawBody = fc.oneof(
  fc.constantFrom(
    '{',
    'null',
    '{"__proto__":{"a":1}}',
    '['.repeat(20_000) + ']'.repeat(20_000),
    ' '.repeat(300_000),
  ),
  value.map((any) => JSON.stringify(any) ?? ''),
);
const headers = fc.constantFrom(
  { 'content-type': 'text/plain' },
  { 'content-type': 'nonsense' },
  { 'content-type': 'multipart/form-data; boundary=x' },
  { 'idempotency-key': 'with space' },
  { 'idempotency-key': 'k'.repeat(201) },
  { authorization: 'Bearer' },
  { 'accept-encoding': ';;q=,', range: 'bytes=9999999-' },
);

/** The valid call with one thing wrong. */
function spoil(method: string, valid: Call) {
  const each = (part: keyof Call, bad: fc.Arbitrary<unknown>) =>
    Object.keys(valid[part] ?? {}).map((name) =>
      bad.map((wrong) => ({ ...valid, [part]: { ...valid[part], [name]: wrong } })),
    );
  return fc.oneof(
    ...each('params', inUrl),
    ...each('query', inUrl),
    ...each('body', value),
    headers.map((wrong) => ({ ...valid, headers: wrong })),
    ...(method === 'GET' ? [] : [rawBody.map((body) => ({ ...valid, body }))]),
  );
}

describe.each(ENGINES)('bad input on %s', (engine) => {
  const server = useServer(engine, { limits: { signInCallsPerMinute: 100_000 } });
  // Attempts to sign in and to upload count against their rates, refused or not.
  const content = async () => ({ ...(await dumpTables(server.context.db)), allowances: [] });

  it.each(Object.entries(ROUTE_TABLE))(
    '%s never fails, and a refusal changes nothing',
    async (route, { call }) => {
      const [method, pattern] = route.split(' ');
      let owner, valid, before;
      const setScene = async () => {
        owner = await server.signIn({ role: 'moderator' });
        valid = (await call?.({ server, owner })) ?? {};
        before = await content();
      };
      await setScene();
      await fc.assert(
        fc.asyncProperty(spoil(method, valid), async (spoilt) => {
          const { status, body } = await owner.send(
            method,
            pathFor(pattern, spoilt),
            spoilt.body,
            spoilt.headers,
          );
          expect(status).toBeLessThan(500);
          if (status >= 400) {
            expect(errorBodySchema.parse(body).message).toMatch(
              /^[A-Z"].*\.$|^Already marked today$/,
            );
            expect(await content()).toEqual(before);
          } else if (method !== 'GET') {
            // A new caller starts with no limit used up, and with a token that still works.
            owner = await server.signIn({ role: 'moderator' });
            before = await content();
          }
        }),
        RUNS,
      );
    },
  );

  it('never fails on the address of a page', async () => {
    const patterns = server.routes
      .filter(isPage)
      .flatMap(({ url }) => (/[:*]/.test(url) ? url : []));
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...patterns), inUrl, async (pattern, part) => {
        const { status, body } = await server.guest.get(pattern.replace(/:\w+|\*/g, () => part));
        expect(status).toBeLessThan(500);
        expect(String(body)).not.toContain('alert(1)');
      }),
      { ...RUNS, numRuns: RUNS.numRuns * 5 },
    );
  });

  it('keeps markup as the text that it is', async () => {
    const rin = await server.signIn();
    for (const markup of MARKUP) {
      const { displayName } = (await rin.patch('/me', { displayName: markup })).body;
      const made = await reread(server.guest, await post(rin, { text: markup }));
      expect([displayName, made.text]).toEqual([markup, markup]);
      expect((await server.guest.get(`/post/${made.id}`)).body).not.toContain(markup);
    }
  });
});
