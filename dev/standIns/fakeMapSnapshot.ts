import { fromByteArray } from 'base64-js';
import type { MapSnapshot } from '../../src/services/mapSnapshot';
import type { SettingsStore } from './settings';

const mapSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 640 360">
<rect width="640" height="360" fill="#CFE6F5"/>
<path d="M0 0H470Q420 120 500 200T450 360H0Z" fill="#F3F0E7"/>
<circle cx="320" cy="180" r="10" fill="#FF6B00" stroke="#FFFFFF" stroke-width="3"/>
</svg>`;

const fakeMapDataUri = `data:image/svg+xml;base64,${fromByteArray(new TextEncoder().encode(mapSvg))}`;

/** Returns the same image for every position. */
export function createFakeMapSnapshot(): MapSnapshot {
  return { get: () => Promise.resolve(fakeMapDataUri) };
}

/** Makes `mapSnapshot` return `null` while `isMapAvailable` is false. */
export function applyMapSettings(mapSnapshot: MapSnapshot, settings: SettingsStore): MapSnapshot {
  return {
    get: async (latitude, longitude) =>
      settings.getState().isMapAvailable ? mapSnapshot.get(latitude, longitude) : null,
  };
}
