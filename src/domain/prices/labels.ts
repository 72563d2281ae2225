import { formatPipeSize } from '../format';
import type { MaterialTarget, PriceCategory, PriceKey, PriceUnit } from './types';

export const priceCategoryLabels: Record<PriceCategory, string> = {
  equipment: 'Equipment',
  material: 'Material',
  labour: 'Labour',
  accessory: 'Accessory',
  consumable: 'Consumable',
};

export const priceUnitLabels: Record<PriceUnit, string> = {
  each: 'each',
  m: 'per metre',
  hour: 'per hour',
  job: 'per job',
};

interface PriceKeyDefinition {
  label: string;
  /** The unit that the calculated quantity is in. */
  unit: PriceUnit;
  category: PriceCategory;
}

export const priceKeyDefinitions: Record<PriceKey, PriceKeyDefinition> = {
  pipe_pair: { label: 'Pipe pair', unit: 'm', category: 'material' },
  branch_joint: { label: 'Branch joint', unit: 'each', category: 'material' },
  trunking: { label: 'Trunking, 2 m length', unit: 'each', category: 'material' },
  trunking_bend: { label: 'Trunking bend', unit: 'each', category: 'material' },
  interconnect_cable: { label: 'Interconnect cable', unit: 'm', category: 'material' },
  power_cable: { label: 'Power cable', unit: 'm', category: 'material' },
  drain_hose: { label: 'Drain hose', unit: 'm', category: 'material' },
  condensate_pump: { label: 'Condensate pump', unit: 'each', category: 'material' },
  duct: { label: 'Duct', unit: 'm', category: 'material' },
  vent: { label: 'Vent', unit: 'each', category: 'material' },
  plenum: { label: 'Plenum', unit: 'each', category: 'material' },
  outdoor_bracket: { label: 'Outdoor bracket kit', unit: 'each', category: 'material' },
  mounting_kit: { label: 'Indoor mounting kit', unit: 'each', category: 'accessory' },
  isolator: { label: 'Isolator', unit: 'each', category: 'accessory' },
  extra_pipe: { label: 'Extra pipework', unit: 'm', category: 'material' },
};

/** `Pipe pair 1/4" + 3/8"`, "Isolator". */
export function formatTarget({ materialKey, pipeSize }: MaterialTarget): string {
  const { label } = priceKeyDefinitions[materialKey];
  return pipeSize ? `${label} ${formatPipeSize(pipeSize)}` : label;
}
