import type { PricingSettings } from '../company/types';
import type { LimitCheck, LimitCode } from '../matching/types';
import type { ExtraMaterial } from '../materials/types';
import type { LinkTarget, PriceCategory, PriceUnit, SupplierPack } from '../prices/types';
import type { SurveyTarget } from '../survey/completeness';

export type QuoteLineKind = 'equipment' | 'material' | 'labour' | 'accessory' | 'extra_pipe' | 'custom';

export interface LineValues {
  sku: string | null;
  description: string;
  unit: PriceUnit;
  quantityMilli: number;
  unitPriceMinor: number;
}

export interface Markup {
  milliPercent: number;
  source: 'item' | 'default' | PriceCategory;
}

export interface LineEquipment {
  systemId: string;
  /** `null` for the outdoor unit. */
  indoorUnitId: string | null;
  /** The matched row's capacity. */
  capacityW: number | null;
  /** What the survey asks for: "Wall unit, 3.5 kW". */
  requirement: string;
}

export interface QuoteLine extends LineValues {
  sourceKey: string;
  kind: QuoteLineKind;
  totalMinor: number;
  /** Installer only. `null` when the line has no price row. */
  unitCostMinor: number | null;
  pricing: 'priced' | 'not_charged' | 'unpriced' | 'unmatched';
  /** Set on the lines of the survey's units. */
  equipment: LineEquipment | null;
  /** The rooms of an indoor unit, or the system of an outdoor unit or of extra pipework. Else blank. */
  location: string;
  /** Installer only. `null` when the line has no price row. */
  markup: Markup | null;
  /** Set when the supplier sells the row in another unit than `unit`. */
  pack?: SupplierPack;
  /** Installer only: sentences that explain the quantity or the match. */
  workings: string[];
  /** Set when the line has no price row and a link would give it one. */
  priceTarget: LinkTarget | null;
  /** The values without the installer's edit. `null` when the line is not edited. */
  calculated: LineValues | null;
}

export type CheckCode =
  | LimitCode
  | 'no_matching_unit'
  | 'unpriced_material'
  | 'missing_labour'
  | 'unit_without_room'
  | 'survey_incomplete'
  | 'quantity_not_measured'
  | 'unit_undersized'
  | 'zero_price'
  | 'override_needs_review'
  | 'edit_needs_review';

export interface FailedCheck {
  code: CheckCode;
  severity: 'error' | 'warning';
  message: string;
  /** The line that the remedies act on. */
  sourceKey: string | null;
  /** The part of the survey that can resolve the check. */
  surveyTarget: SurveyTarget | null;
}

/** One system against the limits of its outdoor unit. */
export interface SystemReport {
  systemId: string;
  name: string;
  /** The row that carries the limits: the outdoor unit or the set. */
  outdoorSku: string | null;
  /** The equipment line of that row. */
  outdoorSourceKey: string;
  limits: LimitCheck[];
  /** An estimate. `null` when the price list lacks a figure that it needs. */
  topUpGrams: number | null;
}

/** An edit or a swap that no calculated line takes any more. */
export interface OrphanedEdit {
  kind: 'line' | 'swap';
  sourceKey: string;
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
  /** Calculated lines that the installer removed. They are in neither `lines` nor `totals`. */
  removedLines: QuoteLine[];
  systems: SystemReport[];
  /** Information for the installer that fails no check. */
  notices: string[];
  orphanedEdits: OrphanedEdit[];
}

export type Discount = { kind: 'amount'; amountMinor: number } | { kind: 'percent'; milliPercent: number };

/** An absent field keeps its calculated value. A `unitPriceMinor` of 0 means "not charged". */
export type LineOverrides = Partial<Pick<LineValues, 'description' | 'quantityMilli' | 'unitPriceMinor'>>;

export interface LineEdit {
  overrides: LineOverrides;
  isRemoved: boolean;
  /** The calculated values when the edit was made or last confirmed. */
  baseline: LineValues;
}

export interface CustomLine extends LineValues {
  id: string;
  unitCostMinor: number | null;
}

export type VariantSettings = Pick<
  PricingSettings,
  'currency' | 'taxRateMilliPercent' | 'depositMilliPercent'
>;
export type ExtraPrice = Pick<ExtraMaterial, 'costMinor' | 'markupMilliPercent'>;

export interface VariantEdits {
  /** Price list SKU by the equipment line's `sourceKey`. */
  swaps: Record<string, string>;
  /** By `sourceKey`. */
  lines: Record<string, LineEdit>;
  customLines: CustomLine[];
  /** The settings that the installer changed on this variant. They survive a price update. */
  settings: Partial<VariantSettings>;
  /** By extra material ID: its price list row as of this variant's last price update. */
  extraPrices: Record<string, ExtraPrice>;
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
  /** By `sourceKey`: the calculated values that the installer last saw. Differences are highlighted. */
  reviewedLines: Record<string, LineValues>;
}
