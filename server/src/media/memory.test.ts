import sharp from 'sharp';
import { expect, it } from 'vitest';
import { useCommand } from '../faults/testing/deployment';
import { peakMegabytes } from '../testing/memory';

const deploy = useCommand();

/** As many bytes and pixels as are allowed. */
async function largestPhoto(): Promise<Buffer> {
  const picture = await sharp({
    create: { width: 5773, height: 4330, channels: 3, background: '#3a7d44' },
  })
    .jpeg({ chromaSubsampling: '4:4:4' })
    .toBuffer();
  return Buffer.concat([picture], 5 * 1024 * 1024);
}

it('takes twenty of the largest photos at once in under 600 MB, while the feed answers', async () => {
  const server = await (await deploy()).serve();
  const [rin, photo] = [await server.signIn(), await largestPhoto()];
  const statuses: number[] = [];
  const peak = await peakMegabytes(server.child.pid, async () => {
    const uploads = Array.from({ length: 20 }, async () =>
      statuses.push((await rin.upload(photo)).status),
    );
    await Promise.race(uploads);
    expect((await server.guest.get('/posts')).status).toBe(200);
    expect(statuses.length).toBeLessThan(20);
    await Promise.all(uploads);
  });
  expect(statuses).toEqual(Array(20).fill(201));
  expect(peak).toBeLessThan(600);
});
