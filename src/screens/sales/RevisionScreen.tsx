import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { documentKindLabels } from '../../documents/documentNames';
import { formatDateTime } from '../../domain/dates';
import { formatMoney, formatQuantity } from '../../domain/format';
import { groupQuoteLines } from '../../domain/quote/groupLines';
import { getRevisionVariant } from '../../domain/sales/quotation';
import { describeRevision } from '../../domain/sales/quoteProgress';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { VariantSummary } from './VariantSummary';

export function RevisionScreen({ navigation, route }: ScreenProps<'Revision'>): ReactElement {
  const { visitId, revisionId } = route.params;
  const revision = useVisit((visit) => visit.revisions.find(({ id }) => id === revisionId));
  if (!revision) throw new Error(`Revision not found: id=${revisionId}`);
  const documents = useVisit((visit) => visit.documents).filter(
    (document) => document.isFrozen && document.revisionNumber === revision.quotation.revisionNumber,
  );
  const { title, detail } = describeRevision(revision, useToday());
  const variant = getRevisionVariant(revision);
  const { currency, result } = variant;

  return (
    <ScreenLayout header={<ScreenHeader title={title} subtitle={detail} />} showsReadOnlyNotice={false}>
      <VariantSummary variant={variant} />
      {documents.length > 0 && (
        <Section title="As the customer saw it">
          <RowGroup>
            {documents.map((document) => (
              <ListRow
                key={document.id}
                icon="picture-as-pdf"
                title={documentKindLabels[document.kind]}
                detail={formatDateTime(document.createdAt)}
                onPress={() => navigation.navigate('DocumentPreview', { visitId, documentId: document.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {groupQuoteLines(result.lines).map((section) => (
        <Section key={section.kind} title={section.title} value={formatMoney(section.totalMinor, currency)}>
          <RowGroup>
            {section.lines.map((line) => (
              <ListRow
                key={line.sourceKey}
                title={line.description}
                detail={
                  line.location ||
                  `${formatQuantity(line.quantityMilli, line.unit)} × ${formatMoney(line.unitPriceMinor, currency)}`
                }
                value={formatMoney(line.totalMinor, currency)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <RowGroup>
        <ListRow title="Subtotal" value={formatMoney(result.totals.subtotalMinor, currency)} />
        {result.totals.discountMinor > 0 && (
          <ListRow title="Discount" value={formatMoney(-result.totals.discountMinor, currency)} />
        )}
      </RowGroup>
    </ScreenLayout>
  );
}
