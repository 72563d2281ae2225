import { readFile, stat } from 'node:fs/promises';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { MAP_CREDIT } from '../../domain/map/credit';
import { mapColors } from '../../domain/map/mapStyle';
import { createBundledMapSnapshot } from './bundledMapSnapshot';

const ARCHIVE_PATH = 'assets/map/tiles.zip';
const mapSnapshot = createBundledMapSnapshot(() => readFile(ARCHIVE_PATH));

async function drawSvg(latitude: number, longitude: number): Promise<string> {
  const uri = (await mapSnapshot.get(latitude, longitude)) ?? '';
  return decodeURIComponent(uri.slice(uri.indexOf(',') + 1));
}

async function readPixelColor(svg: string, x: number, y: number): Promise<string> {
  const image = await loadImage(Buffer.from(svg));
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const channels = context.getImageData(x, y, 1, 1).data.slice(0, 3);
  return `#${Buffer.from(channels).toString('hex').toUpperCase()}`;
}

function findLabelX(svg: string, text: string): number {
  return Number(new RegExp(`<text x="([\\d.]+)"[^>]*>${text}<`).exec(svg)?.[1]);
}

describe('Leeds', () => {
  const drawLeeds = () => drawSvg(53.8008, -1.5491);

  it('names the city that lies under the pin', async () => {
    expect(await drawLeeds()).toContain('>Leeds<');
  });

  it('puts Bradford 13 km west, at 16 px per km', async () => {
    const distanceKm = (400 - findLabelX(await drawLeeds(), 'Bradford')) / 16;
    expect(Math.round(distanceKm)).toBe(13);
  });

  it('names London in the regional inset', async () => {
    expect(await drawLeeds()).toContain('>London<');
  });

  it('has a scale bar, a north arrow and the credit', async () => {
    const svg = await drawLeeds();
    for (const text of ['10 km', 'N', MAP_CREDIT]) expect(svg).toContain(`>${text}<`);
  });
});

describe('Sydney', () => {
  const drawSydney = () => drawSvg(-33.8688, 151.2093);

  it('names the city', async () => {
    expect(await drawSydney()).toContain('>Sydney<');
  });

  it('has sea to the east and land to the west', async () => {
    const svg = await drawSydney();
    expect(await readPixelColor(svg, 760, 300)).toBe(mapColors.sea);
    expect(await readPixelColor(svg, 5, 470)).not.toBe(mapColors.sea);
  });
});

describe('Fiji', () => {
  it.each([180, -180])(
    'draws Taveuni across the antimeridian with no seam at longitude %d',
    async (longitude) => {
      const svg = await drawSvg(-16.85, longitude);
      for (const x of [390, 399, 400, 410]) expect(await readPixelColor(svg, x, 290)).toBe(mapColors.land);
    },
  );

  it('leaves the strait west of the island as sea', async () => {
    expect(await readPixelColor(await drawSvg(-16.85, -179.99), 150, 300)).toBe(mapColors.sea);
  });
});

it('draws the pin on empty sea in the open ocean', async () => {
  const svg = await drawSvg(30, -40);
  expect(await readPixelColor(svg, 200, 200)).toBe(mapColors.sea);
  expect(await readPixelColor(svg, 400, 248)).toBe(mapColors.pin);
});

it('fills a tile that has no coast with land', async () => {
  expect(await readPixelColor(await drawSvg(22.5, 2.5), 200, 200)).toBe(mapColors.land);
});

it.each([
  [90, 0],
  [0, 181],
  [NaN, 0],
])('gives no map for latitude %d and longitude %d', async (latitude, longitude) => {
  expect(await mapSnapshot.get(latitude, longitude)).toBeNull();
});

it('gives no map when the archive cannot be read', async () => {
  const unreadable = createBundledMapSnapshot(() => Promise.reject(new Error('Missing asset')));
  expect(await unreadable.get(53.8, -1.55)).toBeNull();
});

it('bundles at most 3.5 MB of tiles', async () => {
  expect((await stat(ARCHIVE_PATH)).size).toBeLessThanOrEqual(3_500_000);
});
