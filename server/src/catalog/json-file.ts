// Reads JSON as people type and save it, and names the usual slips.
import { readFile, stat } from 'node:fs/promises';
import { OUTING_LIMITS } from '@nature-guide/contract';
import JSON5 from 'json5';

/** Keyed by the character at which the parser stops, as its message spells it. */
const SLIPS: [RegExp, string][] = [
  [/'[“”‘’„]'/, 'use straight quotes (") here'],
  [/'\\[nr]'/, 'a text must end on its own line: write a line break as \\n'],
  [/'(\\"|\{|\[)'/, 'is a comma or a quote missing before it?'],
];

/** Of valid JSON5: a comment, a text, a bare word, or a mark that opens or ends an object or a name. */
const TOKEN = /\/\/.*|\/\*[^]*?\*\/|"(?:\\[^]|[^"\\])*"|'(?:\\[^]|[^'\\])*'|\w+|[{}:]/g;

function decode(bytes: Buffer): string {
  try {
    // TextDecoder drops a byte-order mark.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error('it is not UTF-8 text: save it again with the encoding UTF-8', { cause });
  }
}

/** JSON5 takes comments and trailing commas. */
function parse(text: string): unknown {
  if (text.startsWith('{\\rtf')) throw new Error('it is rich text: save it again as plain text');
  try {
    return JSON5.parse(text);
  } catch (cause) {
    const message = (cause as Error).message.replace(
      /^JSON5: (.*) at (\d+):(\d+)$/,
      'line $2, column $3: not JSON: $1',
    );
    const advice = SLIPS.find(([character]) => character.test(message))?.[1];
    throw new Error(advice ? `${message}: ${advice}` : message, { cause });
  }
}

/** The parser would drop, without a word, the first of two fields of one name, and a lone backslash. */
function refuseSilentLosses(text: string): void {
  const objects: Set<string>[] = [];
  let previous = '';
  for (const { 0: token, index } of text.matchAll(TOKEN)) {
    const refuse = (cause: string): never => {
      throw new Error(`line ${text.slice(0, index).split('\n').length}: ${cause}`);
    };
    if (token.startsWith('/')) continue;
    if (token === '{') objects.push(new Set());
    else if (token === '}') objects.pop();
    else if (token === ':') {
      const name = previous.replace(/^["']|["']$/g, '');
      if (objects.at(-1)?.has(name)) refuse(`"${name}" is given twice within one pair of { }`);
      objects.at(-1)?.add(name);
    } else if (token.replace(/\\[\\/"'nrtu\r\n]/g, '').includes('\\')) {
      refuse('a backslash cannot stand alone: write paths with /');
    }
    previous = token;
  }
}

export async function readJsonFile(path: string): Promise<unknown> {
  if ((await stat(path)).size > OUTING_LIMITS.bytes) throw new Error('it is larger than 2 MB');
  const text = decode(await readFile(path));
  const content = parse(text);
  refuseSilentLosses(text);
  return content;
}
