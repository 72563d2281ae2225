import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useTask } from '../../components/useTask';
import { listAcceptableVariants } from '../../domain/sales/comparison';
import { getCurrentRevision, isSigned } from '../../domain/sales/quotation';
import type { QuoteStage } from '../../domain/sales/quoteProgress';
import { useFeedback, useStores } from '../../store/context';
import { useVisit, useVisitId } from '../../store/useVisit';
import { AcceptanceSheet } from './AcceptanceSheet';

/** Records by hand what the customer answered, or starts the next revision. */
export function ReplyActions({ stage }: { stage: QuoteStage }): ReactElement {
  const { sales } = useStores();
  const { confirm } = useFeedback();
  const visitId = useVisitId();
  const variants = listAcceptableVariants(useVisit((visit) => visit.variants));
  // A signature is never overwritten. A later change of mind belongs to the next revision.
  const canDecline = useVisit((visit) => !isSigned(getCurrentRevision(visit))) && stage !== 'declined';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { errorMessage, runTask } = useTask();

  function handleAccept(variantId: string): void {
    setIsSheetOpen(false);
    runTask(() => sales.acceptQuote(visitId, variantId, null));
  }

  async function declineQuote(): Promise<void> {
    const message = 'The quote stays in the history, and you can still revise it or mark it as accepted.';
    if (await confirm({ title: 'Mark as declined?', message, confirmLabel: 'Mark as declined' }))
      await sales.declineQuote(visitId);
  }

  async function reviseQuote(): Promise<void> {
    const message =
      'The current revision stays as it is. The new one takes today’s date and your current terms.';
    if (await confirm({ title: 'Start a new revision?', message, confirmLabel: 'Start revision' }))
      await sales.reviseQuote(visitId);
  }

  return (
    <Section title="What happened next">
      {errorMessage !== null && <Banner tone="red" title="That was not recorded" message={errorMessage} />}
      <RowGroup>
        {stage !== 'accepted' && variants.length > 0 && (
          <ListRow icon="thumb-up" title="The customer accepted" onPress={() => setIsSheetOpen(true)} />
        )}
        {canDecline && (
          <ListRow icon="thumb-down" title="The customer declined" onPress={() => runTask(declineQuote)} />
        )}
        {stage !== 'unsent' && (
          <ListRow
            icon="edit"
            title="Start a new revision"
            detail="Changing a figure does this too"
            onPress={() => runTask(reviseQuote)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <AcceptanceSheet variants={variants} onAccept={handleAccept} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}
