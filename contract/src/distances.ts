import type { DistanceUnit } from './choices';

interface Measure {
  symbol: string;
  meters: number;
}

/** Each unit, and the smaller one in which short distances are given. */
export const MEASURES: Record<DistanceUnit, { long: Measure; short: Measure }> = {
  miles: { long: { symbol: 'mi', meters: 1609.344 }, short: { symbol: 'ft', meters: 0.3048 } },
  kilometers: { long: { symbol: 'km', meters: 1000 }, short: { symbol: 'm', meters: 1 } },
};

/** "250 ft" or "1.4 mi"; "80 m" or "2.3 km". */
export function distanceText(meters: number, unit: DistanceUnit): string {
  const { long, short } = MEASURES[unit];
  const rounded = Math.round(meters / short.meters / 10) * 10;
  return rounded < 1000
    ? `${rounded} ${short.symbol}`
    : `${(meters / long.meters).toFixed(1)} ${long.symbol}`;
}
