import { foldForSearch, nameProblem, visiblePart } from '@nature-guide/contract';
import { sql } from 'kysely';
import unhomoglyph from 'unhomoglyph';
import type { Db } from '../db/tables';
import { ApiError } from '../http/errors';

const BADGE_LABELS = ['Naturalist', 'Moderator'];
/** Punctuation, symbols and emoji. */
const SIGNS = /[\p{P}\p{S}]/gu;
/** A sign that sets words apart, unlike a hyphen or an underscore that joins them. */
const DIVIDER = /\s[-_]|[-_]\s|(?![-_])[\p{P}\p{S}]/u;

const withoutSigns = (text: string): string => text.replace(SIGNS, '') || text;

/** Unicode's skeleton of a text (UTS #39), without case, accents or signs. */
const skeleton = (text: string): string => withoutSigns(unhomoglyph(foldForSearch(text)));

/** A sign may be an ornament or stand for a letter, and a capital I may be an i or stand for an l. */
function readings(name: string): string[] {
  const seen = visiblePart(name);
  return [seen, withoutSigns(seen)]
    .map((text) => text.normalize('NFKD'))
    .flatMap((text) => [skeleton(text), skeleton(unhomoglyph(text))]);
}

function findSameReading(texts: string[], among: string[]): string | undefined {
  const wanted = texts.flatMap(readings);
  return among.find((other) => readings(other).some((reading) => wanted.includes(reading)));
}

/** A badge's own word, set beside a name as the badge is: "Robin (Naturalist)". */
function labelProblem(name: string): string | undefined {
  const parts = name.split(DIVIDER);
  const label = parts.length > 1 ? findSameReading(parts, BADGE_LABELS) : undefined;
  return label && `Please leave “${label}” out of your name, since it looks like a badge.`;
}

export async function checkNewName(tx: Db, profileId: string, name: string): Promise<void> {
  const problem = nameProblem(name) ?? labelProblem(name);
  if (problem) throw new ApiError(400, 'invalid_request', problem);
  const trusted = await tx
    .selectFrom('profiles')
    .select('displayName')
    .where('role', '<>', sql.lit('explorer'))
    .where('id', '<>', profileId)
    .execute();
  const taken = trusted.map(({ displayName }) => displayName);
  if (findSameReading([name], taken)) {
    const message = 'A naturalist or moderator here goes by that name. Please choose another.';
    throw new ApiError(400, 'invalid_request', message);
  }
}
