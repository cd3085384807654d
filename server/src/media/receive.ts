import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { LIMITS } from '@nature-guide/contract';
import type { FastifyRequest } from 'fastify';
import { errorCode } from '../db/errors';
import { ApiError } from '../http/errors';
import { removeStaleFolders } from './files';

const MEGABYTES = LIMITS.photoBytes / 1024 / 1024;

const incomingFolder = (dataDir: string): string => join(dataDir, 'incoming');

const notPhotoParts = (): ApiError =>
  new ApiError(400, 'invalid_request', 'Send the photos as multipart files named "photos".');

const tooLarge = (): ApiError =>
  new ApiError(413, 'photo_too_large', `A photo can be at most ${MEGABYTES} MB.`);

function explain(error: unknown): unknown {
  if (error instanceof ApiError) return error;
  if (errorCode(error) === 'FST_REQ_FILE_TOO_LARGE') return tooLarge();
  if (errorCode(error) === 'FST_FILES_LIMIT') {
    const message = `A post can have at most ${LIMITS.photosPerPost} photos.`;
    return new ApiError(413, 'too_many_photos', message);
  }
  const isDiskFault = error instanceof Error && 'path' in error;
  const isWriteFault = error instanceof Error && 'syscall' in error && error.syscall === 'write';
  return isDiskFault || isWriteFault ? error : notPhotoParts();
}

async function saveParts(request: FastifyRequest, folder: string): Promise<string[]> {
  // The parser would wait for ever on a client that left before it began.
  if (request.raw.destroyed) throw notPhotoParts();
  const paths: string[] = [];
  const limits = { files: LIMITS.photosPerPost, fileSize: LIMITS.photoBytes, fields: 0 };
  for await (const part of request.files({ limits })) {
    if (part.fieldname !== 'photos') throw notPhotoParts();
    const path = join(folder, String(paths.length));
    // Refuses at the first byte too many, not after the rest has come.
    part.file.once('limit', () => part.file.destroy(tooLarge()));
    await pipeline(part.file, createWriteStream(path));
    if (part.file.truncated) throw tooLarge();
    paths.push(path);
  }
  if (paths.length === 0) throw notPhotoParts();
  return paths;
}

/** Uploads wait their turn on disk, not in memory, and are gone once `use` is done with them. */
export async function receivePhotos<Result>(
  request: FastifyRequest,
  dataDir: string,
  use: (paths: string[]) => Promise<Result>,
): Promise<Result> {
  const folder = join(incomingFolder(dataDir), randomUUID());
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    const paths = await saveParts(request, folder).catch((error: unknown) => {
      // A client that is still sending reads the refusal only once the rest has been taken.
      request.raw.unpipe().resume();
      throw explain(error);
    });
    return await use(paths);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Removes the uploads that a crash left behind. */
export const removeStaleUploads = (dataDir: string, before: number): Promise<void> =>
  removeStaleFolders(incomingFolder(dataDir), before);
