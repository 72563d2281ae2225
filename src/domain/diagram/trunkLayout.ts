import { formatCount } from '../format';
import type { Branch, DiagramContent, RunLabel } from './content';
import {
  createBranchShapes,
  createLengthText,
  createOutdoorUnit,
  createPipe,
  createText,
  detailFont,
  measureUnitBox,
  OUTDOOR_UNIT_HEIGHT,
  OUTDOOR_UNIT_WIDTH,
  RUN_LABEL_WIDTH,
  titleFont,
} from './shapes';
import { estimateTextWidth } from './textLayout';
import type { DiagramSection, DiagramShape } from './types';

const TRUNK_X = 20;
const TRUNK_STROKE_WIDTH = 5;
const TRUNK_LABEL_X = TRUNK_X + 14;
const TRUNK_LABEL_HEIGHT = 28;
const ROW_GAP = 8;

function createTrunk(length: number): DiagramShape {
  return createPipe(`M${TRUNK_X} 0V${length}`, TRUNK_STROKE_WIDTH);
}

function createFitting(centerY: number, size: number, radius: number): DiagramShape {
  const corner = { x: TRUNK_X - size / 2, y: centerY - size / 2 };
  return { kind: 'rectangle', ...corner, width: size, height: size, radius, fill: 'ink' };
}

function createTrunkLabel(run: RunLabel, baselineY: number, prefix: string): DiagramShape[] {
  const length = createLengthText(run, TRUNK_LABEL_X, baselineY, prefix);
  const sizeX = TRUNK_LABEL_X + Math.ceil(estimateTextWidth(length.text, titleFont)) + 6;
  return [length, createText(run.size, sizeX, baselineY, detailFont, 'muted')];
}

function layoutOutdoorSection({ capacity, main, hasJoints, branches }: DiagramContent): DiagramSection {
  const textX = OUTDOOR_UNIT_WIDTH + 12;
  const shapes = [
    ...createOutdoorUnit(0),
    createText('Outdoor unit', textX, 20, titleFont, 'ink'),
    createText(capacity, textX, 37, detailFont, 'muted'),
  ];
  let height = OUTDOOR_UNIT_HEIGHT + 4;
  if (main) {
    shapes.push(...createTrunkLabel(main, height + 19, 'Main: '));
    height += TRUNK_LABEL_HEIGHT;
  }
  if (!hasJoints && branches.length > 1) {
    const label = main ? 'Branch box' : formatCount(branches.length, 'separate run');
    if (main) shapes.push(createFitting(height + 14, 18, 4));
    shapes.push(createText(label, TRUNK_LABEL_X + 2, height + 18, detailFont, 'muted'));
    height += TRUNK_LABEL_HEIGHT;
  }
  return { height, shapes: [createTrunk(height), ...shapes] };
}

function layoutBranchSection(
  branch: Branch,
  width: number,
  hasJoint: boolean,
  isLast: boolean,
): DiagramSection {
  const labelLeft = TRUNK_X + 8;
  const boxX = Math.max(labelLeft + RUN_LABEL_WIDTH, Math.round(width * 0.42));
  const box = measureUnitBox(branch, width - boxX);
  const top = branch.spacing ? TRUNK_LABEL_HEIGHT : 0;
  const height = top + box.height + ROW_GAP;
  const centerY = top + (box.height + ROW_GAP) / 2;
  return {
    height,
    shapes: [
      createTrunk(isLast ? centerY + 1.5 : height),
      createPipe(`M${TRUNK_X} ${centerY}H${boxX}`),
      ...(hasJoint && !isLast ? [createFitting(centerY, 12, 6)] : []),
      ...(branch.spacing ? createTrunkLabel(branch.spacing, 18, 'Trunk: ') : []),
      ...createBranchShapes(box, labelLeft, boxX, centerY),
    ],
  };
}

/** The outdoor unit at the top, and one section for each indoor unit down a vertical trunk. */
export function layoutTrunk(content: DiagramContent, width: number): DiagramSection[] {
  const { branches, hasJoints } = content;
  return [
    layoutOutdoorSection(content),
    ...branches.map((branch, index) =>
      layoutBranchSection(branch, width, hasJoints, index === branches.length - 1),
    ),
  ];
}
