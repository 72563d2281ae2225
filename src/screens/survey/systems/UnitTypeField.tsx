import type { ReactElement } from 'react';

import { indoorUnitShortLabels } from '../../../domain/survey/descriptions';
import { getAllowedUnitTypes } from '../../../domain/survey/systems';
import type { IndoorUnit } from '../../../domain/survey/types';
import { changeUnitType } from '../../../domain/survey/units';
import { ChoiceField } from '../fields/ChoiceField';
import { useSystem, useSystemEditor } from './editedSystem';

export function UnitTypeField({ unit }: { unit: IndoorUnit }): ReactElement | null {
  const unitTypes = getAllowedUnitTypes(useSystem(({ system }) => system.type));
  const { editSystem } = useSystemEditor();
  if (unitTypes.length === 1) return null;
  return (
    <ChoiceField
      label="Unit type"
      options={unitTypes.map((value) => ({ value, label: indoorUnitShortLabels[value] }))}
      value={unit.unitType}
      onChange={(unitType) => editSystem((system) => changeUnitType(system, unit.id, unitType))}
    />
  );
}
