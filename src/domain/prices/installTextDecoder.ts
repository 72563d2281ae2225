import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// `ensureString` uses the global decoder. Expo's reads UTF-8 only, and Node 20's misreads Windows-1252.
Object.assign(globalThis, { TextDecoder });
