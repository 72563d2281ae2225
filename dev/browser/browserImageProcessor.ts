import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';

import type { ImageProcessor } from '../../src/services/images';
import { fitImageSize } from '../../src/services/imageSize';
import type { StandInContext } from '../standIns/output';
import { simulateDelay } from '../standIns/settings';
import { writeTemporaryBlob } from './browserPickers';

export function createBrowserImageProcessor({ files, settings }: StandInContext): ImageProcessor {
  return {
    async encode(uri, { maxEdgePx, format, quality = 1 }) {
      await simulateDelay(settings);
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(await files.readBytes(uri))]));
      const { width, height } = fitImageSize(bitmap, maxEdgePx);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
      return { uri: await writeTemporaryBlob(files, `encoded.${format}`, blob), width, height };
    },
    async captureView(view) {
      const base64 = await captureRef(view, { format: 'jpg', quality: 0.9, result: 'base64' });
      return files.writeTemporary('capture.jpeg', toByteArray(base64));
    },
  };
}
