import type { Waypoint } from '@nature-guide/contract';

/** A link that the system's map app opens. Browsers have no such scheme, so they get a page. */
export function directionsUrl(
  { lat, lng, name }: Pick<Waypoint, 'lat' | 'lng' | 'name'>,
  platform: string,
): string {
  const point = `${lat},${lng}`;
  if (platform === 'ios') return `maps://?daddr=${point}`;
  // Android reads the label from between the brackets, so it can have none of its own.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  if (platform === 'android') return `geo:${point}?q=${point}(${label})`;
  return `https://www.google.com/maps/dir/?api=1&destination=${point}`;
}
