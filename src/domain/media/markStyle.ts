import type { CanvasSize } from './types';

const WHITE = '#FFFFFF';
const NAVY = '#0B1E3F';

/** The colours of marks. They are stored with each mark and printed, so they are not theme values. */
export const markColors = {
  red: '#E11D2E',
  yellow: '#FFD60A',
  green: '#0E8A43',
  blue: '#1463E6',
  navy: NAVY,
  white: WHITE,
} as const;

export type MarkColorName = keyof typeof markColors;

export const markColorNames = Object.keys(markColors) as MarkColorName[];

/** Navy around a light `#RRGGBB` colour and white around a dark one, so that a mark shows on any photo. */
export function getHaloColor(color: string): string {
  const readChannel = (index: number): number => parseInt(color.slice(index, index + 2), 16);
  const brightness = 0.299 * readChannel(1) + 0.587 * readChannel(3) + 0.114 * readChannel(5);
  return brightness > 150 ? NAVY : WHITE;
}

interface MarkMetrics {
  strokeWidth: number;
  haloWidth: number;
  arrowHeadLength: number;
  fontSize: number;
  symbolScale: number;
  /** How far from a mark a touch still selects it. */
  touchRadius: number;
}

/** Sizes follow the canvas, so that marks look the same at any image resolution. */
export function getMarkMetrics(size: CanvasSize): MarkMetrics {
  const unit = (size.width + size.height) / 200;
  return {
    strokeWidth: unit * 0.9,
    haloWidth: unit * 1.6,
    arrowHeadLength: unit * 5,
    fontSize: unit * 4.6,
    symbolScale: unit,
    touchRadius: unit * 5,
  };
}
