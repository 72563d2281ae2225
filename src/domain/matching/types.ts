import type { SystemPlan, UnitPlan } from '../capacity/systemPlans';
import type { PriceBookItem } from '../prices/types';
import type { UnitType } from '../survey/types';

export interface EquipmentItem extends PriceBookItem {
  unitType: UnitType;
  capacityW: number;
}

export type LimitCode =
  | 'too_many_indoor_units'
  | 'pipe_length_exceeded'
  | 'total_pipe_length_exceeded'
  | 'height_difference_exceeded'
  | 'pipe_length_below_minimum'
  | 'connection_ratio_out_of_range';

/** `value`, `min` and `max` are a count, millimetres or thousandths of a percent, according to `code`. */
export interface LimitCheck {
  code: LimitCode;
  value: number;
  min: number | null;
  max: number | null;
  /** `not_checked` when the limit is blank, or `value` is within it but not fully measured. */
  status: 'passed' | 'failed' | 'not_checked';
}

export interface UnitMatch {
  sourceKey: string;
  item: EquipmentItem | null;
  isSwapped: boolean;
  /** Why this row was chosen, or why none was, in the installer's words. */
  reason: string;
}

export interface IndoorMatch extends UnitMatch {
  plan: UnitPlan;
  /** The matched capacity, else the required capacity. */
  capacityW: number | null;
}

/** A system as its limits see it. Lengths are as measured, and an unmeasured run counts as zero. */
export interface SystemMeasurements {
  unitCount: number;
  /** The summed capacity of the matched indoor units. */
  connectedW: number;
  farthestMm: number;
  nearestMm: number;
  totalMm: number;
  heightMm: number;
  hasAllCapacities: boolean;
  hasAllLengths: boolean;
  hasAllHeights: boolean;
}

export interface SystemMatch {
  plan: SystemPlan;
  indoorMatches: IndoorMatch[];
  /** `null` when the indoor row is a set. */
  outdoorMatch: UnitMatch | null;
  /** The row that carries the outdoor figures: the outdoor unit or the set. */
  outdoorItem: EquipmentItem | null;
  measurements: SystemMeasurements;
}
