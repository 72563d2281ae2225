export interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down until its longer edge is at most `maxEdgePx`. Smaller sizes are unchanged. */
export function fitImageSize({ width, height }: ImageSize, maxEdgePx: number): ImageSize {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
