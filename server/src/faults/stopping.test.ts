import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { ENGINES } from '../testing/databases';
import { useCommand } from './testing/deployment';

const deploy = useCommand();

describe.each(ENGINES)('on %s', (engine) => {
  it('SIGTERM finishes a request in progress, closes sockets and exits with 0', async () => {
    const deployment = await deploy(engine);
    const server = await deployment.serve();
    const rin = await server.signIn();
    const live = await rin.listen();
    const slow = request(`${server.url}/posts`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${rin.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(slow, 'continue');
    slow.write('{"text": "Sent while');

    const ended = server.stop('SIGTERM');
    await server.printed(/"Stopping"/);
    expect(await live.closed).toBe(1001);
    slow.end(' the server stopped"}');
    const [response] = await once(slow, 'response');
    expect(response.statusCode).toBe(201);
    const post = await json(response);
    expect((await ended).status).toBe(0);

    const again = await deployment.serve();
    expect((await again.guest.get(`/posts/${post.id}`)).body.text).toBe(
      'Sent while the server stopped',
    );
  });
});
