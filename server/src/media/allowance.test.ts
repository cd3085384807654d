import { once } from 'node:events';
import { request } from 'node:http';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../http/limits';
import { filesUnder } from '../testing/actions';
import { ENGINES } from '../testing/databases';
import { makePhoto } from '../testing/pictures';
import { useServer } from '../testing/use-server';
import * as decode from './decode';

describe.each(ENGINES)("a day's allowance of uploads on %s", (engine) => {
  const server = useServer(engine, { limits: { uploadBytesPerDay: 30_000 } });

  it('holds for each account, against uploads side by side too, until the day is up', async () => {
    const rin = await server.signIn();
    const photo = Buffer.concat([await makePhoto()], 10_000);
    const answers = await Promise.all([1, 2, 3, 4, 5].map(() => rin.upload(photo)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 201, 429, 429]);
    expect(await filesUnder(server.context.mediaDir)).toHaveLength(9);

    const { body } = await rin.upload(photo);
    expect(body).toMatchObject({ code: 'rate_limit', message: expect.stringContaining('one day') });
    expect(Date.parse(body.retryAt)).toBeGreaterThan(Date.now() + DAY_MS - HOUR_MS);
    expect((await (await server.signIn()).upload(photo)).status).toBe(201);

    vi.setSystemTime(body.retryAt);
    onTestFinished(() => void vi.useRealTimers());
    expect((await rin.upload(photo)).status).toBe(201);
  });

  it('counts a small file by the room that it takes once converted', async () => {
    const rin = await server.signIn();
    const raw = { width: 600, height: 600, channels: 3 } as const;
    const stripes = Buffer.alloc(600 * 600 * 3, Buffer.of(0, 255, 40, 200, 90, 10, 250));
    const small = await sharp(stripes, { raw }).png({ compressionLevel: 9 }).toBuffer();
    expect(small.length).toBeLessThan(15_000);
    expect([(await rin.upload(small)).status, (await rin.upload(small)).status]).toEqual([
      201, 429,
    ]);
  });
});

describe('an upload whose sender has gone', () => {
  const server = useServer('sqlite');

  it('is converted no further, and leaves nothing', async () => {
    const { token } = await server.signIn();
    const form = new FormData();
    for (const name of 'abcd') form.append('photos', new Blob([await makePhoto()]), name);
    const body = new Response(form);
    const upload = request(`${server.url}/media`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, ...Object.fromEntries(body.headers) },
    }).on('error', () => undefined);

    // The sender leaves while the first of the four is being converted.
    const left = once(server.app.server, 'request').then(([, answer]) => once(answer, 'close'));
    const { toPlainJpeg } = decode;
    const decoding = vi.spyOn(decode, 'toPlainJpeg').mockImplementation(async (...given) => {
      upload.destroy();
      await left;
      return toPlainJpeg(...given);
    });
    onTestFinished(() => decoding.mockRestore());
    upload.end(Buffer.from(await body.arrayBuffer()));

    await left;
    const { settings, mediaDir } = server.context;
    await expect.poll(() => filesUnder(`${settings.dataDir}/incoming`)).toEqual([]);
    expect(decoding).toHaveBeenCalledTimes(1);
    expect(await filesUnder(mediaDir)).toEqual([]);
  });
});
