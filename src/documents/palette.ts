type Rgb = readonly number[];

/** The colours that a document derives from the company's colour, as `#rrggbb`. */
export interface Palette {
  fill: string;
  /** Readable on `fill`. */
  textOnFill: string;
  /** `fill`, darkened until it is readable on `tint` and on white. */
  accentText: string;
  tint: string;
}

const WHITE: Rgb = [255, 255, 255];
const BLACK: Rgb = [0, 0, 0];
/** WCAG AA for body text. */
const MIN_CONTRAST_RATIO = 4.5;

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

function darkenUntilReadable(text: Rgb, background: Rgb): Rgb {
  if (isReadable(text, background)) return text;
  const darkerText = text.map((channel) => Math.floor(channel * 0.9));
  return darkenUntilReadable(darkerText, background);
}

/** Every value is rebuilt from numbers, so the result is safe in a style sheet for any `primaryColor`. */
export function createPalette(primaryColor: string): Palette {
  const fill = parseColor(primaryColor);
  const tint = fill.map((channel) => Math.round(255 - (255 - channel) * 0.07));
  return {
    fill: formatColor(fill),
    textOnFill: formatColor(isReadable(WHITE, fill) ? WHITE : BLACK),
    accentText: formatColor(darkenUntilReadable(fill, tint)),
    tint: formatColor(tint),
  };
}
