import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '../../components/RowGroup';
import { getQuoteProgress } from '../../domain/sales/quoteProgress';
import { useToday } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { ProgressRow } from './ProgressRow';

/** The quote's number, revision and stage, which opens its history. Absent until the quote has a number. */
export function QuoteStatusCard(): ReactElement | null {
  const navigation = useNavigation();
  const visit = useVisit((current) => current);
  const today = useToday();
  if (visit.quoteNumber === null) return null;
  return (
    <RowGroup>
      <ProgressRow
        progress={getQuoteProgress(visit, today)}
        onPress={() => navigation.navigate('QuoteHistory', { visitId: visit.id })}
      />
    </RowGroup>
  );
}
