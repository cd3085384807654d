// Files go in and out one at a time. Given them all at once, tar would hold them all in memory.
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { PassThrough } from 'node:stream';
import { createGzip } from 'node:zlib';
import * as tar from 'tar';

const END_OF_ARCHIVE = Buffer.alloc(1024);
const CHUNK_BYTES = 256 * 1024;
/** A photo is read in one go, which takes a fraction of the time. The database is streamed. */
const STREAMED_FROM_BYTES = 8 * 1024 * 1024;

export interface ArchivedFile {
  /** Its path in the archive. */
  name: string;
  source: string;
}

export async function writeArchive(
  file: string,
  files: Iterable<ArchivedFile>,
  { gzip, signal }: { gzip: boolean; signal: AbortSignal | undefined },
): Promise<void> {
  async function* blocks(): AsyncGenerator<Buffer> {
    for (const { name, source } of files) {
      const options = { absolute: source, portable: true, strict: true, maxReadSize: CHUNK_BYTES };
      if (statSync(source).size >= STREAMED_FROM_BYTES) yield* new tar.WriteEntry(name, options);
      else yield Buffer.concat([...new tar.WriteEntrySync(name, options)]);
    }
    yield END_OF_ARCHIVE;
  }
  await pipeline(
    blocks,
    gzip ? createGzip() : new PassThrough(),
    createWriteStream(file, { mode: 0o600, flush: true, highWaterMark: CHUNK_BYTES }),
    { signal },
  );
}

/** Unpacks plain files and nothing else. As it goes, it yields how many it has met. */
export async function* unpackArchive(file: string, folder: string): AsyncGenerator<number> {
  let fileCount = 0;
  let failure: unknown;
  const unpacker = new tar.UnpackSync({
    cwd: folder,
    strict: true,
    preserveOwner: false,
    filter: (_path, entry) => 'type' in entry && entry.type === 'File',
    onReadEntry: () => fileCount++,
  }).on('error', (error) => (failure ??= error));
  for await (const chunk of createReadStream(file, { highWaterMark: CHUNK_BYTES })) {
    unpacker.write(chunk as Buffer);
    if (failure) throw failure;
    yield fileCount;
  }
  unpacker.end();
  if (failure) throw failure;
  yield fileCount;
}
