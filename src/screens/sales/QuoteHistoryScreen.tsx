import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { formatLongDate } from '../../domain/dates';
import { formatMoney } from '../../domain/format';
import { listHistory } from '../../domain/sales/history';
import { getRevisionVariant } from '../../domain/sales/quotation';
import { getQuoteProgress } from '../../domain/sales/quoteProgress';
import type { ScreenProps } from '../../navigation/routes';
import { useIsReadOnly, useToday } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { HistoryTimeline } from './HistoryTimeline';
import { ProgressRow } from './ProgressRow';
import { ReplyActions } from './ReplyActions';

export function QuoteHistoryScreen({ navigation }: ScreenProps<'QuoteHistory'>): ReactElement {
  const visit = useVisit((current) => current);
  const progress = getQuoteProgress(visit, useToday());
  const isReadOnly = useIsReadOnly();

  return (
    <ScreenLayout header={<ScreenHeader title="History" subtitle={visit.customerName} />}>
      <RowGroup>
        <ProgressRow progress={progress} />
      </RowGroup>
      {visit.variants.length > 0 && !isReadOnly && <ReplyActions stage={progress.stage} />}
      {visit.revisions.length > 0 && (
        <Section title="Revisions">
          <RowGroup>
            {[...visit.revisions].reverse().map((revision) => {
              const { brand, currency, result } = getRevisionVariant(revision);
              return (
                <ListRow
                  key={revision.id}
                  icon="lock"
                  title={`Revision ${revision.quotation.revisionNumber}`}
                  detail={`${brand} · ${formatLongDate(revision.quotation.issueDate)}`}
                  value={formatMoney(result.totals.totalMinor, currency)}
                  onPress={() =>
                    navigation.navigate('Revision', { visitId: visit.id, revisionId: revision.id })
                  }
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
      <Section title="Timeline">
        <HistoryTimeline entries={listHistory(visit)} />
      </Section>
    </ScreenLayout>
  );
}
