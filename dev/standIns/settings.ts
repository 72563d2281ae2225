import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationOutcome } from '../../src/services/device';
import type { PermissionStatus } from '../../src/services/images';
import type { MailOutcome } from '../../src/services/output';

/** `database`: every statement rejects. `newer_database`: the schema is from a later release. */
export const appFaults = ['none', 'database', 'newer_database', 'render'] as const;

/** The conditions that the stand-ins simulate. */
export interface StandInSettings {
  cameraPermission: PermissionStatus;
  /** The user's answer to the next permission prompt. */
  cameraPromptAnswer: Exclude<PermissionStatus, 'undetermined'>;
  locationOutcome: LocationOutcome['kind'];
  hasMailApp: boolean;
  mailOutcome: MailOutcome;
  isMapAvailable: boolean;
  isPrinterFailing: boolean;
  /** `render` takes effect in the browser preview only. */
  appFault: (typeof appFaults)[number];
  /** File writes and database writes reject. */
  isDiskFull: boolean;
  /** Delays each database read, print, image encoding and location fix. */
  delayMs: number;
  /** Added to the time in the browser preview. */
  clockOffsetMs: number;
}

export const defaultStandInSettings: StandInSettings = {
  cameraPermission: 'granted',
  cameraPromptAnswer: 'granted',
  locationOutcome: 'found',
  hasMailApp: true,
  mailOutcome: 'sent',
  isMapAvailable: true,
  isPrinterFailing: false,
  appFault: 'none',
  isDiskFull: false,
  delayMs: 0,
  clockOffsetMs: 0,
};

export type SettingsStore = StoreApi<StandInSettings>;

export function createSettingsStore(): SettingsStore {
  return createStore(() => defaultStandInSettings);
}

export async function simulateDelay(settings: SettingsStore): Promise<void> {
  const { delayMs } = settings.getState();
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}
