import { TRUNKING_LENGTH_MM } from '../materials/measureMaterials';
import { MILLI, scaleRounded } from '../numbers';
import type { PriceBookItem, PriceItem, PriceKey, PriceUnit, SupplierPack } from './types';

function getSupplierPack(
  materialKey: PriceKey,
  unit: PriceUnit,
  packLengthMm: number,
): SupplierPack | undefined {
  if (unit === 'm') {
    const contentMilli = scaleRounded(MILLI, MILLI, TRUNKING_LENGTH_MM);
    return materialKey === 'trunking' ? { unit, contentMilli } : undefined;
  }
  // A pack length of one metre means that the row is priced by the metre, whatever its unit says.
  return packLengthMm === MILLI ? undefined : { unit, contentMilli: packLengthMm };
}

/** The cost of one of what `materialKey` counts, from a row that may be sold by the coil or by the metre. */
export function convertToCountedUnit(
  materialKey: PriceKey,
  item: PriceItem,
  packLengthMm = MILLI,
): Pick<PriceBookItem, 'costMinor' | 'pack'> {
  const pack = getSupplierPack(materialKey, item.unit, packLengthMm);
  return { costMinor: scaleRounded(item.costMinor, MILLI, pack?.contentMilli ?? MILLI), pack };
}
