import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';

interface SaveOrRemoveButtonsProps {
  /** The save button's label while the record is new. */
  addLabel: string;
  isSaving: boolean;
  onSave: () => Promise<void>;
  /** Absent while the record is new. */
  onRemove?: () => void;
}

export function SaveOrRemoveButtons({
  addLabel,
  isSaving,
  onSave,
  onRemove,
}: SaveOrRemoveButtonsProps): ReactElement {
  return (
    <ButtonRow>
      {onRemove && <Button label="Remove" variant="outlined" onPress={onRemove} />}
      <Button label={onRemove ? 'Save' : addLabel} isBusy={isSaving} onPress={() => void onSave()} />
    </ButtonRow>
  );
}
