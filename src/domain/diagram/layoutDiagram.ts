import type { UnitCapacities } from '../capacity/unitCapacity';
import type { System } from '../survey/types';
import { describeContent, getDiagramContent } from './content';
import { layoutFan } from './fanLayout';
import { layoutTrunk } from './trunkLayout';
import type { Diagram } from './types';

export const MIN_DIAGRAM_WIDTH = 220;

const MIN_FAN_WIDTH = 280;
const MAX_FAN_UNIT_COUNT = 5;

/** The pipework of `system` in points. Text keeps its size at any `width` from `MIN_DIAGRAM_WIDTH`. */
export function layoutDiagram(system: System, capacities: UnitCapacities, width: number): Diagram {
  const content = getDiagramContent(system, capacities);
  const isFan = !content.main && content.branches.length <= MAX_FAN_UNIT_COUNT && width >= MIN_FAN_WIDTH;
  return {
    width,
    sections: isFan ? [layoutFan(content, width)] : layoutTrunk(content, width),
    description: describeContent(content),
  };
}
