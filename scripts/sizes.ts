import { statSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { ROOT } from './run';

export interface Download {
  name: string;
  /** A pattern under mobile/dist. */
  files: string;
  mostBytes?: number;
}

/** What a phone installs, and what a browser downloads before the app can start. */
export const DOWNLOADS = {
  android: {
    name: 'Android Hermes bundle',
    files: 'phones/_expo/static/js/android/*.hbc',
    mostBytes: 5_300_000,
  },
  ios: { name: 'iOS Hermes bundle', files: 'phones/_expo/static/js/ios/*.hbc' },
  assets: {
    name: 'Bundled assets, both platforms',
    files: 'phones/assets/*',
    mostBytes: 1_000_000,
  },
  web: {
    name: 'Web entry, gzipped',
    files: 'web/_expo/static/js/web/{entry,__common,__expo-metro-runtime}-*.js.gz',
    mostBytes: 820_000,
  },
} satisfies Record<string, Download>;

export function bytesOf({ files }: Download): number {
  const found = globSync(files, { cwd: join(ROOT, 'mobile/dist'), absolute: true });
  if (found.length === 0) throw new Error(`The build holds no ${files}.`);
  return found.reduce((sum, file) => sum + statSync(file).size, 0);
}

/** Prints each size, and makes this script fail if one is over its limit. */
export function checkSizes(downloads: Required<Download>[]): void {
  for (const download of downloads) {
    const { name, mostBytes } = download;
    const bytes = bytesOf(download);
    const verdict = bytes > mostBytes ? 'OVER' : 'within';
    console.log(`${name}: ${Math.ceil(bytes / 1000)} KB, ${verdict} its ${mostBytes / 1000} KB`);
    if (bytes > mostBytes) process.exitCode = 1;
  }
}
