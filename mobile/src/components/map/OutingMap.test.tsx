// Renders the real @rnmapbox/maps components, and reads what they hand to the native views.
import '@rnmapbox/maps/setup-jest';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { queryKeys } from '@/lib/api/queryKeys';
import { device } from '@/runtime/device';
import { openStoredAccount } from '@/runtime/session';
import region from '../../../../catalog/region.json';
import { waypointMarks } from './marks';
import { OutingMap } from './OutingMap';

const ROUTE = [
  [45.47, -122.66],
  [45.48, -122.65],
];
const OTHER_ROUTE = [...ROUTE].reverse();
const WAYPOINT = {
  id: 'pond',
  order: 1,
  name: 'Heron pond',
  lat: 45.475,
  lng: -122.655,
  eventEnd: null,
};
const PIN = { id: 'walk', lat: 45.47, lng: -122.66 };
const FRAME = ROUTE.map(([lat, lng]) => ({ lat, lng }));
const LAYOUT = { nativeEvent: { layout: { width: 400, height: 400 } } };
const mapbox = NativeModules.RNMBXModule;
// Both phones have these events, which the library's stand-in lacks.
for (const name of ['MapLoadingError', 'CameraChanged']) mapbox.EventTypes[name] = name;

const natives = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);

function moveCamera(isGestureActive) {
  const payload = { properties: { zoom: 12 }, gestures: { isGestureActive } };
  act(() => natives('RNMBXMapView')[0].props.onCameraChanged({ nativeEvent: { payload } }));
}

async function showMap(mapboxPhoneToken, props = {}) {
  const { queryClient } = await openStoredAccount(device);
  queryClient.setQueryData(queryKeys.config, { region, mapboxToken: 'pk.web', mapboxPhoneToken });
  queryClient.setQueryData(
    queryKeys.outings,
    [ROUTE, OTHER_ROUTE].map((routeLine) => ({ routeLine, startLat: 45.47, startLng: -122.66 })),
  );
  render(
    <QueryClientProvider client={queryClient}>
      <OutingMap
        label="Map"
        route={ROUTE}
        pins={[PIN]}
        marks={waypointMarks([WAYPOINT], { now: 0, onPress: jest.fn() })}
        position={{ lat: 45.476, lng: -122.654 }}
        frame={FRAME}
        {...props}
      />
    </QueryClientProvider>,
  );
  fireEvent(screen.getByLabelText('Map'), 'layout', LAYOUT);
  // Neither canvas draws until it knows its size.
  fireEvent(await screen.findByTestId(/^map-/, {}, { timeout: 30_000 }), 'layout', LAYOUT);
}

beforeEach(() => {
  NativeModules.RNMBXModule = mapbox;
  mapbox.setAccessToken.mockResolvedValue('pk.test');
});

it('draws the route and the pins as layers, with longitude first', async () => {
  await showMap('pk.test');
  const { features } = JSON.parse(natives('RNMBXShapeSource')[0].props.shape);
  expect(features.map(({ geometry }) => geometry)).toEqual([
    { type: 'Point', coordinates: [-122.66, 45.47] },
    {
      type: 'LineString',
      coordinates: [
        [-122.66, 45.47],
        [-122.65, 45.48],
      ],
    },
  ]);
  const layers = [...natives('RNMBXLineLayer'), ...natives('RNMBXCircleLayer')];
  expect(layers.map(({ props }) => [props.id, props.sourceID, props.filter.at(-1)])).toEqual([
    ['other-routes', 'shapes', 'other-route'],
    ['route-edge', 'shapes', 'route'],
    ['route', 'shapes', 'route'],
    ['pins', 'shapes', 'pin'],
  ]);
  const corners = JSON.parse(natives('RNMBXCamera')[0].props.defaultStop.bounds).features;
  expect(corners.map(({ geometry }) => geometry.coordinates)).toEqual([
    [-122.65, 45.48],
    [-122.66, 45.47],
  ]);
});

it('stands numbers, district names and the dot on the map, with longitude first', async () => {
  await showMap('pk.test');
  expect(natives('RNMBXMarkerView').map(({ props }) => props.coordinate)).toEqual([
    [-122.655, 45.475],
    ...region.districts.map(({ lat, lng }) => [lng, lat]),
    [-122.654, 45.476],
  ]);
  expect(screen.getByLabelText('Waypoint 1: Heron pond')).toHaveTextContent('1');
});

it("starts the SDK with the phones' token, and turns telemetry off once for all maps", async () => {
  await showMap('pk.test');
  await showMap('pk.test');
  expect(mapbox.setAccessToken).toHaveBeenLastCalledWith('pk.test');
  expect(mapbox.setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

it("takes the SDK's own style, and paper that needs no network if that cannot be had", async () => {
  await showMap('pk.test');
  const view = () => natives('RNMBXMapView')[0].props;
  expect(view().styleURL).toBe('mapbox://styles/mapbox/outdoors-v12');
  const type = mapbox.EventTypes.MapLoadingError;
  act(() => view().onMapChange({ nativeEvent: { type, payload: {} } }));
  const { sources } = JSON.parse(view().styleURL);
  expect(Object.values(sources).map((source) => source.type)).toEqual(['geojson', 'geojson']);
});

it('reports the pin that was tapped, and those under it', async () => {
  const onPick = jest.fn();
  await showMap('pk.test', {
    onPick,
    pins: [{ ...PIN, id: 'paddle' }, PIN, { ...PIN, id: 'far', lat: 45.5 }],
  });
  moveCamera(false);
  const payload = { features: [{ properties: { role: 'route' } }, { properties: { id: 'walk' } }] };
  act(() =>
    natives('RNMBXShapeSource')[0].props.onMapboxShapeSourcePress({ nativeEvent: { payload } }),
  );
  expect(onPick).toHaveBeenCalledWith(['walk', 'paddle']);
});

it("tells a person's drag from its own moves", async () => {
  const onDrag = jest.fn();
  await showMap('pk.test', { onDrag });
  moveCamera(false);
  expect(onDrag).not.toHaveBeenCalled();
  moveCamera(true);
  expect(onDrag).toHaveBeenCalled();
});

it.each([
  ['token', null, mapbox],
  ['native library', 'pk.test', undefined],
])('says so and draws a sketch, north up, in a build with no %s', async (_lack, token, native) => {
  NativeModules.RNMBXModule = native;
  await showMap(token);
  expect(screen.getByText(/this is a sketch/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Waypoint 1: Heron pond')).toBeOnTheScreen();
  const [x1, y1, x2, y2] = natives('RNSVGPath')
    .find(({ props }) => props.strokeWidth === 3)
    .props.d.match(/[\d.]+/g)
    .map(Number);
  expect([x2 > x1, y2 < y1]).toEqual([true, true]);
  expect(natives('RNMBXMapView')).toEqual([]);
});

it("gives bare paper a scale, north, and the catalog's other routes drawn faintly", async () => {
  await showMap(null);
  expect(natives('RNSVGPath').filter(({ props }) => props.strokeOpacity < 0.5)).toHaveLength(1);
  expect(screen.getByLabelText('North is up. The scale bar is 1000 ft.')).toBeOnTheScreen();
});
