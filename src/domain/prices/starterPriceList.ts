import { formatKilowatts } from '../format';
import { unitTypeLabels } from '../labels';
import { MILLI } from '../numbers';
import { selectPipeSize } from '../pipes/pipeSizes';
import type { UnitType } from '../survey/types';
import { unitTypes } from './equipmentRange';
import { formatTarget, priceKeyDefinitions } from './labels';
import type { MaterialTarget, PriceItem, PriceKey, PriceListContent } from './types';

export const STARTER_FILE_NAME = 'Example prices.csv';

/** Brand, SKUs and descriptions all say "example", so a quote priced from them cannot pass as real. */
export const EXAMPLE_BRAND = 'Example brand';

const splitCapacitiesKw = [2.5, 3.5, 5, 7.1, 10, 12.5];

/** Cost = `baseCost` + `costPerKw` × capacity, rounded to ten, in major currency units. */
const equipmentRanges: Record<UnitType, { capacitiesKw: number[]; baseCost: number; costPerKw: number }> = {
  wall: { capacitiesKw: [2, 2.5, 3.5, 5, 7.1], baseCost: 150, costPerKw: 50 },
  cassette: { capacitiesKw: splitCapacitiesKw, baseCost: 400, costPerKw: 50 },
  ducted: { capacitiesKw: splitCapacitiesKw, baseCost: 400, costPerKw: 60 },
  floor: { capacitiesKw: [2.5, 3.5, 5], baseCost: 300, costPerKw: 50 },
  outdoor_single: { capacitiesKw: splitCapacitiesKw, baseCost: 200, costPerKw: 100 },
  outdoor_multi: { capacitiesKw: [5, 8, 10], baseCost: 300, costPerKw: 150 },
  vrf_outdoor: { capacitiesKw: [14, 22.4, 28], baseCost: 1000, costPerKw: 180 },
};

const materialCostsMinor: Record<Exclude<PriceKey, 'pipe_pair'>, number> = {
  branch_joint: 6000,
  trunking: 1000,
  trunking_bend: 400,
  interconnect_cable: 150,
  power_cable: 200,
  drain_hose: 100,
  condensate_pump: 6000,
  duct: 500,
  vent: 2000,
  plenum: 8000,
  outdoor_bracket: 3000,
  mounting_kit: 1000,
  isolator: 1500,
  extra_pipe: 1000,
};

const pipePairs = [
  { capacityW: 2500, costMinor: 700, refrigerantMgPerM: 20_000 },
  { capacityW: 5000, costMinor: 900, refrigerantMgPerM: 20_000 },
  { capacityW: 7100, costMinor: 1200, refrigerantMgPerM: 60_000 },
  { capacityW: 10_000, costMinor: 1500, refrigerantMgPerM: 60_000 },
];

const labourHours: Record<UnitType, number> = {
  wall: 4,
  cassette: 6,
  ducted: 12,
  floor: 4,
  outdoor_single: 2,
  outdoor_multi: 4,
  vrf_outdoor: 10,
};

function createExample(code: string, name: string, item: Omit<PriceItem, 'sku' | 'description'>): PriceItem {
  return {
    sku: `EXAMPLE-${code.toUpperCase().replace(/_/g, '-')}`,
    description: `${name} (example price)`,
    ...item,
  };
}

function getOutdoorLimits(unitType: UnitType, capacityKw: number): Partial<PriceItem> {
  const maxIndoorUnits = Math.floor(capacityKw / 2);
  const splitLimits = { maxPipeMm: 25_000, maxHeightMm: 15_000, refrigerantMgPerM: 20_000 };
  switch (unitType) {
    case 'outdoor_single':
      return { ...splitLimits, prechargedMm: 7500, minPipeMm: 3000 };
    case 'outdoor_multi':
      return { ...splitLimits, maxIndoorUnits, prechargedMm: 30_000, maxTotalPipeMm: 70_000 };
    case 'vrf_outdoor':
      return {
        maxIndoorUnits,
        prechargedMm: 0,
        maxPipeMm: 120_000,
        maxTotalPipeMm: 300_000,
        maxHeightMm: 40_000,
        minRatioMilliPercent: 50_000,
        maxRatioMilliPercent: 130_000,
      };
    default:
      return {};
  }
}

function createEquipment(unitType: UnitType): PriceItem[] {
  const { capacitiesKw, baseCost, costPerKw } = equipmentRanges[unitType];
  return capacitiesKw.map((capacityKw) => {
    const capacityW = Math.round(capacityKw * MILLI);
    return createExample(
      `${unitType}-${capacityW / 100}`,
      `${unitTypeLabels[unitType]} ${formatKilowatts(capacityW)}`,
      {
        category: 'equipment',
        unit: 'each',
        costMinor: Math.round((baseCost + costPerKw * capacityKw) / 10) * 1000,
        brand: EXAMPLE_BRAND,
        unitType,
        capacityW,
        ...getOutdoorLimits(unitType, capacityKw),
      },
    );
  });
}

function createMaterial(code: string, target: MaterialTarget, costMinor: number): PriceItem {
  const { category, unit } = priceKeyDefinitions[target.materialKey];
  return createExample(code, formatTarget(target), {
    category,
    unit,
    costMinor,
    materialKey: target.materialKey,
  });
}

function createPipePairs(): PriceItem[] {
  return pipePairs.map(({ capacityW, costMinor, refrigerantMgPerM }, index) => {
    const pipeSize = selectPipeSize(capacityW);
    const item = createMaterial(`pipe-${index + 1}`, { materialKey: 'pipe_pair', pipeSize }, costMinor);
    return { ...item, liquidPipe: pipeSize.liquid, gasPipe: pipeSize.gas, refrigerantMgPerM };
  });
}

function createLabour(unitType: UnitType): PriceItem {
  return createExample(`labour-${unitType}`, `${unitTypeLabels[unitType]} installation`, {
    category: 'labour',
    unit: 'hour',
    costMinor: 5000,
    unitType,
    quantityMilli: labourHours[unitType] * MILLI,
  });
}

/** A complete list at invented prices, with every unit type and material key, for the installer to edit. */
export function createStarterPriceList(): PriceListContent {
  const materialKeys = Object.keys(materialCostsMinor) as (keyof typeof materialCostsMinor)[];
  return {
    markupRules: { equipment: 30_000, material: 40_000, labour: 0 },
    items: [
      ...unitTypes.flatMap(createEquipment),
      ...createPipePairs(),
      ...materialKeys.map((materialKey) =>
        createMaterial(materialKey, { materialKey }, materialCostsMinor[materialKey]),
      ),
      ...unitTypes.map(createLabour),
      createExample('commissioning', 'Pressure test and commissioning', {
        category: 'labour',
        unit: 'job',
        costMinor: 8000,
        quantityBasis: 'system',
      }),
      createExample('sundries', 'Sealant, tape and fixings', {
        category: 'consumable',
        unit: 'job',
        costMinor: 2000,
        quantityBasis: 'visit',
      }),
    ],
  };
}
