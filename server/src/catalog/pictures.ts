import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { toPlainJpeg } from '../media/decode';
import type { CatalogFolder } from './folder';
import { findNamedFile } from './named-files';

const STORED = { edge: 1200, quality: 80 };
const LARGEST_FILE_BYTES = 30 * 1024 * 1024;
const READ_AT_ONCE = 4;

export const PICTURES_PREFIX = '/catalog/';
export const picturesFolder = (mediaDir: string): string => join(mediaDir, 'catalog');

async function readPicture(path: string): Promise<Buffer> {
  if ((await stat(path)).size > LARGEST_FILE_BYTES) throw new Error('is larger than 30 MB');
  return readFile(path);
}

/** The pictures of one import. They are held in memory until all its files have proved good. */
export class CatalogPictures {
  private readonly encoded = new Map<string, Promise<Buffer>>();
  private readonly limit = pLimit(READ_AT_ONCE);

  constructor(
    private readonly source: CatalogFolder,
    private readonly target: string,
  ) {}

  /** Gives the URL of the picture that a field names, or adds to the folder's problems. */
  add(file: string, field: string, path: string): Promise<string> {
    const { root, problems } = this.source;
    return this.limit(async () => {
      try {
        const original = await readPicture(await findNamedFile(root, file, path));
        return PICTURES_PREFIX + (await this.encode(original));
      } catch (error) {
        problems.push(`${file}: ${field}: "${path}" ${(error as Error).message}`);
        return '';
      }
    });
  }

  async save(): Promise<void> {
    await mkdir(this.target, { recursive: true });
    for (const [name, bytes] of this.encoded) {
      const partial = join(this.target, `.${randomUUID()}`);
      await writeFile(partial, await bytes, { flush: true });
      await rename(partial, join(this.target, name));
    }
  }

  /** A picture is named by its content, so a repeated import encodes nothing again. */
  private async encode(original: Buffer): Promise<string> {
    const name = `${createHash('sha256').update(original).digest('hex').slice(0, 32)}.jpg`;
    if (existsSync(join(this.target, name))) return name;
    if (!this.encoded.has(name)) this.encoded.set(name, toJpeg(original));
    await this.encoded.get(name);
    return name;
  }
}

const toJpeg = async (original: Buffer): Promise<Buffer> =>
  (await toPlainJpeg(original, STORED)).data;
