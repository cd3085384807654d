import { expect, it } from 'vitest';
import { directionsUrl } from './directions';

it("links to each system's map app, with the name as plain text", () => {
  const stop = { lat: 45.5, lng: -122.6, name: 'Tea & toast (east) #2' };
  expect(directionsUrl(stop, 'ios')).toBe('maps://?daddr=45.5,-122.6');
  expect(directionsUrl(stop, 'android')).toBe(
    'geo:45.5,-122.6?q=45.5,-122.6(Tea%20%26%20toast%20east%20%232)',
  );
});
