import type { ReactElement } from 'react';

import { Section } from '../../components/Section';
import { canKeepOrphanedEdit, discardOrphanedEdit, keepOrphanedEdit } from '../../domain/quote/lineEdits';
import type { OrphanedEdit, QuoteVariant } from '../../domain/quote/types';
import { useServices } from '../../store/context';
import { DecisionCard, type DecisionAction } from './DecisionCard';
import { useEditVariant } from './useVariant';

export function OrphanedEdits({ variant }: { variant: QuoteVariant }): ReactElement | null {
  const { createId } = useServices();
  const editVariant = useEditVariant(variant.id);
  const { orphanedEdits } = variant.result;
  if (orphanedEdits.length === 0) return null;

  function listActions(orphan: OrphanedEdit): DecisionAction[] {
    const keep: DecisionAction = {
      label: 'Keep as my line',
      icon: 'add',
      onPress: () => editVariant((current) => keepOrphanedEdit(current, orphan, createId())),
    };
    const discard: DecisionAction = {
      label: 'Discard',
      icon: 'delete-outline',
      onPress: () => editVariant((current) => discardOrphanedEdit(current, orphan)),
    };
    return canKeepOrphanedEdit(variant, orphan) ? [keep, discard] : [discard];
  }

  return (
    <Section title="Needs a decision">
      {orphanedEdits.map((orphan) => (
        <DecisionCard
          key={`${orphan.kind}:${orphan.sourceKey}`}
          severity="warning"
          message={orphan.message}
          actions={listActions(orphan)}
        />
      ))}
    </Section>
  );
}
