import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { findById } from '../../../domain/survey/records';
import { createRoom, removeRoom, restoreRoom } from '../../../domain/survey/rooms';
import type { Room } from '../../../domain/survey/types';
import type { ScreenProps } from '../../../navigation/routes';
import { useIsReadOnly, useStores } from '../../../store/context';
import { useVisit } from '../../../store/useVisit';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { EditorNextStepButton } from '../NextStepButton';
import { useOpenSurveyTarget } from '../useOpenSurveyTarget';
import { useUndoableEdit } from '../useUndoableEdit';
import { CopyRoomRow } from './CopyRoomRow';
import { RoomForm } from './RoomForm';

function RoomEditorHeader({ initialRoom }: { initialRoom: Room }): ReactElement {
  const { id } = initialRoom;
  const navigation = useNavigation();
  const name = useVisit((visit) => (findById(visit.rooms, id) ?? initialRoom).name);
  const index = useVisit((visit) => visit.rooms.findIndex((room) => room.id === id));
  const roomCount = useVisit((visit) => visit.rooms.length);
  const applyUndoableEdit = useUndoableEdit();
  const isReadOnly = useIsReadOnly();

  const handleDelete = (): void => {
    navigation.goBack();
    applyUndoableEdit({
      message: `Deleted ${name}`,
      edit: (visit) => removeRoom(visit, id),
      undo: (visit, previous) => restoreRoom(visit, previous, id),
    });
  };

  return (
    <ScreenHeader title={name} subtitle={index < 0 ? 'New room' : `Room ${index + 1} of ${roomCount}`}>
      {index >= 0 && !isReadOnly && (
        <IconButton icon="delete-outline" label="Delete room" onPress={handleDelete} />
      )}
    </ScreenHeader>
  );
}

export function RoomEditorScreen({ route }: ScreenProps<'RoomEditor'>): ReactElement {
  const { visitId, roomId } = route.params;
  const { visits, company } = useStores();
  const [initialRoom] = useState(() => {
    const { rooms } = visits.getState().getVisit(visitId);
    return findById(rooms, roomId) ?? createRoom(roomId, rooms, company.getState().preferences.roomHeightMm);
  });
  const isStored = useVisit((visit) => findById(visit.rooms, roomId) !== undefined);
  const isReadOnly = useIsReadOnly();
  const openTarget = useOpenSurveyTarget();

  const footer = (
    <ButtonRow>
      <Button
        label="Add another"
        variant="outlined"
        isDisabled={!isStored}
        onPress={() => openTarget({ kind: 'room', roomId: null })}
      />
      <EditorNextStepButton current={{ kind: 'room', roomId }} isStored={isStored} />
    </ButtonRow>
  );
  return (
    <ScreenLayout header={<RoomEditorHeader initialRoom={initialRoom} />} footer={!isReadOnly && footer}>
      <RoomForm initialRoom={initialRoom} />
      {isStored && !isReadOnly && <CopyRoomRow roomId={roomId} />}
      {isStored && <PhotoStrip roomId={roomId} />}
    </ScreenLayout>
  );
}
