import type { ReactElement } from 'react';

import { Section } from '../../components/Section';
import { formatQuantity } from '../../domain/format';
import {
  keepOrphanedOverride,
  resetMaterial,
  type OrphanedOverride,
} from '../../domain/materials/materialEdits';
import { priceKeyDefinitions } from '../../domain/prices/labels';
import { useEditVisit } from '../../store/useVisit';
import { DecisionCard } from '../quote/DecisionCard';

function describeOrphan({ description, quantityMilli, materialKey }: OrphanedOverride): string {
  const quantity = formatQuantity(quantityMilli, priceKeyDefinitions[materialKey].unit);
  return `You set “${description}” to ${quantity}, but the survey no longer needs it.`;
}

export function OrphanedOverrides({ orphans }: { orphans: OrphanedOverride[] }): ReactElement | null {
  const editVisit = useEditVisit();
  if (orphans.length === 0) return null;
  return (
    <Section title="Needs a decision">
      {orphans.map((orphan) => (
        <DecisionCard
          key={orphan.sourceKey}
          severity="warning"
          message={describeOrphan(orphan)}
          actions={[
            {
              label: 'Keep it',
              icon: 'check',
              onPress: () => editVisit((visit) => keepOrphanedOverride(visit, orphan)),
            },
            {
              label: 'Discard',
              icon: 'delete-outline',
              onPress: () => editVisit((visit) => resetMaterial(visit, orphan.sourceKey)),
            },
          ]}
        />
      ))}
    </Section>
  );
}
