import { Asset } from 'expo-asset';

import tileArchive from '../../../assets/map/tiles.zip';

/** Resolves to a readable URI of the bundled tiles. On Android this copies them out of the app package. */
export async function downloadMapArchive(): Promise<string> {
  const asset = await Asset.fromModule(tileArchive).downloadAsync();
  return asset.localUri ?? asset.uri;
}
