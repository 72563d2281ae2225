/** Pixels of the image or canvas that is marked, independent of the screen. */
export type Point = readonly [x: number, y: number];

export type SketchSymbol = 'indoor_unit' | 'outdoor_unit' | 'isolator';

export type Mark = { id: string; color: string } & (
  | { kind: 'stroke'; points: Point[] }
  | { kind: 'arrow' | 'line' | 'rectangle'; start: Point; end: Point }
  | { kind: 'text'; position: Point; text: string }
  | { kind: 'symbol'; position: Point; symbol: SketchSymbol }
);

export interface CanvasSize {
  width: number;
  height: number;
}

export interface MarkedCanvas extends CanvasSize {
  marks: Mark[];
}

/** Paths are relative to the documents directory. */
export interface Photo extends MarkedCanvas {
  id: string;
  roomId: string | null;
  systemId: string | null;
  originalPath: string;
  thumbnailPath: string;
  annotatedPath: string | null;
  caption: string;
  takenAt: number;
}

export interface Drawing extends MarkedCanvas {
  id: string;
  title: string;
  imagePath: string | null;
}
