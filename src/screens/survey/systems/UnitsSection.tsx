import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { getUnservedRooms } from '../../../domain/survey/completeness';
import { allowsSeveralUnits } from '../../../domain/survey/systems';
import { addUnit, MAX_INDOOR_UNITS } from '../../../domain/survey/units';
import { useIsReadOnly, useServices } from '../../../store/context';
import { useSystem, useSystemEditor } from './editedSystem';
import { UnitCard } from './UnitCard';

/** The one unit whose form is shown. Focusing its route field also scrolls it into view. */
export interface UnitSelection {
  unitId: string | null;
  focusesRoute: boolean;
}

interface UnitsSectionProps {
  selection: UnitSelection;
  onSelect: (selection: UnitSelection) => void;
}

export function UnitsSection({ selection, onSelect }: UnitsSectionProps): ReactElement {
  const unitIds = useSystem(useShallow(({ system }) => system.indoorUnits.map(({ id }) => id)));
  const canAdd = useSystem(({ system }) => allowsSeveralUnits(system.type));
  const { editSystem } = useSystemEditor();
  const { createId } = useServices();
  const isReadOnly = useIsReadOnly();
  const hasSeveral = unitIds.length > 1;

  const handleAdd = (): void => {
    const unitId = createId();
    editSystem((system, visit) => addUnit(system, unitId, getUnservedRooms(visit)[0]));
    onSelect({ unitId, focusesRoute: true });
  };

  return (
    <Section title={hasSeveral ? `${unitIds.length} indoor units` : 'Indoor unit'}>
      <RowGroup>
        {unitIds.map((unitId, index) => {
          const isExpanded = unitId === selection.unitId;
          return (
            <UnitCard
              key={unitId}
              unitId={unitId}
              unitNumber={hasSeveral ? index + 1 : null}
              isExpanded={isExpanded}
              focusesRoute={isExpanded && selection.focusesRoute}
              onToggle={() => onSelect({ unitId: isExpanded ? null : unitId, focusesRoute: false })}
            />
          );
        })}
      </RowGroup>
      {canAdd && !isReadOnly && unitIds.length < MAX_INDOOR_UNITS && (
        <Button label="Add an indoor unit" icon="add" variant="outlined" onPress={handleAdd} />
      )}
    </Section>
  );
}
