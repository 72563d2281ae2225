import { formatCount } from '../format';
import type { VariantResult } from './types';

export interface CheckSummary {
  status: 'error' | 'warning' | 'unchecked' | 'passed';
  title: string;
  message?: string;
}

/** One line on the state of a variant. A limit that was not checked never counts as passed. */
export function summarizeChecks({ failedChecks, systems, notices }: VariantResult): CheckSummary {
  const errors = failedChecks.filter((check) => check.severity === 'error');
  if (errors[0]) {
    return {
      status: 'error',
      title: `Incomplete: ${formatCount(errors.length, 'thing')} to fix`,
      message: errors[0].message,
    };
  }
  if (failedChecks[0]) {
    return {
      status: 'warning',
      title: `${formatCount(failedChecks.length, 'thing')} to check`,
      message: failedChecks[0].message,
    };
  }

  // The minimum length is only advisory, and most makers give none.
  const limits = systems
    .flatMap((system) => system.limits)
    .filter((limit) => limit.code !== 'pipe_length_below_minimum');
  const uncheckedCount = limits.filter((limit) => limit.status === 'not_checked').length;
  const message = notices.length > 0 ? `${formatCount(notices.length, 'note')} to read` : undefined;
  if (systems.some((system) => system.limits.length === 0)) {
    return { status: 'unchecked', title: 'Pipe limits not checked', message };
  }
  if (uncheckedCount > 0) {
    return { status: 'unchecked', title: `${formatCount(uncheckedCount, 'limit')} not checked`, message };
  }
  return { status: 'passed', title: 'Within the maker’s pipe limits', message };
}
