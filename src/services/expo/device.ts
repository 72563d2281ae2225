import { setStringAsync } from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

import type { Device } from '../device';

export const device: Device = {
  getRegion() {
    const [{ regionCode, currencyCode }] = getLocales();
    return { regionCode, currencyCode };
  },
  async callPhone(phoneNumber) {
    // "+44 (0)113" shows a trunk prefix that must not be dialled after the country code.
    const digits = phoneNumber.replace(/^(\s*\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
    await Linking.openURL(`tel:${digits}`);
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  openSystemSettings: () => Linking.openSettings(),
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
