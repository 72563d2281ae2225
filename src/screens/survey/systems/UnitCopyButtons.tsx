import type { ReactElement } from 'react';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipGroup';
import { formatCount } from '../../../domain/format';
import type { IndoorUnit } from '../../../domain/survey/types';
import {
  copyPreviousUnit,
  copyUnitToOthers,
  hasUnitInput,
  restoreInstallations,
} from '../../../domain/survey/units';
import { useSystem, useSystemEditor } from './editedSystem';

/** Shortcuts that reuse the type, route and drainage of a measured unit. */
export function UnitCopyButtons({ unit }: { unit: IndoorUnit }): ReactElement | null {
  const otherCount = useSystem(({ system }) => system.indoorUnits.length - 1);
  const isPreviousMeasured = useSystem(({ system: { indoorUnits } }) => {
    const previous = indoorUnits[indoorUnits.findIndex(({ id }) => id === unit.id) - 1];
    return previous !== undefined && hasUnitInput(previous);
  });
  const { editSystemWithUndo } = useSystemEditor();
  const canCopyToOthers = otherCount > 0 && hasUnitInput(unit);
  if (!isPreviousMeasured && !canCopyToOthers) return null;

  const handleCopyPrevious = (): void =>
    editSystemWithUndo({
      message: 'Copied from the previous unit',
      edit: (system) => copyPreviousUnit(system, unit.id),
      undo: (system, previous) => restoreInstallations(system, previous, (id) => id === unit.id),
    });

  const handleCopyToOthers = (): void =>
    editSystemWithUndo({
      message: `Copied to ${formatCount(otherCount, 'unit')}`,
      edit: (system) => copyUnitToOthers(system, unit.id),
      undo: (system, previous) => restoreInstallations(system, previous, (id) => id !== unit.id),
    });

  return (
    <ChipRow label="Copy measurements">
      {isPreviousMeasured && <Chip role="button" label="Same as previous" onPress={handleCopyPrevious} />}
      {canCopyToOthers && <Chip role="button" label="Apply to all" onPress={handleCopyToOthers} />}
    </ChipRow>
  );
}
