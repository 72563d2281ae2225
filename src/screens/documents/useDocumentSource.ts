import { useMemo } from 'react';

import type { DocumentSource } from '../../documents/documentContent';
import { useCompany, useToday } from '../../store/context';
import { useVisit } from '../../store/useVisit';

export function useDocumentSource(): DocumentSource {
  const visit = useVisit((openVisit) => openVisit);
  const company = useCompany((state) => state.company);
  const today = useToday();
  return useMemo(() => ({ visit, company, today }), [visit, company, today]);
}
