import { Asset } from 'expo-asset';

import priceList from '../fixtures/cases/prices.csv';
import logo from './images/logo.png';
import outsideWallPhoto from './images/outside-wall.jpg';
import roomPhoto from './images/room.jpg';
import type { DemoFiles } from './seeder';

export async function loadBundledDemoFiles(
  readBytes: (uri: string) => Promise<Uint8Array>,
): Promise<DemoFiles> {
  async function readAsset(assetId: number): Promise<Uint8Array> {
    const asset = await Asset.fromModule(assetId).downloadAsync();
    return readBytes(asset.localUri ?? asset.uri);
  }

  return {
    priceList: await readAsset(priceList),
    logo: await readAsset(logo),
    roomPhoto: await readAsset(roomPhoto),
    outsideWallPhoto: await readAsset(outsideWallPhoto),
  };
}
