// The kinds of value in catalog files. People type these files, so each kind takes the spellings
// that can mean only one thing, and says what to write in place of any other.
import { inspect } from 'node:util';
import {
  foldForSearch,
  isInRegion,
  textProblem,
  tidyText,
  withThousands,
  type Region,
} from '@nature-guide/contract';
import { z } from 'zod';

/** Two names that differ only in case, accents, spacing or punctuation have the same key. */
export function nameKey(name: string): string {
  return foldForSearch(name).replace(/[^\p{L}\p{N}]/gu, '');
}

export function text(max: number): z.ZodType<string> {
  return z
    .string()
    .superRefine((value, context) => {
      const message = textProblem(value, { subject: 'it', min: 1, max });
      if (message) context.addIssue(message);
    })
    .transform((value) => tidyText(value).normalize());
}

/** Absent, null and blank all mean that there is no value. */
export function optional<Value>(field: z.ZodType<Value>): z.ZodType<Value | null> {
  const isBlank = (value: unknown): boolean => typeof value === 'string' && !value.trim();
  return z.preprocess((value) => (isBlank(value) ? null : value), field.nullable().default(null));
}

export function optionalList<Item>(item: z.ZodType<Item>, max: number): z.ZodType<Item[]> {
  return optional(z.array(item).max(max)).transform((items) => items ?? []);
}

export function choice<Choice extends string>(choices: readonly Choice[]): z.ZodType<Choice> {
  return z.string().transform((value, context) => {
    const found = choices.find((one) => nameKey(one) === nameKey(value));
    if (!found) context.addIssue(`${JSON.stringify(value)} is not one of ${choices.join(', ')}`);
    return found ?? z.NEVER;
  });
}

/** Also takes a plain number in quotes, as forms and spreadsheets write it. */
export function number(field: z.ZodNumber = z.number()): z.ZodType<number> {
  const isNumeral = (value: unknown): boolean =>
    typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value.trim());
  return z.preprocess((value) => (isNumeral(value) ? Number(value) : value), field);
}

export function placeProblem(region: Region, lat: number, lng: number): string | null {
  const { south, west, north, east } = region.bounds;
  const holds = (y: number, x: number): boolean => isInRegion(region, { lat: y, lng: x });
  if (holds(lat, lng)) return null;
  if (holds(lng, lat)) return `latitude and longitude are swapped: write ${lng}, ${lat}`;
  if (holds(lat, -lng)) return `the longitude has the wrong sign: write ${lat}, ${-lng}`;
  return `${lat}, ${lng} lies outside ${region.name} (latitude ${south} to ${north}, longitude ${west} to ${east})`;
}

const TYPE_NAMES: Record<string, string> = {
  string: 'text in quotes',
  number: 'a number such as 90 or 4.5',
  int: 'a whole number',
  array: 'a list in [ ]',
  tuple: 'a list in [ ]',
  object: 'fields in { }',
};

/** Words for the problems that no field words by itself. */
export const describeIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'unrecognized_keys') {
    return `there is no field named ${issue.keys.map((key) => JSON.stringify(key)).join(' or ')}`;
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return `it can list at most ${withThousands(Number(issue.maximum))}`;
  }
  if (issue.code === 'too_small' && issue.origin === 'number')
    return `it cannot be under ${issue.minimum}`;
  if (issue.code !== 'invalid_type') return undefined;
  if (issue.input === undefined || issue.input === null) return 'it is missing';
  return `expected ${TYPE_NAMES[issue.expected]}, found ${inspect(issue.input).slice(0, 40)}`;
};
