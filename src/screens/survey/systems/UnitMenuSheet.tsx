import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { moveUnit, removeUnit, restoreUnit } from '../../../domain/survey/units';
import { useSystem, useSystemEditor } from './editedSystem';

interface UnitMenuSheetProps {
  unitId: string;
  name: string;
  onClose: () => void;
}

export function UnitMenuSheet({ unitId, name, onClose }: UnitMenuSheetProps): ReactElement {
  const { type, indoorUnits } = useSystem(({ system }) => system);
  const { editSystem, editSystemWithUndo } = useSystemEditor();
  const index = indoorUnits.findIndex(({ id }) => id === unitId);
  const isVrf = type === 'vrf';

  const handleMove = (offset: -1 | 1): void => {
    onClose();
    editSystem((system) => moveUnit(system, unitId, offset));
  };

  const handleRemove = (): void => {
    onClose();
    editSystemWithUndo({
      message: `Removed unit ${index + 1}`,
      edit: (system) => removeUnit(system, unitId),
      undo: (system, previous) => restoreUnit(system, previous, unitId),
    });
  };

  return (
    <Sheet title={name} subtitle={`Unit ${index + 1} of ${indoorUnits.length}`} onClose={onClose}>
      <RowGroup>
        {index > 0 && (
          <ListRow
            icon="arrow-upward"
            title="Move up"
            detail={isVrf ? 'Nearer the outdoor unit' : undefined}
            accessory={false}
            onPress={() => handleMove(-1)}
          />
        )}
        {index < indoorUnits.length - 1 && (
          <ListRow
            icon="arrow-downward"
            title="Move down"
            detail={isVrf ? 'Further along the trunk' : undefined}
            accessory={false}
            onPress={() => handleMove(1)}
          />
        )}
        <ListRow
          icon="delete-outline"
          iconTone="red"
          title="Remove unit"
          accessory={false}
          onPress={handleRemove}
        />
      </RowGroup>
    </Sheet>
  );
}
