import { strFromU8, unzipSync } from 'fflate';

import type { Tile, TileSource } from '../../domain/map/tiles';

/** Reads tiles from the zip that `npm run map:build` writes, inflating only the requested entries. */
export function createTileSource(archive: Uint8Array): TileSource {
  return (names) => {
    const entries = unzipSync(archive, { filter: (entry) => names.includes(entry.name) });
    return Object.fromEntries(
      Object.entries(entries).map(([name, bytes]) => [name, JSON.parse(strFromU8(bytes)) as Tile]),
    );
  };
}
