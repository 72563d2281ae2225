import type { Branch, RunLabel } from './content';
import { wrapParts, wrapText, type Font } from './textLayout';
import type { DiagramPath, DiagramShape, DiagramText, DiagramTone } from './types';

export const OUTDOOR_UNIT_WIDTH = 56;
export const OUTDOOR_UNIT_HEIGHT = 48;
export const RUN_LABEL_WIDTH = 76;

export const titleFont: Font = { fontSize: 13, fontWeight: 700 };
export const detailFont: Font = { fontSize: 12, fontWeight: 400 };

const LINE_HEIGHT = 16;
const BOX_PADDING = 8;
const MAX_TITLE_LINE_COUNT = 3;

export function createPipe(d: string, strokeWidth = 3): DiagramPath {
  return { kind: 'path', d, stroke: 'pipe', strokeWidth };
}

export function createText(text: string, x: number, y: number, font: Font, fill: DiagramTone): DiagramText {
  return { kind: 'text', text, x, y, anchor: 'start', fill, ...font };
}

export function centerText(text: DiagramText): DiagramText {
  return { ...text, anchor: 'middle' };
}

export function createLengthText(run: RunLabel, x: number, y: number, prefix = ''): DiagramText {
  return createText(`${prefix}${run.length}`, x, y, titleFont, run.isMeasured ? 'ink' : 'warning');
}

/** A casing with a fan and a grille, at the left edge. */
export function createOutdoorUnit(top: number): DiagramShape[] {
  const y = top + OUTDOOR_UNIT_HEIGHT / 2;
  const fan = `M7 ${y}a14 14 0 1 0 28 0a14 14 0 1 0 -28 0h28M21 ${y - 14}v28`;
  const grille = `M42 ${y - 12}v24M48 ${y - 12}v24`;
  const casing = { x: 0, y: top, width: OUTDOOR_UNIT_WIDTH, height: OUTDOOR_UNIT_HEIGHT };
  return [
    { kind: 'rectangle', ...casing, radius: 8, fill: 'ink' },
    { kind: 'path', d: fan + grille, stroke: 'paper', strokeWidth: 2 },
  ];
}

/** An indoor unit's box, with its text wrapped to `width`. */
export interface UnitBox {
  branch: Branch;
  titleLines: string[];
  detailLines: string[];
  width: number;
  height: number;
}

export function measureUnitBox(branch: Branch, width: number): UnitBox {
  const textWidth = width - 2 * BOX_PADDING;
  const titleLines = wrapText(branch.title, titleFont, textWidth, MAX_TITLE_LINE_COUNT);
  const detailLines = wrapParts(branch.details, detailFont, textWidth);
  const height = (titleLines.length + detailLines.length) * LINE_HEIGHT + 2 * BOX_PADDING;
  return { branch, titleLines, detailLines, width, height };
}

/** The box at `x`, centred on `centerY`, and its route's labels between `labelLeft` and the box. */
export function createBranchShapes(
  box: UnitBox,
  labelLeft: number,
  x: number,
  centerY: number,
): DiagramShape[] {
  const { branch, titleLines, detailLines, width, height } = box;
  const y = centerY - height / 2;
  const textX = x + BOX_PADDING;
  const labelX = (labelLeft + x) / 2;
  const getBaseline = (lineIndex: number): number => y + BOX_PADDING + (lineIndex + 1) * LINE_HEIGHT - 4;
  return [
    { kind: 'rectangle', x, y, width, height, radius: 8, fill: branch.hasRoom ? 'panel' : 'warningPanel' },
    ...titleLines.map((line, index) =>
      createText(line, textX, getBaseline(index), titleFont, branch.hasRoom ? 'ink' : 'warning'),
    ),
    ...detailLines.map((line, index) =>
      createText(line, textX, getBaseline(titleLines.length + index), detailFont, 'muted'),
    ),
    centerText(createLengthText(branch.route, labelX, centerY - 7)),
    centerText(createText(branch.route.size, labelX, centerY + 17, detailFont, 'muted')),
  ];
}
