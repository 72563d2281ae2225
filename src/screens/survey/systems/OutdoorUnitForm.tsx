import type { ReactElement } from 'react';

import { useAutosaveForm } from '../../../components/forms/useAutosaveForm';
import { outdoorSchema } from '../../../domain/survey/formSchemas';
import { useVisitId } from '../../../store/useVisit';
import { SuggestedTextField } from '../fields/SuggestedTextField';
import { useSystem, useSystemEditor } from './editedSystem';

const positionSuggestions = ['Rear wall', 'Side wall', 'Ground', 'Roof'];

export function OutdoorUnitForm(): ReactElement {
  const visitId = useVisitId();
  const outdoorPosition = useSystem(({ system }) => system.outdoorPosition);
  const { systemId, editSystem } = useSystemEditor();
  const { control } = useAutosaveForm({
    draftKey: `${visitId}/outdoor/${systemId}`,
    schema: outdoorSchema,
    values: { outdoorPosition },
    onSave: (changes) => editSystem((system) => ({ ...system, ...changes })),
  });
  return (
    <SuggestedTextField
      control={control}
      name="outdoorPosition"
      label="Position"
      suggestions={positionSuggestions}
    />
  );
}
