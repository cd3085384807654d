export interface Place {
  lat: number;
  lng: number;
}

const METERS_PER_DEGREE = 111_195;

/** How long a degree of longitude is at a latitude, against a degree of latitude. */
export const longitudeScale = (lat: number): number => Math.cos((lat * Math.PI) / 180);

/** Takes the ground as flat, which within one city is off by far less than a GPS fix. */
export function metersBetween(a: Place, b: Place): number {
  const east = (a.lng - b.lng) * longitudeScale((a.lat + b.lat) / 2);
  return Math.hypot(a.lat - b.lat, east) * METERS_PER_DEGREE;
}
