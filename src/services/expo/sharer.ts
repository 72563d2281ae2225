import { shareAsync } from 'expo-sharing';

import type { Sharer } from '../output';

export const sharer: Sharer = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
