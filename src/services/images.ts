import type { View } from 'react-native';

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface Camera {
  /** `blocked` means that only the system settings can grant the permission. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects without the permission. Resolves to `null` on cancel. */
  takePhoto(): Promise<ImageFile | null>;
  /** Needs no permission. Resolves to an empty array on cancel. */
  pickImages(options: { allowsMultiple: boolean }): Promise<ImageFile[]>;
  /** The result of a picker that was open when Android killed the app. */
  getPendingImages(): Promise<ImageFile[]>;
}

export interface EncodeOptions {
  /** Smaller images are not enlarged. */
  maxEdgePx: number;
  format: 'jpeg' | 'png';
  /** 0 to 1, for JPEG. */
  quality?: number;
}

export interface ImageProcessor {
  /** Writes an upright copy without metadata to the cache. */
  encode(uri: string, options: EncodeOptions): Promise<ImageFile>;
  /** Writes a JPEG of a mounted view to the cache and resolves to its URI. */
  captureView(view: View): Promise<string>;
}
