/** A colour role. Each renderer maps it to a colour of its own palette. */
export type DiagramTone = 'pipe' | 'ink' | 'muted' | 'panel' | 'paper' | 'warning' | 'warningPanel';

export interface DiagramRectangle {
  kind: 'rectangle';
  x: number;
  y: number;
  width: number;
  height: number;
  radius: number;
  fill: DiagramTone;
}

/** `d` is SVG path data. It is stroked with round joins and not filled. */
export interface DiagramPath {
  kind: 'path';
  d: string;
  stroke: DiagramTone;
  strokeWidth: number;
}

/** One line, already fitted to its space. `y` is the baseline, and `text` is not escaped. */
export interface DiagramText {
  kind: 'text';
  x: number;
  y: number;
  text: string;
  fontSize: number;
  fontWeight: 400 | 700;
  anchor: 'start' | 'middle';
  fill: DiagramTone;
}

export type DiagramShape = DiagramRectangle | DiagramPath | DiagramText;

/** Shapes in paint order, with the origin at the section's top left. */
export interface DiagramSection {
  height: number;
  shapes: DiagramShape[];
}

export interface Diagram {
  width: number;
  /** Stacked without gaps. A page can break between any two. */
  sections: DiagramSection[];
  /** The text alternative. */
  description: string;
}
