import type { DiagramContent } from './content';
import {
  centerText,
  createBranchShapes,
  createOutdoorUnit,
  createPipe,
  createText,
  measureUnitBox,
  OUTDOOR_UNIT_HEIGHT,
  OUTDOOR_UNIT_WIDTH,
  RUN_LABEL_WIDTH,
  titleFont,
} from './shapes';
import type { DiagramSection } from './types';

const ROW_GAP = 12;
const PORT_GAP = 8;
const BEND_GAP = 7;
const CAPACITY_LABEL_HEIGHT = 20;

/** The outdoor unit at the left, with a separate pipe from one of its ports to each indoor unit. */
export function layoutFan({ capacity, branches }: DiagramContent, width: number): DiagramSection {
  const labelLeft =
    OUTDOOR_UNIT_WIDTH + (branches.length > 1 ? Math.ceil(branches.length / 2) * BEND_GAP + 2 : 0);
  const boxX = Math.max(labelLeft + RUN_LABEL_WIDTH, Math.round(width * 0.54));
  const boxes = branches.map((branch) => measureUnitBox(branch, width - boxX));
  // Rows of equal height keep the pipes symmetric about the outdoor unit, so that none cross.
  const rowHeight = Math.max(0, ...boxes.map((box) => box.height)) + ROW_GAP;
  const height = Math.max(boxes.length * rowHeight, OUTDOOR_UNIT_HEIGHT + 2 * CAPACITY_LABEL_HEIGHT);
  const centerY = height / 2;
  const middleIndex = (boxes.length - 1) / 2;

  const branchShapes = boxes.flatMap((box, index) => {
    const offset = index - middleIndex;
    const rowY = centerY + offset * rowHeight;
    const bendX = OUTDOOR_UNIT_WIDTH + (middleIndex - Math.abs(offset) + 1) * BEND_GAP + 2;
    return [
      createPipe(`M${OUTDOOR_UNIT_WIDTH} ${centerY + offset * PORT_GAP}H${bendX}V${rowY}H${boxX}`),
      ...createBranchShapes(box, labelLeft, boxX, rowY),
    ];
  });
  const capacityY = centerY + OUTDOOR_UNIT_HEIGHT / 2 + 16;
  return {
    height,
    shapes: [
      ...branchShapes,
      ...createOutdoorUnit(centerY - OUTDOOR_UNIT_HEIGHT / 2),
      centerText(createText(capacity, OUTDOOR_UNIT_WIDTH / 2, capacityY, titleFont, 'ink')),
    ],
  };
}
