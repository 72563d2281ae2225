import type { Camera, ImageFile, ImageProcessor } from '../../src/services/images';
import { fitImageSize, type ImageSize } from '../../src/services/imageSize';
import { createCamera } from '../standIns/camera';
import type { StandInContext } from '../standIns/output';
import { simulateDelay } from '../standIns/settings';

const PNG_PREFIX = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const WIDTH_OFFSET = PNG_PREFIX.length;
const HEIGHT_OFFSET = WIDTH_OFFSET + 4;
const HEADER_LENGTH = HEIGHT_OFFSET + 4;

export interface TestImage extends ImageSize {
  /** Stored in the file and kept by `encode`, so that a test can tell images apart. */
  label: string;
}

const defaultImage: TestImage = { width: 4000, height: 3000, label: 'photo' };

/** The start of a PNG header followed by `label`. It has a size but no pixels. */
export function createImageBytes(image: Partial<TestImage> = {}): Uint8Array {
  const { width, height, label } = { ...defaultImage, ...image };
  const header = Buffer.concat([PNG_PREFIX], HEADER_LENGTH);
  header.writeUInt32BE(width, WIDTH_OFFSET);
  header.writeUInt32BE(height, HEIGHT_OFFSET);
  return new Uint8Array(Buffer.concat([header, Buffer.from(label)]));
}

/** Reads the result of `createImageBytes`, or the size of a real PNG. */
export function parseImageBytes(bytes: Uint8Array): TestImage {
  const buffer = Buffer.from(bytes);
  if (!buffer.subarray(0, PNG_PREFIX.length).equals(PNG_PREFIX)) throw new Error('bytes is not an image');
  return {
    width: buffer.readUInt32BE(WIDTH_OFFSET),
    height: buffer.readUInt32BE(HEIGHT_OFFSET),
    label: buffer.subarray(HEADER_LENGTH).toString(),
  };
}

export function createTestImageProcessor({ files, settings }: StandInContext): ImageProcessor {
  return {
    async encode(uri, { maxEdgePx, format }) {
      await simulateDelay(settings);
      const source = parseImageBytes(await files.readBytes(uri));
      const size = fitImageSize(source, maxEdgePx);
      const bytes = createImageBytes({ ...size, label: source.label });
      return { ...size, uri: await files.writeTemporary(`encoded.${format}`, bytes) };
    },
    captureView: () =>
      files.writeTemporary('capture.jpeg', createImageBytes({ width: 1200, height: 900, label: 'capture' })),
  };
}

export interface TestCamera extends Camera {
  /** The result of the next `takePhoto` or `pickImages`. With nothing queued, the user cancels. */
  queueImages(...images: Partial<TestImage>[]): void;
  /** The result of the next `getPendingImages`. */
  queuePendingImages(...images: Partial<TestImage>[]): void;
}

export function createTestCamera({ files, settings }: StandInContext): TestCamera {
  const queuedImages: Partial<TestImage>[] = [];
  const pendingImages: Partial<TestImage>[] = [];

  async function writeImage(image: Partial<TestImage>): Promise<ImageFile> {
    const { width, height } = { ...defaultImage, ...image };
    return { width, height, uri: await files.writeTemporary('picked.heic', createImageBytes(image)) };
  }

  return {
    ...createCamera(settings, {
      pickImages: ({ allowsMultiple }) =>
        Promise.all(queuedImages.splice(0, allowsMultiple ? Infinity : 1).map(writeImage)),
      getPendingImages: () => Promise.all(pendingImages.splice(0).map(writeImage)),
    }),
    queueImages: (...images) => void queuedImages.push(...images),
    queuePendingImages: (...images) => void pendingImages.push(...images),
  };
}
