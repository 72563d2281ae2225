import type { SiteLocation } from '../../src/domain/visit/types';
import type { Device, Locator } from '../../src/services/device';
import type { OutboxStore } from './outbox';
import { simulateDelay, type SettingsStore } from './settings';

/** Central Leeds. */
export const standInLocation: SiteLocation = { latitude: 53.7997, longitude: -1.5492, accuracyM: 8 };

export function createLocator(settings: SettingsStore): Locator {
  return {
    async getLocation() {
      await simulateDelay(settings);
      const kind = settings.getState().locationOutcome;
      return kind === 'found' ? { kind, location: standInLocation } : { kind };
    },
  };
}

/** A phone set to the United Kingdom, which records its system calls in `outbox`. */
export function createDevice(outbox: OutboxStore, onForegroundChange: Device['onForegroundChange']): Device {
  return {
    onForegroundChange,
    getRegion: () => ({ regionCode: 'GB', currencyCode: 'GBP' }),
    callPhone(phoneNumber) {
      outbox.setState(({ calledNumbers }) => ({ calledNumbers: [...calledNumbers, phoneNumber] }));
      return Promise.resolve();
    },
    copyText(text) {
      outbox.setState(({ copiedTexts }) => ({ copiedTexts: [...copiedTexts, text] }));
      return Promise.resolve();
    },
    openSystemSettings() {
      outbox.setState(({ settingsOpenCount }) => ({ settingsOpenCount: settingsOpenCount + 1 }));
      return Promise.resolve();
    },
  };
}
