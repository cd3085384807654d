import { metersBetween } from '@nature-guide/contract';
import { expect, it } from 'vitest';
import { pixelsFrom, scaleBar, spreadOut, zoomFor } from './layout';

const HERE = { lat: 45.5, lng: -122.6 };
const pin = (place) => ({ ...place, size: { width: 40, height: 40 } });

it('parts pins that share a start, moves a name from under them, and leaves the rest', () => {
  const far = pin({ lat: 45.7, lng: -122.6 });
  const name = { ...HERE, size: { width: 90, height: 16 } };
  const marks = spreadOut([...Array(12).fill(pin(HERE)), far, name], 10);
  expect([marks[0], marks[12]]).toEqual([pin(HERE), far]);
  for (const [index, mark] of marks.entries()) {
    for (const other of marks.slice(0, index)) {
      const { x, y } = pixelsFrom(mark, other, 10);
      const gaps = [
        Math.abs(x) - (mark.size.width + other.size.width) / 2,
        Math.abs(y) - (mark.size.height + other.size.height) / 2,
      ];
      expect(Math.max(...gaps)).toBeGreaterThan(-0.5);
    }
  }
});

it("draws a scale bar that is true to the map, in the region's unit", () => {
  // A hundredth of a degree east is drawn 400 px long.
  const zoom = zoomFor(40_000);
  const metersPerPixel = metersBetween(HERE, { ...HERE, lng: -122.59 }) / 400;
  const [miles, kilometers] = ['miles', 'kilometers'].map((unit) => scaleBar(zoom, 45.5, unit));
  expect([miles.label, kilometers.label]).toEqual(['500 ft', '100 m']);
  expect(miles.width * metersPerPixel).toBeCloseTo(152.4, 0);
  expect(kilometers.width * metersPerPixel).toBeCloseTo(100, 0);
  expect(scaleBar(9, 45.5, 'miles').label).toBe('5 mi');
});
