import { drawAreaMap } from '../../domain/map/drawAreaMap';
import type { MapSnapshot } from '../mapSnapshot';
import { createTileSource } from './tileArchive';

/** Draws maps offline. `readArchive` is called for each map, so the tiles use memory only meanwhile. */
export function createBundledMapSnapshot(readArchive: () => Promise<Uint8Array>): MapSnapshot {
  return {
    async get(latitude, longitude) {
      try {
        const svg = drawAreaMap(latitude, longitude, createTileSource(await readArchive()));
        return svg && `data:image/svg+xml;charset=utf-8,${encodeURIComponent(svg)}`;
      } catch {
        // By the `MapSnapshot` contract an unreadable archive gives no map, and stops no report.
        return null;
      }
    },
  };
}
