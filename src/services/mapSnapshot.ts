export interface MapSnapshot {
  /** Resolves to an image data URI, or to `null` when no map can be drawn. */
  get(latitude: number, longitude: number): Promise<string | null>;
}
