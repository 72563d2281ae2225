import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { useVisit } from '../../store/useVisit';

export function VisitHeader(): ReactElement {
  const customerName = useVisit((visit) => visit.customerName);
  const siteAddress = useVisit((visit) => visit.siteAddress);
  return <ScreenHeader title={customerName} subtitle={siteAddress} />;
}
