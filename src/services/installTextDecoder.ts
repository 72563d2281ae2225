import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** Expo's global `TextDecoder` reads UTF-8 only, and price lists also come as UTF-16 and Windows-1252. */
export function installTextDecoder(): void {
  globalThis.TextDecoder = TextDecoder;
}
