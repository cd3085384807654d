import * as location from 'expo-location';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { watchPosition } from './position';

vi.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: vi.fn(),
  requestForegroundPermissionsAsync: vi.fn(),
  hasServicesEnabledAsync: vi.fn(),
  watchPositionAsync: vi.fn(),
}));

const remove = vi.fn();

async function watch(permission, isSwitchedOn = true) {
  location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  location.hasServicesEnabledAsync.mockResolvedValue(isSwitchedOn);
  location.watchPositionAsync.mockResolvedValue({ remove });
  const told = { onAccess: vi.fn(), onFix: vi.fn(), onLost: vi.fn() };
  const stop = watchPosition({ mayAsk: true, ...told });
  await vi.advanceTimersByTimeAsync(0);
  return { ...told, stop };
}

beforeEach(() => void vi.resetAllMocks().useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([
  ['refused', { status: 'denied' }, true],
  ['unavailable', { status: 'granted' }, false],
  ['approximate', { status: 'granted', ios: { accuracy: 'reduced' } }, true],
  ['approximate', { status: 'granted', android: { accuracy: 'coarse' } }, true],
])('tells when location is %s', async (access, permission, isSwitchedOn) => {
  expect((await watch(permission, isSwitchedOn)).onAccess.mock.calls).toEqual([[access]]);
});

it('takes a long silence for a lost fix, unless it has been stopped', async () => {
  const { onFix, onLost, stop } = await watch({ status: 'granted' });
  const [[, deliver]] = location.watchPositionAsync.mock.calls;
  const coords = { latitude: 45.5, longitude: -122.6, accuracy: 8 };
  for (const pause of [40_000, 40_000, 50_000]) {
    expect(onLost).not.toHaveBeenCalled();
    deliver({ coords });
    await vi.advanceTimersByTimeAsync(pause);
  }
  expect(onFix).toHaveBeenLastCalledWith({ lat: 45.5, lng: -122.6, accuracy: 8 });

  deliver({ coords });
  stop();
  await vi.advanceTimersByTimeAsync(60_000);
  expect([onLost, remove].map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
});
