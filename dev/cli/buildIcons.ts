import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';

// Usage: npm run icons:build. Draws two pipes turning a corner into assets/icons.

const SIZE_PX = 1024;
const NAVY = '#0B1E3F';
const ORANGE = '#FF6B00';
const WHITE = '#FFFFFF';
const outputDirectory = path.resolve(__dirname, '../../assets/icons');

interface IconVariant {
  fileName: string;
  scale: number;
  gasColor: string;
  background?: string;
}

const variants: IconVariant[] = [
  { fileName: 'icon.png', scale: 1, gasColor: ORANGE, background: NAVY },
  // Android masks an adaptive icon, and its splash icon, to a circle of about 61% of the width.
  { fileName: 'adaptive-foreground.png', scale: 0.64, gasColor: ORANGE },
  { fileName: 'adaptive-monochrome.png', scale: 0.64, gasColor: WHITE },
  { fileName: 'splash.png', scale: 0.9, gasColor: ORANGE },
];

/** A pipe that runs down and turns right around (500, 524), with a flare nut at each end. */
function drawPipe(radius: number, diameter: number, color: string): string {
  const x = 500 - radius;
  const y = 524 + radius;
  const nutWidth = diameter + 36;
  return `<g fill="${color}">
    <path d="M${x} 304V524A${radius} ${radius} 0 0 0 500 ${y}H720" fill="none" stroke="${color}" stroke-width="${diameter}"/>
    <rect x="${x - nutWidth / 2}" y="204" width="${nutWidth}" height="84" rx="18"/>
    <rect x="736" y="${y - nutWidth / 2}" width="84" height="${nutWidth}" rx="18"/>
  </g>`;
}

function drawIcon({ scale, gasColor }: IconVariant): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}">
    <g transform="translate(512 512) scale(${scale}) translate(-500 -524)">
      ${drawPipe(226, 108, gasColor)}${drawPipe(74, 68, WHITE)}
    </g>
  </svg>`;
}

async function writeIcon(variant: IconVariant): Promise<void> {
  const canvas = createCanvas(SIZE_PX, SIZE_PX);
  const context = canvas.getContext('2d');
  context.fillStyle = variant.background ?? 'transparent';
  context.fillRect(0, 0, SIZE_PX, SIZE_PX);
  context.drawImage(await loadImage(Buffer.from(drawIcon(variant))), 0, 0);
  writeFileSync(path.join(outputDirectory, variant.fileName), await canvas.encode('png'));
}

mkdirSync(outputDirectory, { recursive: true });
void Promise.all(variants.map(writeIcon));
