import { formatLongDate, toIsoDate } from '../dates';
import { formatCount } from '../format';
import { planLabels } from './plans';
import type { Access } from './types';

export interface AccessDescription {
  /** "Free trial", "Annual plan". */
  plan: string;
  /** "23 days left", "Active". */
  status: string;
  explanation: string;
}

export function describeAccess(access: Access): AccessDescription {
  switch (access.state) {
    case 'trial':
      return {
        plan: 'Free trial',
        status: `${formatCount(access.daysLeft, 'day')} left`,
        explanation: 'After that you can still view and share everything.',
      };
    case 'active':
      return {
        plan: access.plan ? `${planLabels[access.plan].name} plan` : 'Subscription',
        status: 'Active',
        explanation: access.expiresAt
          ? `Paid up to ${formatLongDate(toIsoDate(access.expiresAt))}.`
          : 'Thank you for subscribing.',
      };
    case 'expired':
      return {
        plan: 'View only',
        status: access.endedPeriod === 'trial' ? 'Trial ended' : 'Plan ended',
        explanation: 'Your work is safe. Subscribe to create and edit again.',
      };
  }
}
