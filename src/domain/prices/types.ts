import type { PricingSettings } from '../company/types';
import type { MaterialKey } from '../materials/types';
import type { SystemType, UnitType } from '../survey/types';

export const priceCategories = ['equipment', 'material', 'labour', 'accessory', 'consumable'] as const;
export type PriceCategory = (typeof priceCategories)[number];

export const priceUnits = ['each', 'm', 'hour', 'job'] as const;
export type PriceUnit = (typeof priceUnits)[number];

export const quantityBases = ['visit', 'system', 'indoor_unit', 'pipe_metre'] as const;
export type QuantityBasis = (typeof quantityBases)[number];

/** One price list row. An absent field was a blank cell. */
export interface PriceItem {
  sku: string;
  category: PriceCategory;
  description: string;
  unit: PriceUnit;
  costMinor: number;
  markupMilliPercent?: number;
  brand?: string;
  unitType?: UnitType;
  capacityW?: number;
  series?: string;
  systemTypes?: SystemType[];
  pairedSku?: string;
  includesOutdoor?: boolean;
  liquidPipe?: string;
  gasPipe?: string;
  maxIndoorUnits?: number;
  prechargedMm?: number;
  minPipeMm?: number;
  maxPipeMm?: number;
  maxTotalPipeMm?: number;
  maxHeightMm?: number;
  minRatioMilliPercent?: number;
  maxRatioMilliPercent?: number;
  refrigerantMgPerM?: number;
  materialKey?: MaterialKey | 'extra_pipe';
  quantityBasis?: QuantityBasis;
  quantityMilli?: number;
}

/** Mark-up by category, in thousandths of a percent. */
export type MarkupRules = Partial<Record<PriceCategory, number>>;

export interface PriceBookItem extends PriceItem {
  /** The installer linked this row to its `materialKey`, so it takes precedence over other rows. */
  isLinked?: boolean;
}

/**
 * An immutable snapshot of everything that prices one brand. A variant references its price book,
 * so a later import or settings change cannot alter it.
 */
export interface PriceBook {
  id: string;
  brand: string;
  priceListVersion: number;
  settings: PricingSettings;
  markupRules: MarkupRules;
  /** The brand's equipment, plus keyed and automatic rows of this brand or of none, links applied. */
  items: PriceBookItem[];
}
