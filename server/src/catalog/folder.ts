import { openAsBlob } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, dirname, extname, join, resolve, sep } from 'node:path';
import type { Region, RouteLine } from '@nature-guide/contract';
import { z } from 'zod';
import { CatalogError } from './errors';
import { describeIssue } from './fields';
import {
  outingFormat,
  routeOrPathFormat,
  speciesFormat,
  type OutingEntry,
  type SpeciesEntry,
} from './formats';
import { readJsonFile } from './json-file';

// Editors add endings of their own, or none. Such a file is read, or refused, but never passed over.
const JSON_ENDING = /\.json[5c]?(\.txt|\.rtf)?$/i;
const TEXT_ENDING = /\.(te?xt|rtf)$/i;
const NAMED_BY_OUTINGS = /\.(jpe?g|png|webp|gpx)$/i;

export interface CatalogFile<Content> {
  /** Its path within the folder. */
  file: string;
  content: Content;
}

export interface CatalogFolder {
  root: string;
  species: CatalogFile<SpeciesEntry[]> | null;
  /** By slug, which is the file's name in lower case. */
  outings: Map<string, CatalogFile<OutingEntry<RouteLine | string>>>;
  /** Files that are no outing, species list, picture or track. */
  skipped: string[];
  problems: string[];
}

async function readEntry<Content>(
  { root, problems }: CatalogFolder,
  file: string,
  format: z.ZodType<Content>,
): Promise<CatalogFile<Content> | null> {
  try {
    const parsed = format.safeParse(await readJsonFile(join(root, file)), { error: describeIssue });
    if (parsed.success) return { file, content: parsed.data };
    for (const { path, message } of parsed.error.issues) {
      problems.push([file, z.core.toDotPath(path), message].filter(Boolean).join(': '));
    }
  } catch (error) {
    problems.push(`${file}: ${(error as Error).message}`);
  }
  return null;
}

/** Tells an outing that was saved as plain text from notes or a licence, by how it begins. */
async function isMeantAsJson(path: string): Promise<boolean> {
  if (JSON_ENDING.test(path)) return true;
  if (extname(path) && !TEXT_ENDING.test(path)) return false;
  return /^[^a-z]*(\{|\/[/*])/i.test(await (await openAsBlob(path)).slice(0, 200).text());
}

async function listFiles(path: string): Promise<{ root: string; files: string[] }> {
  const found = await stat(path).catch(() => null);
  if (!found) throw new CatalogError([`${path}: there is no such folder`]);
  if (found.isFile()) return { root: dirname(resolve(path)), files: [basename(path)] };
  // Editors and macOS leave hidden files beside the real ones.
  const isHidden = (file: string): boolean => file.split(sep).some((part) => part.startsWith('.'));
  const files: string[] = [];
  for (const file of await readdir(path, { recursive: true })) {
    if (isHidden(file) || NAMED_BY_OUTINGS.test(file)) continue;
    const entry = await stat(join(path, file)).catch(() => null);
    if (entry ? entry.isFile() : JSON_ENDING.test(file)) files.push(file);
  }
  return { root: resolve(path), files: files.sort() };
}

/** Reads and checks each file by itself, and collects all the problems. */
export async function readCatalogFolder(path: string, region: Region): Promise<CatalogFolder> {
  const { root, files } = await listFiles(path);
  const folder: CatalogFolder = {
    root,
    species: null,
    outings: new Map(),
    skipped: [],
    problems: [],
  };
  const format = outingFormat(region, routeOrPathFormat(region));
  for (const file of files) {
    const name = file.toLowerCase().normalize().replace(TEXT_ENDING, '').replace(JSON_ENDING, '');
    if (!(await isMeantAsJson(join(root, file)))) {
      folder.skipped.push(file);
    } else if (name === 'species') {
      if (folder.species)
        folder.problems.push(`${file}: it has the same name as ${folder.species.file}`);
      folder.species = await readEntry(folder, file, speciesFormat);
    } else if (name.startsWith(`outings${sep}`)) {
      const slug = basename(name);
      const namesake = folder.outings.get(slug);
      if (namesake) folder.problems.push(`${file}: it has the same name as ${namesake.file}`);
      const outing = await readEntry(folder, file, format);
      if (outing) folder.outings.set(slug, outing);
    } else if (name !== 'region') {
      folder.problems.push(
        `${file}: import a folder that holds species.json, outings/NAME.json or both`,
      );
    }
  }
  if (!folder.species && folder.outings.size === 0 && folder.problems.length === 0) {
    folder.problems.push(
      `${path}: it holds neither species.json nor outings/NAME.json`,
      ...folder.skipped.map((file) => `${file}: it is not a JSON file`),
    );
  }
  return folder;
}
