import type { PipeSize } from '../survey/types';

const pipeSizeTable: { maxCapacityW: number; size: PipeSize }[] = [
  { maxCapacityW: 2500, size: { liquid: '1/4', gas: '3/8' } },
  { maxCapacityW: 5000, size: { liquid: '1/4', gas: '1/2' } },
  { maxCapacityW: 7100, size: { liquid: '3/8', gas: '5/8' } },
];
const largestPipeSize: PipeSize = { liquid: '3/8', gas: '3/4' };

export function selectPipeSize(capacityW: number): PipeSize {
  return pipeSizeTable.find((row) => capacityW <= row.maxCapacityW)?.size ?? largestPipeSize;
}

export function getPipeSizeKey(size: PipeSize): string {
  return `${size.liquid}+${size.gas}`;
}
