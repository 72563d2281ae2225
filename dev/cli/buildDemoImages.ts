import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createCanvas, loadImage, type Canvas } from '@napi-rs/canvas';

import { drawOutsideWallSvg, drawRoomSvg } from '../demo/pictures';

// Usage: npx tsx dev/cli/buildDemoImages.ts. Draws the demo data's logo and photos into dev/demo/images.

const JPEG_QUALITY = 80;

const logoSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
  <rect width="400" height="400" rx="88" fill="#0E7490"/>
  <g fill="none" stroke="#FFFFFF" stroke-width="26" stroke-linecap="round">
    <path d="M80 160H220A42 42 0 1 0 182 100"/>
    <path d="M80 212H282A40 40 0 1 0 248 152" stroke="#A5F3FC"/>
    <path d="M80 264H208A36 36 0 1 1 176 316"/>
  </g>
</svg>`;

async function rasterizeSvg(svg: string): Promise<Canvas> {
  const image = await loadImage(Buffer.from(svg));
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas;
}

async function writeImage(fileName: string, svg: string): Promise<void> {
  const canvas = await rasterizeSvg(svg);
  const bytes = await (fileName.endsWith('.png')
    ? canvas.encode('png')
    : canvas.encode('jpeg', JPEG_QUALITY));
  writeFileSync(path.resolve(__dirname, '../demo/images', fileName), bytes);
}

void Promise.all([
  writeImage('logo.png', logoSvg),
  writeImage('room.jpg', drawRoomSvg()),
  writeImage('outside-wall.jpg', drawOutsideWallSvg()),
]);
