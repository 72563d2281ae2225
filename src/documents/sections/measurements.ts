import { formatKilowatts, formatMetres } from '../../domain/format';

/** Printed for a value that was not measured or entered. */
export const MISSING_VALUE = '–';

export function formatLength(lengthMm: number | null): string {
  return lengthMm === null ? MISSING_VALUE : formatMetres(lengthMm);
}

export function formatCapacity(capacityW: number | null): string {
  return capacityW === null ? MISSING_VALUE : formatKilowatts(capacityW);
}
