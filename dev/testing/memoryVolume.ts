import { setImmediate } from 'node:timers/promises';
import type { FileVolume } from '../standIns/fileStorage';

export interface MemoryVolume extends FileVolume {
  /** Moves the container, as an iOS update does. Every earlier URI becomes invalid. */
  changeRoot(): void;
  /** Deletes every cache file, as the system does when storage is low. */
  purgeCache(): void;
}

export function createMemoryVolume(): MemoryVolume {
  const contents = new Map<string, Uint8Array>();
  let rootVersion = 1;
  const getRootUri = (): string => `file:///container-${rootVersion}/`;

  return {
    contents,
    async save(key, bytes) {
      // The change takes effect in a later task, so a caller that omits `await` does not see it.
      await setImmediate();
      if (bytes) contents.set(key, bytes);
      else contents.delete(key);
    },
    getUri: (key) => getRootUri() + encodeURI(key),
    getKey(uri) {
      if (!uri.startsWith(getRootUri())) throw new Error(`uri "${uri}" is outside ${getRootUri()}`);
      return decodeURI(uri.slice(getRootUri().length));
    },
    changeRoot() {
      rootVersion += 1;
    },
    purgeCache() {
      for (const key of contents.keys()) if (key.startsWith('cache/')) contents.delete(key);
    },
  };
}
