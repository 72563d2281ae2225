import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../files';

export const filePicker: FilePicker = {
  async pickFile() {
    // Android providers label CSV files inconsistently, so a type filter would grey some out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // `asset.size` is optional, so the size is read from the cache copy.
    return { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size };
  },
};
