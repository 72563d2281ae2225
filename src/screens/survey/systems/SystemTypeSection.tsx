import type { ReactElement } from 'react';

import { ChipGroup } from '../../../components/ChipGroup';
import { Section } from '../../../components/Section';
import { formatCount } from '../../../domain/format';
import { systemTypeLabels } from '../../../domain/labels';
import { changeSystemType, getDisplacedUnits } from '../../../domain/survey/systems';
import { type SystemType, systemTypes } from '../../../domain/survey/types';
import { useFeedback, useIsReadOnly, useServices } from '../../../store/context';
import { useEditVisit } from '../../../store/useVisit';
import { useSystem, useSystemEditor } from './editedSystem';

const typeOptions = systemTypes.map((value) => ({ value, label: systemTypeLabels[value] }));

export function SystemTypeSection(): ReactElement {
  const type = useSystem(({ system }) => system.type);
  const { systemId, storeSystem, getSystem } = useSystemEditor();
  const editVisit = useEditVisit();
  const { createId } = useServices();
  const { confirm } = useFeedback();
  const isReadOnly = useIsReadOnly();

  const handleChange = async (newType: SystemType): Promise<void> => {
    const displacedCount = getDisplacedUnits(getSystem(), newType).length;
    if (displacedCount > 0) {
      const isConfirmed = await confirm({
        title: `Split into ${formatCount(displacedCount + 1, 'system')}?`,
        message: `A ${systemTypeLabels[newType].toLowerCase()} system has one indoor unit. Each unit that you have measured keeps its measurements and gets its own outdoor unit.`,
        confirmLabel: 'Split',
      });
      if (!isConfirmed) return;
    }
    storeSystem();
    editVisit((visit) => changeSystemType(visit, systemId, newType, createId));
  };

  return (
    <Section title="System type">
      <ChipGroup
        label="System type"
        options={typeOptions}
        value={type}
        isDisabled={isReadOnly}
        onChange={(value) => void handleChange(value)}
      />
    </Section>
  );
}
