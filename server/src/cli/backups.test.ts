import {
  chownSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  truncateSync,
  utimesSync,
} from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { useCommand } from '../faults/testing/deployment';
import { photoFile, readPhotoUrl } from '../media/files';
import { feedIds, post, uploadPhoto } from '../testing/actions';
import { createDatabase } from '../testing/databases';
import { restore } from './backups';

const deploy = useCommand();

async function scratchFolder() {
  const { env, remove } = await createDatabase('sqlite');
  onTestFinished(remove);
  return env.DATA_DIR;
}

async function serverWithPhotos() {
  const [deployment, folder] = [await deploy(), await scratchFolder()];
  const server = await deployment.serve();
  const rin = await server.signIn();
  const photoUrls = [await uploadPhoto(rin), await uploadPhoto(rin), await uploadPhoto(rin)];
  const mediaDir = join(deployment.env.DATA_DIR, 'media');
  const thumbnail = photoFile(mediaDir, readPhotoUrl(photoUrls[0]).id, 'thumb');
  const file = join(folder, 'night.tar');
  return { ...deployment, server, rin, photoUrls, mediaDir, thumbnail, folder, file };
}

it('backs up without a lost thumbnail, and restores by the documented steps', async () => {
  const { run, serve, env, server, rin, photoUrls, thumbnail, file } = await serverWithPhotos();
  const [kept, deleted] = [await post(rin, { photoUrls }), await post(rin)];
  rmSync(thumbnail);
  expect(await run(['backup', file])).toEqual({
    status: 0,
    output: expect.stringContaining(thumbnail),
  });
  await rin.delete(`/posts/${deleted.id}`);

  await server.stop('SIGKILL');
  renameSync(env.DATA_DIR, `${env.DATA_DIR}.old`);
  onTestFinished(() => rmSync(`${env.DATA_DIR}.old`, { recursive: true }));
  await expect(restore(env, file, `${env.DATA_DIR}.odl`)).rejects.toThrow('cannot be found');
  // As a restore that was killed leaves it.
  mkdirSync(join(env.DATA_DIR, 'restoring'), { recursive: true });
  expect(await run(['serve'])).toEqual({
    status: 1,
    output: expect.stringMatching(/not finished/),
  });

  const { output } = await run(['restore', file]);
  expect(output).toContain('deleted posts and comments: 1');
  expect(output).not.toContain('come back');
  expect(await feedIds((await serve()).guest)).toEqual([kept.id]);
});

it('leaves no copy after Ctrl-C or an earlier kill, and fails when most photos are lost', async () => {
  const { start, run, mediaDir, thumbnail, folder, file } = await serverWithPhotos();
  const leftover = join(folder, 'unfinished-nature-guide-backup-killed');
  mkdirSync(leftover);
  utimesSync(leftover, 0, 0);
  // A sparse file, too long for the backup to get through.
  truncateSync(thumbnail, 2 ** 32);
  const backup = start(['backup', `${file}.gz`]);
  await backup.printed(/Writing/);
  expect(await backup.stop('SIGINT')).toEqual({
    status: 1,
    output: expect.stringMatching(/Stopped/),
  });
  expect(readdirSync(folder)).toEqual([]);

  for (const name of readdirSync(mediaDir)) rmSync(join(mediaDir, name), { recursive: true });
  expect(await run(['backup', file])).toEqual({
    status: 1,
    output: expect.stringContaining('keep your earlier backups'),
  });
});

it("refuses to restore as anyone but the server's user", async () => {
  const folder = await scratchFolder();
  const DATA_DIR = join(folder, 'data');
  mkdirSync(DATA_DIR);
  // Root can give the folder away. Anyone else has to pose as root.
  if (process.getuid() === 0) chownSync(DATA_DIR, 4242, 4242);
  const asRoot = vi.spyOn(process, 'getuid').mockReturnValue(0);
  onTestFinished(() => asRoot.mockRestore());

  const attempt = () => restore({ DATA_DIR }, join(folder, 'night.tar'), undefined);
  await expect(attempt()).rejects.toThrow('belongs to another user');
  renameSync(DATA_DIR, `${DATA_DIR}.old`);
  await expect(attempt()).rejects.toThrow('belongs to another user');
  expect(readdirSync(folder, { recursive: true })).toEqual(['data.old']);
});
