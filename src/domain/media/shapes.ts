import type { Point } from './types';

interface Paint {
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** One SVG element. Apart from `kind` and `text`, the fields are its attributes. Lines have round ends. */
export type Shape = Paint &
  (
    | { kind: 'path'; d: string }
    | {
        kind: 'text';
        text: string;
        x: number;
        y: number;
        fontSize: number;
        fontWeight: '400' | '700';
        textAnchor: 'start' | 'middle' | 'end';
      }
  );

export type TextStyle = Pick<Extract<Shape, { kind: 'text' }>, 'fontSize' | 'fontWeight' | 'textAnchor'> & {
  color: string;
  haloColor: string;
};

export function createPathShape(d: string, paint: Partial<Paint>): Shape {
  return { kind: 'path', d, fill: 'none', stroke: 'none', strokeWidth: 0, ...paint };
}

/** One line of text, vertically centred on `position`, preceded by its halo. */
export function createTextShapes(text: string, position: Point, style: TextStyle): Shape[] {
  const { color, haloColor, ...font } = style;
  // react-native-svg has no `paint-order`, so the halo is an element of its own.
  const line = {
    kind: 'text',
    text,
    x: roundCoordinate(position[0]),
    y: roundCoordinate(position[1] + font.fontSize * 0.35),
    ...font,
  } as const;
  return [
    { ...line, fill: haloColor, stroke: haloColor, strokeWidth: roundCoordinate(font.fontSize * 0.24) },
    { ...line, fill: color, stroke: 'none', strokeWidth: 0 },
  ];
}

/** A generous estimate for bold sans-serif text; the domain cannot measure fonts. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * 0.6;
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatPoint(point: Point): string {
  return `${roundCoordinate(point[0])} ${roundCoordinate(point[1])}`;
}

export function getMidpoint(first: Point, second: Point): Point {
  return [(first[0] + second[0]) / 2, (first[1] + second[1]) / 2];
}

export function buildPolylinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function listRectangleCorners(start: Point, end: Point): Point[] {
  return [start, [end[0], start[1]], end, [start[0], end[1]]];
}

export function buildRectanglePath(start: Point, end: Point): string {
  return `${buildPolylinePath(listRectangleCorners(start, end))}Z`;
}

export function buildCirclePath([x, y]: Point, radius: number): string {
  const arc = `A${formatPoint([radius, radius])} 0 0 1 `;
  const left = formatPoint([x - radius, y]);
  return `M${left}${arc}${formatPoint([x + radius, y])}${arc}${left}Z`;
}
