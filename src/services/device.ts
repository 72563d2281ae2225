import type { SiteLocation } from '../domain/visit/types';

export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number;
}

export type LocationOutcome =
  { kind: 'found'; location: SiteLocation } | { kind: 'denied' | 'switched_off' | 'timed_out' };

export interface Locator {
  getLocation(): Promise<LocationOutcome>;
}

export interface Region {
  regionCode: string | null;
  currencyCode: string | null;
}

export interface Device {
  getRegion(): Region;
  callPhone(phoneNumber: string): Promise<void>;
  copyText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  onForegroundChange(listener: (isForeground: boolean) => void): () => void;
}
