import type { ComponentProps, ReactElement } from 'react';

import { Pill } from '../../components/Pill';
import type { QuoteStage } from '../../domain/sales/quoteProgress';

const stagePills: Record<QuoteStage, ComponentProps<typeof Pill>> = {
  unsent: { label: 'Not sent', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'blue' },
  expired: { label: 'Expired', tone: 'amber', icon: 'schedule' },
  accepted: { label: 'Accepted', tone: 'green', icon: 'check' },
  declined: { label: 'Declined', tone: 'red' },
};

export function StagePill({ stage }: { stage: QuoteStage }): ReactElement {
  return <Pill {...stagePills[stage]} />;
}
