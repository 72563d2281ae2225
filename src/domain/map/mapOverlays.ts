import {
  buildCirclePath,
  buildPolylinePath,
  buildRectanglePath,
  createPathShape,
  createTextShapes,
  formatPoint,
  type Shape,
} from '../media/shapes';
import type { Point } from '../media/types';
import { mapColors } from './mapStyle';

export const RANGE_RINGS_KM = [5, 10, 20];
const SCALE_STEP_KM = 5;

export function getCaptionShapes(
  text: string,
  position: Point,
  textAnchor: 'middle' | 'end',
  color: string = mapColors.ink,
): Shape[] {
  return createTextShapes(text, position, {
    fontSize: 12,
    fontWeight: '400',
    textAnchor,
    color,
    haloColor: mapColors.paper,
  });
}

/** A pin whose tip is at `[x, y]`. */
export function getPinShapes([x, y]: Point): Shape[] {
  const at = (dx: number, dy: number): string => formatPoint([x + dx, y + dy]);
  const outline = `M${at(0, 0)}C${at(-4, -10)} ${at(-13, -17)} ${at(-13, -26)}A13 13 0 0 1 ${at(13, -26)}C${at(13, -17)} ${at(4, -10)} ${at(0, 0)}Z`;
  return [
    createPathShape(outline, { fill: mapColors.pin, stroke: mapColors.paper, strokeWidth: 2 }),
    createPathShape(buildCirclePath([x, y - 26], 5), { fill: mapColors.paper }),
  ];
}

/** Circles at fixed distances from `centre`. */
export function getRangeRingShapes(centre: Point, pixelsPerKm: number): Shape[] {
  const path = RANGE_RINGS_KM.map((distanceKm) => buildCirclePath(centre, distanceKm * pixelsPerKm));
  return [createPathShape(path.join(''), { stroke: mapColors.rangeRing, strokeWidth: 0.6 })];
}

/** A bar of two steps that starts at `[x, y]`. */
export function getScaleBarShapes([x, y]: Point, pixelsPerKm: number): Shape[] {
  const stepWidth = SCALE_STEP_KM * pixelsPerKm;
  const steps = [mapColors.ink, mapColors.paper].map((fill, index) =>
    createPathShape(buildRectanglePath([x + index * stepWidth, y], [x + (index + 1) * stepWidth, y + 5]), {
      fill,
      stroke: mapColors.ink,
      strokeWidth: 1,
    }),
  );
  const labels = ['0', `${SCALE_STEP_KM}`, `${2 * SCALE_STEP_KM} km`].flatMap((label, index) =>
    getCaptionShapes(label, [x + index * stepWidth, y - 10], 'middle'),
  );
  return [...steps, ...labels];
}

export function getNorthArrowShapes([x, y]: Point): Shape[] {
  const getHalf = (dx: number, fill: string): Shape =>
    createPathShape(
      `${buildPolylinePath([
        [x, y - 2],
        [x + dx, y + 15],
        [x, y + 11],
      ])}Z`,
      { fill, stroke: mapColors.ink, strokeWidth: 1 },
    );
  return [
    createPathShape(buildCirclePath([x, y], 22), {
      fill: mapColors.paper,
      stroke: mapColors.rangeRing,
      strokeWidth: 0.6,
    }),
    ...getCaptionShapes('N', [x, y - 11], 'middle'),
    getHalf(-6, mapColors.ink),
    getHalf(6, mapColors.paper),
  ];
}
