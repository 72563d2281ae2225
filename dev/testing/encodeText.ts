import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

const encoders = {
  'UTF-8': (text: string) => Buffer.from(text),
  'UTF-8 with a byte-order mark': (text: string) => Buffer.from(`\ufeff${text}`),
  'UTF-16LE': (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16BE': (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  'Windows-1252': createSinglebyteEncoder('windows-1252'),
};

/** The encodings that spreadsheets save CSV files in. */
export const encodings = Object.keys(encoders) as (keyof typeof encoders)[];

export function encodeText(text: string, encoding: keyof typeof encoders): Uint8Array {
  return encoders[encoding](text);
}
