import { type ReactElement, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getCompleteness } from '../../domain/survey/completeness';
import { useVisit } from '../../store/useVisit';
import { CompletenessRing } from './CompletenessRing';
import { CompletenessSheet } from './CompletenessSheet';
import { VisitMenuSheet } from './VisitMenuSheet';

export function VisitHeader(): ReactElement {
  const visit = useVisit((current) => current);
  const completeness = getCompleteness(visit);
  const [openSheet, setOpenSheet] = useState<'completeness' | 'menu' | null>(null);
  const handleClose = (): void => setOpenSheet(null);

  return (
    <>
      <ScreenHeader title={visit.customerName} subtitle={visit.siteAddress}>
        <CompletenessRing completeness={completeness} onPress={() => setOpenSheet('completeness')} />
        <IconButton icon="more-vert" label="Visit menu" onPress={() => setOpenSheet('menu')} />
      </ScreenHeader>
      {openSheet === 'completeness' && (
        <CompletenessSheet completeness={completeness} onClose={handleClose} />
      )}
      {openSheet === 'menu' && <VisitMenuSheet visit={visit} onClose={handleClose} />}
    </>
  );
}
