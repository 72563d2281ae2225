import { createStore, del, entries, set } from 'idb-keyval';

import type { FileVolume } from '../standIns/fileStorage';

/**
 * Files held in memory and written through to IndexedDB. A URI is an object URL, which an image can
 * show at once, with the file's key as its fragment.
 */
export async function openBrowserVolume(): Promise<FileVolume> {
  const store = createStore('lineset-files', 'files');
  const contents = new Map(await entries<string, Uint8Array>(store));
  const objectUrls = new Map<string, string>();

  function getObjectUrl(key: string, bytes: Uint8Array): string {
    const objectUrl = objectUrls.get(key) ?? URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
    objectUrls.set(key, objectUrl);
    return objectUrl;
  }

  return {
    contents,
    async save(key, bytes) {
      await (bytes ? set(key, bytes, store) : del(key, store));
      if (bytes) contents.set(key, bytes);
      else contents.delete(key);
      const objectUrl = objectUrls.get(key);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrls.delete(key);
    },
    getUri(key) {
      const bytes = contents.get(key);
      return `${bytes ? getObjectUrl(key, bytes) : 'data:,'}#${encodeURI(key)}`;
    },
    getKey(uri) {
      const fragmentIndex = uri.indexOf('#');
      if (fragmentIndex < 0) throw new Error(`uri "${uri}" does not name a stored file`);
      return decodeURI(uri.slice(fragmentIndex + 1));
    },
  };
}
