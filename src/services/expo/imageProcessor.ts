import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';

import type { ImageProcessor } from '../images';
import { fitImageSize } from '../imageSize';

const saveFormats = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export const imageProcessor: ImageProcessor = {
  async encode(sourceUri, { maxEdgePx, format, quality = 1 }) {
    const context = ImageManipulator.manipulate(sourceUri);
    // A decoded 12-megapixel photo holds 48 MB that the garbage collector does not count.
    const nativeObjects: { release(): void }[] = [context];
    try {
      // The first render applies the EXIF orientation, so it gives the upright size.
      const source = await context.renderAsync();
      nativeObjects.push(source);
      const resized = await context.resize(fitImageSize(source, maxEdgePx)).renderAsync();
      nativeObjects.push(resized);
      const { uri, width, height } = await resized.saveAsync({
        format: saveFormats[format],
        compress: quality,
      });
      return { uri, width, height };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
  async captureView(view) {
    const location = await captureRef(view, { format: 'jpg', quality: 0.9 });
    // iOS returns a bare path.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
