import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { getSystemName } from '../../../domain/survey/descriptions';
import { removeSystem, restoreSystem } from '../../../domain/survey/systems';
import { useIsReadOnly } from '../../../store/context';
import { useVisit } from '../../../store/useVisit';
import { useUndoableEdit } from '../useUndoableEdit';
import { useSystem, useSystemEditor } from './editedSystem';

export function SystemEditorHeader(): ReactElement {
  const navigation = useNavigation();
  const { systemId } = useSystemEditor();
  const name = useSystem(({ visit, system }) => getSystemName(system, visit.systems));
  const index = useVisit((visit) => visit.systems.findIndex(({ id }) => id === systemId));
  const systemCount = useVisit((visit) => visit.systems.length);
  const applyUndoableEdit = useUndoableEdit();
  const isReadOnly = useIsReadOnly();

  const handleDelete = (): void => {
    navigation.goBack();
    applyUndoableEdit({
      message: `Deleted ${name}`,
      edit: (visit) => removeSystem(visit, systemId),
      undo: (visit, previous) => restoreSystem(visit, previous, systemId),
    });
  };

  return (
    <ScreenHeader title={name} subtitle={index < 0 ? 'New system' : `System ${index + 1} of ${systemCount}`}>
      {index >= 0 && !isReadOnly && (
        <IconButton icon="delete-outline" label="Delete system" onPress={handleDelete} />
      )}
    </ScreenHeader>
  );
}
