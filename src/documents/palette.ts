type Rgb = readonly number[];

/** The colours that a document derives from the company's colour, as `#rrggbb`. */
export interface Palette {
  fill: string;
  /** Readable on `fill`. */
  textOnFill: string;
  /** `fill` or a shade of it that is readable on `tint` and on white, else the text colour. */
  accentText: string;
  tint: string;
}

export const neutralColors = {
  ink: '#16202e',
  muted: '#566478',
  rule: '#dde3ea',
  panel: '#f3f5f8',
  paper: '#ffffff',
  warning: '#92400e',
  warningPanel: '#fef3c7',
};

const WHITE: Rgb = [255, 255, 255];
const BLACK: Rgb = [0, 0, 0];
/** WCAG AA for body text. */
const MIN_CONTRAST_RATIO = 4.5;
/** A darker shade no longer looks like the company's colour. */
const SHADE_FACTORS = [1, 0.9, 0.8, 0.7];

function parseColor(color: string): Rgb {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) & 0xff);
}

function formatColor(color: Rgb): string {
  return `#${color.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function getLuminance(color: Rgb): number {
  const [red = 0, green = 0, blue = 0] = color.map((channel) => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isReadable(text: Rgb, background: Rgb): boolean {
  const luminances = [getLuminance(text), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) >= MIN_CONTRAST_RATIO;
}

function createTint(color: Rgb): Rgb {
  return color.map((channel) => Math.round(255 - (255 - channel) * 0.07));
}

function selectAccent(fill: Rgb): Rgb {
  const shades = SHADE_FACTORS.map((factor) => fill.map((channel) => Math.round(channel * factor)));
  return shades.find((shade) => isReadable(shade, createTint(shade))) ?? parseColor(neutralColors.ink);
}

/** Every value is rebuilt from numbers, so the result is safe in a style sheet for any `primaryColor`. */
export function createPalette(primaryColor: string): Palette {
  const fill = parseColor(primaryColor);
  const accent = selectAccent(fill);
  return {
    fill: formatColor(fill),
    textOnFill: formatColor(isReadable(WHITE, fill) ? WHITE : BLACK),
    accentText: formatColor(accent),
    tint: formatColor(createTint(accent)),
  };
}
