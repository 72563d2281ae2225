import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { Section } from '../../../components/Section';
import { calculateUnitCapacities } from '../../../domain/capacity/unitCapacity';
import { type CompletenessKey, getCompleteness } from '../../../domain/survey/completeness';
import { getSystemName } from '../../../domain/survey/descriptions';
import { useIsReadOnly } from '../../../store/context';
import { useVisit } from '../../../store/useVisit';
import { AddSystemMessage } from '../AddSystemMessage';
import { useOpenSurveyTarget } from '../useOpenSurveyTarget';
import { SystemCard } from './SystemCard';

const itemIcons: Record<CompletenessKey, IconName> = {
  customer: 'person',
  rooms: 'square-foot',
  served: 'meeting-room',
  routes: 'route',
  outdoor: 'place',
  electrics: 'bolt',
};

export function SystemsTab(): ReactElement {
  const visit = useVisit((current) => current);
  const isReadOnly = useIsReadOnly();
  const openTarget = useOpenSurveyTarget();

  if (visit.systems.length === 0) {
    return (
      <AddSystemMessage
        illustration="split"
        title="No systems yet"
        message="Plan a single-split, multi-split, VRF or ducted system for the rooms."
      />
    );
  }

  const capacities = calculateUnitCapacities(visit);
  const openItems = getCompleteness(visit).items.filter((item) => !item.isDone);
  return (
    <ScreenLayout>
      {visit.systems.map((system) => (
        <SystemCard
          key={system.id}
          system={system}
          name={getSystemName(system, visit.systems)}
          capacities={capacities}
          onPress={() => openTarget({ kind: 'system', systemId: system.id })}
        />
      ))}
      {openItems.length > 0 && (
        <Section title="Still to do">
          <RowGroup>
            {openItems.map(({ key, title, detail, target }) => (
              <ListRow
                key={key}
                icon={itemIcons[key]}
                title={title}
                detail={detail}
                onPress={() => openTarget(target)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {!isReadOnly && (
        <Button
          label="Add a system"
          icon="add"
          variant="outlined"
          onPress={() => openTarget({ kind: 'system', systemId: null })}
        />
      )}
    </ScreenLayout>
  );
}
