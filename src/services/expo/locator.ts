import * as Location from 'expo-location';

import type { Locator } from '../device';
import { applyTimeout } from '../timeout';

export const LOCATION_TIMEOUT_MS = 15_000;

export const locator: Locator = {
  async getLocation() {
    // This comes first because iOS reports the permission as denied while services are off.
    if (!(await Location.hasServicesEnabledAsync())) return { kind: 'switched_off' };
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return { kind: 'denied' };

    // Android's settings dialog asks for network positioning, which a satellite fix does not need.
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
    try {
      const { coords } = await applyTimeout(Location.getCurrentPositionAsync(options), LOCATION_TIMEOUT_MS);
      const { latitude, longitude, accuracy } = coords;
      return { kind: 'found', location: { latitude, longitude, accuracyM: accuracy } };
    } catch {
      // Both platforms also reject when they give up on a fix before the timeout.
      return { kind: 'timed_out' };
    }
  },
};
