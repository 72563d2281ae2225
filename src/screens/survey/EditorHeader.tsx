import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { removeRoom, restoreRoom } from '../../domain/survey/rooms';
import { removeSystem, restoreSystem } from '../../domain/survey/systems';
import { useIsReadOnly } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { useUndoableEdit } from './useUndoableEdit';

const recordKinds = {
  room: { label: 'Room', listKey: 'rooms', remove: removeRoom, restore: restoreRoom },
  system: { label: 'System', listKey: 'systems', remove: removeSystem, restore: restoreSystem },
} as const;

interface EditorHeaderProps {
  kind: keyof typeof recordKinds;
  recordId: string;
  name: string;
}

/** The record's name and position in the visit, and a delete button once the record is stored. */
export function EditorHeader({ kind, recordId, name }: EditorHeaderProps): ReactElement {
  const { label, listKey, remove, restore } = recordKinds[kind];
  const navigation = useNavigation();
  const index = useVisit((visit) => visit[listKey].findIndex(({ id }) => id === recordId));
  const recordCount = useVisit((visit) => visit[listKey].length);
  const applyUndoableEdit = useUndoableEdit();
  const isReadOnly = useIsReadOnly();

  const handleDelete = (): void => {
    navigation.goBack();
    applyUndoableEdit({
      message: `Deleted ${name}`,
      edit: (visit) => remove(visit, recordId),
      undo: (visit, previous) => restore(visit, previous, recordId),
    });
  };

  return (
    <ScreenHeader
      title={name}
      subtitle={index < 0 ? `New ${kind}` : `${label} ${index + 1} of ${recordCount}`}
    >
      {index >= 0 && !isReadOnly && (
        <IconButton icon="delete-outline" label={`Delete ${kind}`} onPress={handleDelete} />
      )}
    </ScreenHeader>
  );
}
