// What depends on the zoom: which marks would cover each other, and the length of the scale bar.
import { MEASURES, type DistanceUnit, type Place } from '@nature-guide/contract';
import { longitudeScale, type Mark } from './scene';

/** At zoom 0 both map libraries draw the world this wide. */
const WORLD_PIXELS = 512;
const EQUATOR_METERS = 40_075_017;

interface Point {
  x: number;
  y: number;
}

const pixelsPerDegree = (zoom: number): number => (WORLD_PIXELS * 2 ** zoom) / 360;

export const zoomFor = (pixelsPerDegreeEast: number): number =>
  Math.log2((pixelsPerDegreeEast * 360) / WORLD_PIXELS);

/** How far east and north of `origin` a place is drawn. */
export function pixelsFrom(origin: Place, { lat, lng }: Place, zoom: number): Point {
  const east = pixelsPerDegree(zoom);
  return {
    x: (lng - origin.lng) * east,
    y: ((lat - origin.lat) * east) / longitudeScale(origin.lat),
  };
}

/** Rings of twelve steps aside, from 8 px out to 160, each from straight down. */
const SHIFTS: Point[] = [
  { x: 0, y: 0 },
  ...Array.from({ length: 20 * 12 }, (_, step) => {
    const [radius, angle] = [8 * (1 + Math.floor(step / 12)), (step * Math.PI) / 6];
    return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
  }),
];

/** Moves each mark as little as it takes to stand clear of those before it. */
export function spreadOut(marks: readonly Mark[], zoom: number): Mark[] {
  const placed: (Point & Mark['size'])[] = [];
  return marks.map((mark) => {
    const origin = marks[0] ?? mark;
    const { x, y } = pixelsFrom(origin, mark, zoom);
    const isClear = (shift: Point): boolean =>
      placed.every(
        (other) =>
          Math.abs(x + shift.x - other.x) >= (mark.size.width + other.width) / 2 ||
          Math.abs(y + shift.y - other.y) >= (mark.size.height + other.height) / 2,
      );
    const shift = SHIFTS.find(isClear) ?? { x: 0, y: 0 };
    placed.push({ x: x + shift.x, y: y + shift.y, ...mark.size });
    return {
      ...mark,
      lat: mark.lat + (shift.y * longitudeScale(origin.lat)) / pixelsPerDegree(zoom),
      lng: mark.lng + shift.x / pixelsPerDegree(zoom),
    };
  });
}

const LONGEST_BAR_PIXELS = 90;

/** The longest round distance that fits. */
export function scaleBar(
  zoom: number,
  lat: number,
  unit: DistanceUnit,
): { width: number; label: string } {
  const metersPerPixel = (EQUATOR_METERS * longitudeScale(lat)) / (360 * pixelsPerDegree(zoom));
  const { long, short } = MEASURES[unit];
  const room = LONGEST_BAR_PIXELS * metersPerPixel;
  const { meters, symbol } = room >= long.meters ? long : short;
  const power = 10 ** Math.floor(Math.log10(room / meters));
  const count = power * ([5, 2].find((digit) => digit * power * meters <= room) ?? 1);
  return { width: (count * meters) / metersPerPixel, label: `${count} ${symbol}` };
}
