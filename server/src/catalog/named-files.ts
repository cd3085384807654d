import { realpath, stat } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';

/**
 * Finds the picture or track that a catalog file names. Files come from many authors, so a path or
 * a link in them must not reach the server's own. An error's message follows the path.
 */
export async function findNamedFile(root: string, namedIn: string, path: string): Promise<string> {
  const find = (spelling: string): Promise<string> =>
    realpath(resolve(root, dirname(namedIn), spelling.replaceAll('\\', '/')));
  // macOS stores an accent in a file's name as a character of its own.
  const real = await find(path)
    .catch(() => find(path.normalize('NFD')))
    .catch(() => null);
  if (!real) throw new Error('is not there (letter case counts)');
  if (!real.startsWith((await realpath(root)) + sep)) throw new Error('lies outside the folder');
  if (!(await stat(real)).isFile()) throw new Error('is not a file');
  return real;
}
