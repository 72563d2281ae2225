import { formatCount, formatDecimal, formatMetres, formatPercent } from '../format';
import { MILLI, scaleRounded } from '../numbers';
import type { LimitCheck, LimitCode } from './types';

export const limitLabels: Record<LimitCode, string> = {
  too_many_indoor_units: 'Ports used',
  connection_ratio_out_of_range: 'Connection ratio',
  pipe_length_exceeded: 'Longest route',
  total_pipe_length_exceeded: 'Total pipe',
  height_difference_exceeded: 'Height difference',
  pipe_length_below_minimum: 'Shortest route',
};

/** Whole percent, with a decimal only where a failed ratio would otherwise read as its limit. */
function formatRatio({ value, min, max, status }: LimitCheck): string {
  const wholeMilliPercent = scaleRounded(value, 1, MILLI) * MILLI;
  const readsAsLimit = status === 'failed' && (wholeMilliPercent === min || wholeMilliPercent === max);
  return formatPercent(readsAsLimit ? scaleRounded(value, 1, 10) * 10 : wholeMilliPercent);
}

/** "15 of 25 m", "94% (80–130%)". A blank limit leaves only the measured value. */
export function formatLimitFigures(check: LimitCheck): string {
  const { code, value, min, max } = check;
  switch (code) {
    case 'too_many_indoor_units':
      return max === null ? formatCount(value, 'unit') : `${value} of ${max}`;
    case 'connection_ratio_out_of_range':
      return `${formatRatio(check)} (${formatDecimal(min ?? 0, 3)}–${formatPercent(max ?? 0)})`;
    case 'pipe_length_below_minimum':
      return min === null ? formatMetres(value) : `${formatMetres(value)} (min ${formatMetres(min)})`;
    default:
      if (max === null) return formatMetres(value);
      return value > max
        ? `${formatMetres(value)} (max ${formatMetres(max)})`
        : `${formatDecimal(value, 3)} of ${formatMetres(max)}`;
  }
}

/** A clause with the figures of a failed check against the row `sku`. */
export function describeFailedLimit(check: LimitCheck, sku: string): string {
  const { code, value } = check;
  const min = check.min ?? 0;
  const max = check.max ?? 0;
  switch (code) {
    case 'too_many_indoor_units':
      return `${value} indoor units, but ${sku} takes ${max}.`;
    case 'connection_ratio_out_of_range':
      return `${formatRatio(check)} connected, but ${sku} works between ${formatPercent(min)} and ${formatPercent(max)}.`;
    case 'pipe_length_exceeded':
      return `the longest route is ${formatMetres(value)}, but ${sku} allows ${formatMetres(max)}.`;
    case 'total_pipe_length_exceeded':
      return `the pipe totals ${formatMetres(value)}, but ${sku} allows ${formatMetres(max)}.`;
    case 'height_difference_exceeded':
      return `the height difference is ${formatMetres(value)}, but ${sku} allows ${formatMetres(max)}.`;
    case 'pipe_length_below_minimum':
      return `the shortest route is ${formatMetres(value)}, but ${sku} needs at least ${formatMetres(min)}.`;
  }
}

/** A few words for a pill: "Over the 130% limit". */
export function summarizeFailedLimit({ code, value, ...limits }: LimitCheck): string {
  const min = limits.min ?? 0;
  const max = limits.max ?? 0;
  switch (code) {
    case 'too_many_indoor_units':
      return `Only ${formatCount(max, 'port')}`;
    case 'connection_ratio_out_of_range':
      return value >= max
        ? `Over the ${formatPercent(max)} limit`
        : `Under the ${formatPercent(min)} minimum`;
    case 'pipe_length_exceeded':
      return `Route over ${formatMetres(max)}`;
    case 'total_pipe_length_exceeded':
      return `Total pipe over ${formatMetres(max)}`;
    case 'height_difference_exceeded':
      return `Height over ${formatMetres(max)}`;
    case 'pipe_length_below_minimum':
      return `Route under ${formatMetres(min)}`;
  }
}

/** How much of its maximum a check uses. `null` for a check that has no maximum. */
export function getLimitFraction({ value, max }: LimitCheck): number | null {
  if (max === null) return null;
  return max === 0 ? Math.sign(value) : value / max;
}

/** "3 of 4 ports · 94% connected". Blank for a system with one indoor unit. */
export function describeConnection(checks: readonly LimitCheck[]): string {
  return checks
    .flatMap((check) => {
      if (check.code === 'connection_ratio_out_of_range') return [`${formatRatio(check)} connected`];
      return check.code === 'too_many_indoor_units' && check.max !== null
        ? [`${check.value} of ${check.max} ports`]
        : [];
    })
    .join(' · ');
}
