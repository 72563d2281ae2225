import type { EncodeOptions } from '../services/images';
import type { Services } from '../services/services';
import { listPhotoPaths } from './documentContent';
import type { DocumentContent, DocumentImages } from './types';

type ImageServices = Pick<Services, 'files' | 'images' | 'mapSnapshot'>;

/** A PDF embeds an image at its full size. This keeps a report of 40 photos small enough to e-mail. */
const photoEncoding: EncodeOptions = { maxEdgePx: 1200, format: 'jpeg', quality: 0.6 };

async function loadPhotoUri({ files, images }: ImageServices, path: string): Promise<string> {
  const copy = await images.encode(files.getUri(path), photoEncoding);
  try {
    return `data:image/jpeg;base64,${await files.readBase64(copy.uri)}`;
  } finally {
    await files.removeTemporary(copy.uri);
  }
}

/** Skips missing files. Photos are encoded one at a time, so that only one is decoded in memory. */
export async function loadImages(
  services: ImageServices,
  content: DocumentContent,
  onPhotoStart: (photoIndex: number, photoCount: number) => void,
): Promise<DocumentImages> {
  const { files, mapSnapshot } = services;
  const urisByPath = new Map<string, string>();
  const { logoPath } = content.company;
  if (logoPath && (await files.exists(logoPath))) {
    urisByPath.set(logoPath, `data:image/png;base64,${await files.readBase64(files.getUri(logoPath))}`);
  }
  const photoPaths = listPhotoPaths(content);
  for (const [index, path] of photoPaths.entries()) {
    onPhotoStart(index, photoPaths.length);
    if (await files.exists(path)) urisByPath.set(path, await loadPhotoUri(services, path));
  }
  const location = 'visit' in content ? content.visit.location : null;
  const mapUri = location && (await mapSnapshot.get(location.latitude, location.longitude));
  return { urisByPath, mapUri };
}
