import {
  buildCirclePath,
  createPathShape,
  createTextShapes,
  estimateTextWidth,
  type Shape,
} from '../media/shapes';
import type { CanvasSize } from '../media/types';
import { mapColors } from './mapStyle';
import type { Place } from './mapView';

export interface Box extends CanvasSize {
  x: number;
  y: number;
}

interface LabelOptions {
  maxLabelCount: number;
  /** Areas that stay free of dots and labels. */
  reservedBoxes: Box[];
  /** The site's marker, which may cover a dot but not a label. */
  markerBox: Box;
  getFontSize: (place: Place) => number;
}

const LABEL_GAP = 6;
const BOLD_FONT_SIZE = 15;

function overlaps(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function isInside(box: Box, frame: CanvasSize): boolean {
  return box.x >= 0 && box.y >= 0 && box.x + box.width <= frame.width && box.y + box.height <= frame.height;
}

/** Positions for the label of `place`, best first: right, left, below, above, and beyond the marker. */
function listCandidates(place: Place, fontSize: number, markerBox: Box) {
  const [x, y] = place.position;
  const width = estimateTextWidth(place.name, fontSize);
  const height = fontSize * 1.4;
  const offsetY = LABEL_GAP + height / 2;
  const distantLeft = x + LABEL_GAP + markerBox.width / 2;
  const candidates = [
    { textAnchor: 'start', anchor: [x + LABEL_GAP, y], left: x + LABEL_GAP },
    { textAnchor: 'end', anchor: [x - LABEL_GAP, y], left: x - LABEL_GAP - width },
    { textAnchor: 'middle', anchor: [x, y + offsetY], left: x - width / 2 },
    { textAnchor: 'middle', anchor: [x, y - offsetY], left: x - width / 2 },
    { textAnchor: 'start', anchor: [distantLeft, y], left: distantLeft },
    { textAnchor: 'end', anchor: [2 * x - distantLeft, y], left: 2 * x - distantLeft - width },
  ] as const;
  return candidates.map(({ textAnchor, anchor, left }) => ({
    textAnchor,
    anchor,
    box: { x: left, y: anchor[1] - height / 2, width, height },
  }));
}

/** Labels `places` in order, leaving out each one that has no free position. */
export function getPlaceLabelShapes(
  places: readonly Place[],
  frame: CanvasSize,
  options: LabelOptions,
): Shape[] {
  const { markerBox } = options;
  const occupiedBoxes = [...options.reservedBoxes];
  let labelCount = 0;
  const shapes: Shape[] = [];
  const isFree = (box: Box): boolean =>
    isInside(box, frame) && !occupiedBoxes.some((other) => overlaps(box, other));

  for (const place of places) {
    if (labelCount === options.maxLabelCount) break;
    const [x, y] = place.position;
    const dotBox = { x: x - 5, y: y - 5, width: 10, height: 10 };
    if (!isFree(dotBox)) continue;
    const fontSize = options.getFontSize(place);
    const label = listCandidates(place, fontSize, markerBox).find(
      ({ box }) => isFree(box) && !overlaps(box, markerBox),
    );
    if (!label) continue;

    occupiedBoxes.push(label.box, dotBox);
    labelCount++;
    const isMajor = fontSize >= BOLD_FONT_SIZE;
    const color = isMajor ? mapColors.label : mapColors.minorLabel;
    shapes.push(
      createPathShape(buildCirclePath(place.position, fontSize / 5), {
        fill: color,
        stroke: mapColors.paper,
        strokeWidth: 1,
      }),
      ...createTextShapes(place.name, label.anchor, {
        fontSize,
        fontWeight: isMajor ? '700' : '400',
        textAnchor: label.textAnchor,
        color,
        haloColor: mapColors.land,
      }),
    );
  }
  return shapes;
}
