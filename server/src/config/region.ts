import { readFileSync } from 'node:fs';
import type { Region } from '@nature-guide/contract';
import { regionSchema } from '@nature-guide/contract/schemas';
import { PACKAGED } from './paths';
import { SetupError } from './setup-error';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function regionProblems({ name, timeZone, bounds, districts }: Region): string[] {
  const { south, west, north, east } = bounds;
  const problems: string[] = [];
  if (!name.trim()) problems.push('name: give the region a name');
  if (!isTimeZone(timeZone)) problems.push('timeZone: use a name such as America/Los_Angeles');
  if (!(-90 <= south && south < north && north <= 90 && -180 <= west && west < east && east <= 180))
    problems.push('bounds: south must be a latitude below north, and west a longitude below east');
  if (districts.length === 0) problems.push('districts: list at least one');
  const seen = new Set<string>();
  for (const { name: district, lat, lng } of districts) {
    if (seen.has(district.toLowerCase())) problems.push(`districts: ${district} is listed twice`);
    seen.add(district.toLowerCase());
    if (lat < south || lat > north || lng < west || lng > east)
      problems.push(`districts: ${district} lies outside the bounds`);
  }
  return problems;
}

export function readRegion(file: string = PACKAGED.region): Region {
  const refusal = (problems: string[]): SetupError =>
    new SetupError([`The region file ${file} cannot be used:`, ...problems].join('\n  '));
  let content: unknown;
  try {
    // TextDecoder drops the byte-order mark that some editors add.
    content = JSON.parse(new TextDecoder().decode(readFileSync(file)));
  } catch (error) {
    throw refusal([(error as Error).message]);
  }
  const parsed = regionSchema.safeParse(content);
  const problems = parsed.success
    ? regionProblems(parsed.data)
    : parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  if (!parsed.success || problems.length > 0) throw refusal(problems);
  return parsed.data;
}
