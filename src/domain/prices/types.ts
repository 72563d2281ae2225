import type { PricingSettings } from '../company/types';
import type { MaterialKey } from '../materials/types';
import type { PipeSize, SystemType, UnitType } from '../survey/types';

export const priceCategories = ['equipment', 'material', 'labour', 'accessory', 'consumable'] as const;
export type PriceCategory = (typeof priceCategories)[number];

export const priceUnits = ['each', 'm', 'hour', 'job'] as const;
export type PriceUnit = (typeof priceUnits)[number];

export type QuantityBasis = 'visit' | 'system' | 'indoor_unit' | 'pipe_metre';

export type PriceKey = MaterialKey | 'extra_pipe';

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
  materialKey?: PriceKey;
  quantityBasis?: QuantityBasis;
  quantityMilli?: number;
}

/** Mark-up by category, in thousandths of a percent. */
export type MarkupRules = Partial<Record<PriceCategory, number>>;

export type PriceField = keyof PriceItem;

/** The reason that one row was rejected. */
export interface RowError {
  /** Counts non-blank data rows from 1. */
  row: number;
  /** The row number that a spreadsheet shows. */
  line: number;
  /** The file's own heading, or `null` if the error concerns no column of the file. */
  column: string | null;
  message: string;
}

export interface PriceListContent {
  items: PriceItem[];
  markupRules: MarkupRules;
}

export interface ParsedPriceList extends PriceListContent {
  errors: RowError[];
}

/** What a list's equipment needs from its other rows. */
export interface EquipmentRange {
  /** One spelling of each equipment brand, in alphabetical order. */
  brands: string[];
  unitTypes: UnitType[];
  pipeSizes: PipeSize[];
}

/** The current list without its rows. Its size does not depend on the row count. */
export interface PriceListSummary extends EquipmentRange {
  id: string;
  /** The import number, from 1. */
  version: number;
  fileName: string;
  importedAt: number;
  itemCount: number;
  errorCount: number;
  markupRules: MarkupRules;
  /** Incremented each time the links are saved. */
  linksRevision: number;
}

export interface PriceItemFilter {
  searchText: string;
  categories: readonly PriceCategory[];
}

/** A material that a quote needs a price for. `pipeSize` is set for `pipe_pair` only. */
export interface MaterialTarget {
  materialKey: PriceKey;
  pipeSize?: PipeSize;
}

export type LinkTarget = MaterialTarget | { unitType: UnitType };

export type PriceSource =
  /** `packLengthMm` is the length of a coil or drum that prices a material measured in metres. */
  | { kind: 'item'; sku: string; packLengthMm?: number }
  /** A selling price, to which no mark-up is added. */
  | { kind: 'typed'; priceMinor: number };

export interface MaterialLink extends MaterialTarget {
  source: PriceSource;
  /** The normalized equipment brand that the linked row belongs to. Each brand can have its own link. */
  brandKey?: string;
}

/** The installer's additions to the price list. They refer to rows by SKU, so they outlive an import. */
export interface PriceLinks {
  materials: MaterialLink[];
  labourRate: PriceSource | null;
  /** Charged at `labourRate`, in place of the list's labour rows for that unit type. */
  labourHoursMilli: Partial<Record<UnitType, number>>;
}

export const emptyPriceLinks: PriceLinks = { materials: [], labourRate: null, labourHoursMilli: {} };

/** How the supplier sells a linked row that is quoted in another unit. */
export interface SupplierPack {
  unit: PriceUnit;
  /** The quoted quantity in one `unit`: 30,000 for a 30 m coil, 500 for a metre of 2 m trunking. */
  contentMilli: number;
}

export interface PriceBookItem extends PriceItem {
  /** The installer linked this row to its `materialKey`, so it takes precedence over other rows. */
  isLinked?: boolean;
  /** The installer typed the price or hours, so `sku` is no supplier's code and must not be shown. */
  hasInternalSku?: boolean;
  pack?: SupplierPack;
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
