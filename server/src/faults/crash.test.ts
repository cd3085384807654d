import { expect, it } from 'vitest';
import { createClient } from '../testing/client';
import { ENGINES } from '../testing/databases';
import { expectNothingLost, expectWholeStream, readWholeFeed, startCrowd } from './testing/crowd';
import { useCommand } from './testing/deployment';

const deploy = useCommand();
const KILLS = 20;

it.each(ENGINES)(
  'twenty kills during posting and uploading lose nothing acknowledged, on %s',
  { timeout: 600_000 },
  async (engine) => {
    const deployment = await deploy(engine);
    const attempts = [];
    for (let kill = 0; kill < KILLS; kill++) {
      const server = await deployment.serve();
      const crowd = startCrowd(server);
      // A different moment each time, with the other people's requests under way.
      await crowd.progress(2 + ((kill * 7) % 29));
      await server.stop('SIGKILL');
      await crowd.stop();
      attempts.push(...crowd.attempts);
    }

    const server = await deployment.serve();
    await expectNothingLost(server, attempts);

    // As the app would, send again each post that got no answer, with the photos that did.
    const unanswered = attempts.filter(({ id }) => !id);
    expect(unanswered.length).toBeGreaterThan(0);
    for (const { author, key, content } of unanswered) {
      const client = createClient(server.url, author.token);
      const { body } = await client.post('/posts', content, { 'idempotency-key': key });
      expect(body).toMatchObject(content);
    }
    const texts = (await readWholeFeed(server)).map(({ text }) => text);
    expect(new Set(texts).size).toBe(texts.length);
    expect(texts).toEqual(expect.arrayContaining(unanswered.map(({ key }) => key)));
    await expectWholeStream(server, attempts);
  },
);
