import { formatDecimal } from '../format';
import type { SiteLocation } from './types';

/** "53.80076, -1.54908". */
export function formatCoordinates({ latitude, longitude }: SiteLocation): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** "Accurate to 8 m", or "Approximate, within 2.4 km" for a fix that may not be at the site. */
export function describeAccuracy({ accuracyM }: SiteLocation): string {
  if (accuracyM === null) return 'Accuracy not reported';
  if (accuracyM <= 100) return `Accurate to ${Math.ceil(accuracyM)} m`;
  return `Approximate, within ${formatDecimal(Math.ceil(accuracyM / 100), 1)} km`;
}
