import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { expectNothingLost, expectWholeStream, startCrowd } from '../faults/testing/crowd';
import { useCommand } from '../faults/testing/deployment';
import { createClient } from '../testing/client';
import { ENGINES } from '../testing/databases';
import { makePhoto } from '../testing/pictures';

const deploy = useCommand();
const folder = mkdtempSync(join(tmpdir(), 'backups-'));
afterAll(() => rmSync(folder, { recursive: true }));

const refusal = (words) => ({ status: 1, output: expect.stringContaining(words) });

describe.each(ENGINES)('a backup of %s', (engine) => {
  it('taken under load restores to a whole and working server', async () => {
    const file = join(folder, `${engine}-busy.tar`);
    const original = await deploy(engine);
    const busy = await original.serve();
    await original.run(['import', 'catalog']);
    const people = [];
    const signIn = () => (people[people.length] = busy.signIn(`person-${people.length}`));
    const crowd = startCrowd({ ...busy, signIn });
    await crowd.progress(60);
    const before = crowd.attempts
      .filter(({ id }) => id)
      .map((attempt) => ({
        ...attempt,
        likers: [...attempt.likers],
        commentIds: [...attempt.commentIds],
      }));
    const attemptsBefore = crowd.attempts.length;
    expect(await original.run(['backup', file])).toMatchObject({ status: 0 });
    expect(crowd.attempts.length).toBeGreaterThan(attemptsBefore);
    await crowd.stop();
    expect(statSync(file).mode & 0o077).toBe(0);

    const fresh = await deploy(engine);
    expect(await fresh.run(['restore', file])).toMatchObject({
      status: 0,
      output: expect.stringMatching(/has come back.*deleted accounts.*hidden posts.*suspensions/s),
    });
    const server = await fresh.serve();
    for (const [index, person] of (await Promise.all(people)).entries()) {
      expect((await createClient(server.url, person.token).get('/me')).status).toBe(401);
      person.token = (await server.signIn(`person-${index}`)).token;
    }
    await expectNothingLost(server, before);
    await expectWholeStream(server, crowd.attempts);

    const rin = createClient(server.url, before[0].author.token);
    const [outing] = (await rin.get('/outings')).body.outings;
    expect((await rin.get(outing.coverUrl)).status).toBe(200);
    const { urls } = (await rin.upload(await makePhoto())).body;
    const post = (await rin.post('/posts', { text: 'Back again', photoUrls: urls })).body;
    await rin.post(`/posts/${post.id}/like`);
    expect((await rin.get('/posts')).body.posts[0]).toMatchObject({ id: post.id, likeCount: 1 });
  });

  it('overwrites nothing, and is refused when it is damaged', async () => {
    const file = join(folder, `${engine}.tar`);
    const original = await deploy(engine);
    expect(await original.run(['backup', file])).toMatchObject(refusal("No server's data"));
    const rin = await (await original.serve()).signIn();
    await rin.upload(await makePhoto());
    await original.run(['backup', file]);
    expect(await original.run(['backup', file])).toMatchObject(refusal('exists already'));
    expect(await original.run(['restore', file])).toMatchObject(refusal('is not empty'));

    const fresh = await deploy(engine);
    const whole = readFileSync(file);
    const damaged = join(folder, 'damaged.tar');
    // Cut inside a file, cut between two files, and no archive at all.
    for (const bytes of [whole.subarray(0, 3000), whole.subarray(0, 1024), 'Dear diary']) {
      writeFileSync(damaged, bytes);
      expect(await fresh.run(['restore', damaged])).toMatchObject(refusal('is damaged'));
    }
    const { DATABASE_URL } = original.env;
    if (DATABASE_URL) {
      expect(await fresh.run(['restore', file], { DATABASE_URL })).toMatchObject(
        refusal('not empty'),
      );
      expect(await fresh.run(['restore', file], { DATABASE_URL: '' })).toMatchObject(
        refusal('is of PostgreSQL'),
      );
    }
    expect(readdirSync(fresh.env.DATA_DIR)).toEqual([]);
    expect((await rin.get('/me')).status).toBe(200);
  });
});
