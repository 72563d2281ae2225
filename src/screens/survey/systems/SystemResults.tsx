import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { SummaryCard } from '../../../components/SummaryCard';
import { calculateSystemCapacity } from '../../../domain/capacity/unitCapacity';
import { formatMetres } from '../../../domain/format';
import { formatOptionalKilowatts } from '../../../domain/survey/descriptions';
import { summarizeSystem } from '../../../domain/survey/systemSummary';
import { useSystem } from './editedSystem';
import { PipeworkDiagram } from './PipeworkDiagram';

export function SystemTotalsCard(): ReactElement {
  const requiredW = useSystem(
    ({ system, capacities }) => calculateSystemCapacity(system, capacities).requiredW,
  );
  const loadW = useSystem(({ system, capacities }) => calculateSystemCapacity(system, capacities).loadW);
  const totalRunMm = useSystem(({ system, capacities }) => summarizeSystem(system, capacities).totalRunMm);
  return (
    <SummaryCard
      statistics={[
        { label: 'Capacity', value: formatOptionalKilowatts(requiredW) },
        { label: 'Room load', value: formatOptionalKilowatts(loadW) },
        { label: 'All routes', value: formatMetres(totalRunMm) },
      ]}
    />
  );
}

export function PipeworkSection(): ReactElement {
  const { system, capacities } = useSystem((snapshot) => snapshot);
  return (
    <Section title="Pipework">
      <Card>
        <PipeworkDiagram system={system} capacities={capacities} />
      </Card>
    </Section>
  );
}
