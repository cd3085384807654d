export { durationText } from '@nature-guide/contract';

const METERS_PER_MILE = 1609.344;

export function lengthText(km: number): string {
  return `${km.toFixed(1)} km (${((km * 1000) / METERS_PER_MILE).toFixed(1)} mi)`;
}

export function awayText(meters: number): string {
  const rounded = Math.round(meters / 10) * 10;
  return rounded < 1000 ? `${rounded} m away` : `${(meters / 1000).toFixed(1)} km away`;
}
