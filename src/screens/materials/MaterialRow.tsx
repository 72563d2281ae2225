import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { formatQuantity } from '../../domain/format';
import { getMovedQuantityMilli, overrideMaterial, resetMaterial } from '../../domain/materials/materialEdits';
import type { MaterialEdits, MaterialLine } from '../../domain/materials/types';
import { useFeedback, useIsReadOnly } from '../../store/context';
import { useEditVisit } from '../../store/useVisit';

interface MaterialRowProps {
  line: MaterialLine;
  edits: MaterialEdits;
  onPress?: () => void;
}

export function MaterialRow({ line, edits, onPress }: MaterialRowProps): ReactElement {
  const { description, unit, quantityMilli, calculatedQuantityMilli, isOverridden } = line;
  const editVisit = useEditVisit();
  const isReadOnly = useIsReadOnly();
  const { showToast } = useFeedback();
  const movedQuantityMilli = getMovedQuantityMilli(line, edits);

  function handleReset(): void {
    editVisit((visit) => resetMaterial(visit, line.sourceKey));
    showToast({
      message: `Reset to ${formatQuantity(calculatedQuantityMilli, unit)}`,
      onUndo: () => editVisit((visit) => overrideMaterial(visit, line, quantityMilli)),
    });
  }

  return (
    <ListRow
      title={description}
      detail={
        isOverridden
          ? `Changed by you · calculated ${formatQuantity(calculatedQuantityMilli, unit)}`
          : line.detail
      }
      value={formatQuantity(quantityMilli, unit)}
      highlight={isOverridden ? 'overriddenRow' : undefined}
      onPress={onPress}
      action={
        isOverridden &&
        !isReadOnly && (
          <IconButton
            icon="restart-alt"
            color="action"
            label={`Reset ${description}`}
            onPress={handleReset}
          />
        )
      }
    >
      {movedQuantityMilli !== null && (
        <Pill
          tone="amber"
          icon="warning"
          label={`Survey changed · was ${formatQuantity(movedQuantityMilli, unit)}`}
        />
      )}
    </ListRow>
  );
}
