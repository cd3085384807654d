import { expect, it } from 'vitest';
import { postOf } from './testing/phone';
import { withRealServer } from './testing/server';

const { server, start, sweepUploads } = withRealServer();

it("keeps a post that is over the day's allowance of photos, and sends it whole later", async () => {
  const { limits } = server.context;
  const { uploadBytesPerDay } = limits;
  limits.uploadBytesPerDay = 1;
  const { me, phone, app } = await start();
  const photos = [await phone.takePhoto(10), await phone.takePhoto(11)];
  await app.outbox.addPost(postOf('Two photos', photos));
  await phone.wait(2 * 60 * 60);
  expect(app.pending.map(({ status }) => status)).toMatchObject([
    { state: 'limited', message: expect.stringContaining('photos as we can take in one day') },
  ]);
  expect(await me.posts()).toEqual([]);

  // By then the server has swept the first photo too.
  limits.uploadBytesPerDay = uploadBytesPerDay;
  await sweepUploads();
  await phone.wait(61 * 60);
  expect(await me.posts()).toMatchObject([{ photos: [{ width: 10 }, { width: 11 }] }]);
  expect(app.pending).toEqual([]);
});
