import type { PriceCategory, PriceUnit } from '../prices/types';
import type { PipeSize } from '../survey/types';

export const materialKeys = [
  'pipe_pair',
  'branch_joint',
  'trunking',
  'trunking_bend',
  'interconnect_cable',
  'power_cable',
  'drain_hose',
  'condensate_pump',
  'duct',
  'vent',
  'plenum',
  'outdoor_bracket',
  'mounting_kit',
  'isolator',
] as const;
export type MaterialKey = (typeof materialKeys)[number];

export type MaterialGroup =
  | 'units'
  | 'pipe'
  | 'trunking'
  | 'cable'
  | 'drainage'
  | 'pumps'
  | 'ducting'
  | 'vents'
  | 'plenums'
  | 'supports'
  | 'accessories'
  | 'extras';

export interface MaterialLine {
  sourceKey: string;
  group: MaterialGroup;
  description: string;
  unit: PriceUnit;
  /** The override if there is one, else `calculatedQuantityMilli`. */
  quantityMilli: number;
  calculatedQuantityMilli: number;
  isOverridden: boolean;
  /** One line for the installer: "8 m + 10%, rounded up". */
  detail: string;
  /** One sentence per run, unit or system that contributes to `calculatedQuantityMilli`. */
  workings: string[];
  /** `null` on unit lines and extra materials, which take no override. */
  materialKey: MaterialKey | null;
  /** The survey's size, on pipe lines. */
  pipeSize: PipeSize | null;
}

export interface MaterialOverride {
  quantityMilli: number;
  /** The calculated quantity when the override was made. */
  calculatedQuantityMilli: number;
  description: string;
  materialKey: MaterialKey;
  pipeSize: PipeSize | null;
  /** The installer chose to keep the line although the survey no longer produces it. */
  isKept: boolean;
}

/** A line added to the schedule from the price list (`sku` set) or by hand. */
export interface ExtraMaterial {
  id: string;
  sku: string | null;
  description: string;
  category: PriceCategory;
  unit: PriceUnit;
  quantityMilli: number;
  costMinor: number;
  markupMilliPercent: number | null;
}

export interface MaterialEdits {
  /** By `sourceKey`. */
  overrides: Record<string, MaterialOverride>;
  extras: ExtraMaterial[];
}

export const emptyMaterialEdits: MaterialEdits = { overrides: {}, extras: [] };
