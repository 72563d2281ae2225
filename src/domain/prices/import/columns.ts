import type { PriceCategory, PriceField, PriceItem } from '../types';
import {
  answerCell,
  capacityCell,
  createMeasureCell,
  createTermCell,
  pipeDiameterCell,
  priceCell,
  systemTypesCell,
  textCell,
  type CellType,
} from './cellTypes';
import { findCategory, findPriceKey, findQuantityBasis, findUnit, findUnitType } from './vocabulary';

export type FieldValues = Omit<Required<PriceItem>, 'category'> & { category: PriceCategory | 'markup' };

interface Column<Value> {
  /** The heading in exported files. */
  header: string;
  label: string;
  type: CellType<Value>;
  /** Other normalized headings, most specific first. */
  synonyms: string[];
}

function defineColumn<Value>(
  header: string,
  label: string,
  type: CellType<Value>,
  synonyms = '',
): Column<Value> {
  return { header, label, type, synonyms: synonyms.split(' ').filter(Boolean) };
}

const categoryCell = createTermCell(
  findCategory,
  'is not equipment, material, labour, accessory or consumable',
);
const unitCell = createTermCell(findUnit, 'is not each, m, hour or job');
const unitTypeCell = createTermCell(
  findUnitType,
  'is not wall, cassette, ducted, floor, outdoor_single, outdoor_multi or vrf_outdoor',
);
const priceKeyCell = createTermCell(findPriceKey, 'is not one of the keys in the starter file');
const basisCell = createTermCell(findQuantityBasis, 'is not visit, system, indoor_unit or pipe_metre');
const markupCell = createMeasureCell({ suffix: /%$/, min: -100, max: 10_000 });
const ratioCell = createMeasureCell({ suffix: /%$/, max: 1000 });
const lengthCell = createMeasureCell({ suffix: /m(et(re|er)s?)?$/i, max: 10_000 });
const portCountCell = createMeasureCell({ suffix: /(port|unit)s?$/i, decimalCount: 0, min: 1, max: 1000 });
const refrigerantCell = createMeasureCell({ suffix: /g(\/m)?$/i, max: 10_000 });
const quantityCell = createMeasureCell({ suffix: /h((ou)?rs?)?$/i, max: 100_000 });

/** In the order of exported files. */
export const columns: { [Field in PriceField]: Column<FieldValues[Field]> } = {
  sku: defineColumn(
    'sku',
    'SKU',
    textCell,
    'code productcode itemcode stockcode partnumber partno modelnumber modelno modelcode model',
  ),
  category: defineColumn('category', 'Category', categoryCell, 'productcategory itemcategory'),
  description: defineColumn(
    'description',
    'Description',
    textCell,
    'productdescription itemdescription desc productname itemname name',
  ),
  unit: defineColumn('unit', 'Sold by', unitCell, 'uom unitofmeasure soldby'),
  costMinor: defineColumn(
    'cost_price',
    'Cost price',
    priceCell,
    'cost unitcost netcost netprice nettprice tradeprice buyprice purchaseprice yourprice unitprice price',
  ),
  markupMilliPercent: defineColumn(
    'markup_pct',
    'Mark-up',
    markupCell,
    'markup markuppercent markuppercentage',
  ),
  brand: defineColumn('brand', 'Brand', textCell, 'manufacturer make'),
  unitType: defineColumn('unit_type', 'Unit type', unitTypeCell, 'equipmenttype'),
  capacityW: defineColumn(
    'capacity_kw',
    'Capacity',
    capacityCell,
    'coolingcapacitykw coolingkw coolingcapacity capacity kw capacityw coolingcapacityw coolingw capacitybtu capacitybtuh btu btuh',
  ),
  series: defineColumn('series', 'Series', textCell),
  systemTypes: defineColumn('system_types', 'System types', systemTypesCell, 'systemtype'),
  pairedSku: defineColumn('paired_sku', 'Paired outdoor unit', textCell, 'outdoorsku'),
  includesOutdoor: defineColumn('includes_outdoor', 'Includes outdoor unit', answerCell),
  liquidPipe: defineColumn('liquid_pipe', 'Liquid pipe', pipeDiameterCell, 'liquid liquidline'),
  gasPipe: defineColumn('gas_pipe', 'Gas pipe', pipeDiameterCell, 'gasline suctionline'),
  maxIndoorUnits: defineColumn('max_indoor_units', 'Most indoor units', portCountCell, 'ports'),
  prechargedMm: defineColumn('precharged_m', 'Pre-charged length', lengthCell, 'precharged prechargedlength'),
  minPipeMm: defineColumn('min_pipe_m', 'Shortest pipe run', lengthCell, 'minpipe minpipelength'),
  maxPipeMm: defineColumn('max_pipe_m', 'Longest pipe run', lengthCell, 'maxpipe maxpipelength'),
  maxTotalPipeMm: defineColumn('max_total_pipe_m', 'Most pipe in total', lengthCell, 'maxtotalpipe'),
  maxHeightMm: defineColumn('max_height_m', 'Greatest height difference', lengthCell, 'maxheight'),
  minRatioMilliPercent: defineColumn('min_ratio_pct', 'Lowest connection ratio', ratioCell, 'minratio'),
  maxRatioMilliPercent: defineColumn('max_ratio_pct', 'Highest connection ratio', ratioCell, 'maxratio'),
  refrigerantMgPerM: defineColumn(
    'refrigerant_g_per_m',
    'Refrigerant per metre',
    refrigerantCell,
    'refrigerantgm',
  ),
  materialKey: defineColumn('material_key', 'Material key', priceKeyCell),
  quantityBasis: defineColumn('quantity_basis', 'Quantity basis', basisCell),
  quantityMilli: defineColumn(
    'quantity',
    'Quantity or hours',
    quantityCell,
    'hours labourhours laborhours qty',
  ),
};

export const priceFields = Object.keys(columns) as PriceField[];
