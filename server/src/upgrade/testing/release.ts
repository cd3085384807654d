// What release 0.1.0 stored and answered. fixtures/0.1.0/README.md says how it was recorded.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import * as tar from 'tar';
import type { EngineName } from '../../db/engine';
import type { Answer } from '../../testing/client';

type Source = EngineName | 'demo';

export interface Recording {
  recordedAt: number;
  /** Session tokens, by sample account. */
  tokens: Record<string, string>;
  postIds: Record<string, string>;
  calls: ({ reader: string; path: string } & Pick<Answer, 'status' | 'body'>)[];
  /** By path: the SHA-256 of what a guest got, or the status of the refusal. */
  pictures: Record<string, string | number>;
}

export interface DeviceStorage {
  localStorage: Record<string, string>;
  /** The JPEGs in IndexedDB, by name, in Base64. */
  photos: Record<string, string>;
}

export const releaseFile = (path: string): string =>
  fileURLToPath(new URL(`../../../../fixtures/0.1.0/${path}`, import.meta.url));

export const readRecording = (source: Source): Recording =>
  JSON.parse(gunzipSync(readFileSync(releaseFile(`${source}/answers.json.gz`))).toString());

export const readDeviceStorage = (): DeviceStorage =>
  JSON.parse(readFileSync(releaseFile('device.json'), 'utf8'));

export const unpackDataFolder = (source: Source, dataDir: string): Promise<void> =>
  tar.extract({ file: releaseFile(`${source}/data.tar.gz`), cwd: dataDir, strict: true });
