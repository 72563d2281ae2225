import type { Services } from '../services/services';
import { listPhotoPaths } from './documentContent';
import type { DocumentContent, DocumentImages } from './types';

type ImageServices = Pick<Services, 'files' | 'images' | 'mapSnapshot'>;

const PHOTO_EDGE_PX = 1200;
/** About 200 dots per inch at the size that a photo is printed. */
const MIN_PHOTO_EDGE_PX = 700;
const PHOTO_QUALITY = 0.6;
/** A PDF embeds an image at its full size, and many mail servers refuse more than 10 MB. */
const TOTAL_PHOTO_BYTES = 8_000_000;

async function encodePhoto(
  { files, images }: ImageServices,
  path: string,
  maxEdgePx: number,
): Promise<string> {
  const copy = await images.encode(files.getUri(path), { maxEdgePx, format: 'jpeg', quality: PHOTO_QUALITY });
  try {
    return await files.readBase64(copy.uri);
  } finally {
    await files.removeTemporary(copy.uri);
  }
}

/** A JPEG's size depends on the subject and on the phone's encoder, so a large one is scaled down. */
async function loadPhotoUri(services: ImageServices, path: string, targetByteCount: number): Promise<string> {
  let base64 = await encodePhoto(services, path, PHOTO_EDGE_PX);
  const scale = Math.sqrt(targetByteCount / ((base64.length * 3) / 4));
  if (scale < 1) {
    base64 = await encodePhoto(
      services,
      path,
      Math.max(MIN_PHOTO_EDGE_PX, Math.floor(PHOTO_EDGE_PX * scale)),
    );
  }
  return `data:image/jpeg;base64,${base64}`;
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
  const targetByteCount = TOTAL_PHOTO_BYTES / photoPaths.length;
  for (const [index, path] of photoPaths.entries()) {
    onPhotoStart(index, photoPaths.length);
    if (await files.exists(path)) urisByPath.set(path, await loadPhotoUri(services, path, targetByteCount));
  }
  const location = 'visit' in content ? content.visit.location : null;
  const mapUri = location && (await mapSnapshot.get(location.latitude, location.longitude));
  return { urisByPath, mapUri };
}
