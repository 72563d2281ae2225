import type { View } from 'react-native';

import type { PhotoTarget } from '../domain/media/photos';
import type { Photo } from '../domain/media/types';
import { getVisitDirectory } from '../domain/visit/filePaths';
import type { EncodeOptions, ImageFile } from '../services/images';
import type { Services } from '../services/services';

const originalOptions: EncodeOptions = { maxEdgePx: 2000, format: 'jpeg', quality: 0.8 };
const thumbnailOptions: EncodeOptions = { maxEdgePx: 480, format: 'jpeg', quality: 0.7 };

export function getImageDirectory(visitId: string, kind: 'photos' | 'drawings', id: string): string {
  return `${getVisitDirectory(visitId)}/${kind}/${id}`;
}

/** Stores an upright copy of a picked image, without its metadata, and a thumbnail. The source stays. */
export async function storePhotoFiles(
  services: Services,
  source: ImageFile,
  target: PhotoTarget,
): Promise<Photo> {
  const { files, images } = services;
  const id = services.createId();
  const directoryPath = getImageDirectory(target.visitId, 'photos', id);
  const originalPath = `${directoryPath}/original.jpg`;
  const thumbnailPath = `${directoryPath}/thumbnail.jpg`;

  const { uri, width, height } = await images.encode(source.uri, originalOptions);
  const thumbnail = await images.encode(uri, thumbnailOptions);
  await files.move(uri, originalPath);
  await files.move(thumbnail.uri, thumbnailPath);
  return {
    id,
    roomId: target.roomId,
    systemId: target.systemId,
    originalPath,
    thumbnailPath,
    annotatedPath: null,
    width,
    height,
    marks: [],
    caption: '',
    takenAt: services.clock.getTime(),
  };
}

/**
 * Flattens `view` to a new file in `directoryPath` and resolves to its path, or to `null` on failure.
 * Screens and documents draw the marks from their vectors, so only sharing needs this file.
 */
export async function storeCapture(
  services: Services,
  view: View,
  directoryPath: string,
): Promise<string | null> {
  const path = `${directoryPath}/marked-${services.createId()}.jpg`;
  try {
    await services.files.move(await services.images.captureView(view), path);
    return path;
  } catch {
    return null;
  }
}
