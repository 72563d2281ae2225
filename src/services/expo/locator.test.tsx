import * as Location from 'expo-location';

import { LOCATION_TIMEOUT_MS, locator } from './locator';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const hasServicesEnabled = jest.mocked(Location.hasServicesEnabledAsync);
const requestPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const getCurrentPosition = Location.getCurrentPositionAsync as jest.Mock;

beforeEach(() => {
  hasServicesEnabled.mockResolvedValue(true);
  requestPermission.mockResolvedValue({ granted: true });
});
afterEach(() => jest.useRealTimers());

it('returns an approximate fix with its accuracy', async () => {
  getCurrentPosition.mockResolvedValue({ coords: { latitude: 53.8, longitude: -1.5, accuracy: 2000 } });

  expect(await locator.getLocation()).toEqual({
    kind: 'found',
    location: { latitude: 53.8, longitude: -1.5, accuracyM: 2000 },
  });
});

it('reports a denied permission', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await locator.getLocation()).toEqual({ kind: 'denied' });
});

it('reports switched-off services although the permission then reads as denied', async () => {
  hasServicesEnabled.mockResolvedValue(false);
  requestPermission.mockResolvedValue({ granted: false });

  expect(await locator.getLocation()).toEqual({ kind: 'switched_off' });
});

it('times out when no fix arrives', async () => {
  jest.useFakeTimers();
  getCurrentPosition.mockReturnValue(new Promise(() => undefined));

  const outcome = locator.getLocation();
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

  expect(await outcome).toEqual({ kind: 'timed_out' });
});

it('reports a fix that the platform abandons as timed out', async () => {
  getCurrentPosition.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await locator.getLocation()).toEqual({ kind: 'timed_out' });
});
