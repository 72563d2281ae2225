import type { PriceUnit } from '../prices/types';

export type QuoteLineKind = 'equipment' | 'material' | 'labour' | 'accessory' | 'extra_pipe' | 'custom';

export interface QuoteLine {
  sourceKey: string;
  kind: QuoteLineKind;
  sku: string | null;
  description: string;
  unit: PriceUnit;
  quantityMilli: number;
  unitPriceMinor: number;
  totalMinor: number;
  /** Installer only. `null` when the line has no price row. */
  unitCostMinor: number | null;
  pricing: 'priced' | 'not_charged' | 'unpriced' | 'unmatched';
  /** Set on equipment lines. `indoorUnitId` is `null` for the outdoor unit. */
  equipment: { systemId: string; indoorUnitId: string | null; capacityW: number | null } | null;
}

export type CheckCode =
  | 'no_matching_unit'
  | 'unpriced_material'
  | 'missing_labour'
  | 'unit_without_room'
  | 'too_many_indoor_units'
  | 'pipe_length_exceeded'
  | 'total_pipe_length_exceeded'
  | 'height_difference_exceeded'
  | 'pipe_length_below_minimum'
  | 'connection_ratio_out_of_range';

export interface FailedCheck {
  code: CheckCode;
  severity: 'error' | 'warning';
  message: string;
}

export interface QuoteTotals {
  /** The sum of the lines, before the discount. */
  subtotalMinor: number;
  discountMinor: number;
  taxMinor: number;
  totalMinor: number;
  depositMinor: number;
  balanceMinor: number;
}

/** Calculated from the survey, the price book and the edits. Stored so that opening needs no prices. */
export interface VariantResult {
  lines: QuoteLine[];
  failedChecks: FailedCheck[];
  isComplete: boolean;
  totals: QuoteTotals;
}

export type Discount = { kind: 'amount'; amountMinor: number } | { kind: 'percent'; milliPercent: number };

export interface VariantEdits {
  /** Price list SKU by the equipment line's `sourceKey`. */
  swaps: Record<string, string>;
}

export interface QuoteVariant {
  id: string;
  brand: string;
  isOffered: boolean;
  priceBookId: string;
  currency: string;
  taxName: string;
  taxRateMilliPercent: number;
  depositMilliPercent: number;
  discount: Discount | null;
  edits: VariantEdits;
  result: VariantResult;
}
