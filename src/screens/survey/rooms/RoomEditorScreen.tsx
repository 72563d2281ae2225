import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { findById } from '../../../domain/collections';
import { createRoom } from '../../../domain/survey/rooms';
import type { Room } from '../../../domain/survey/types';
import type { ScreenProps } from '../../../navigation/routes';
import { useIsReadOnly, useStores } from '../../../store/context';
import { useVisit } from '../../../store/useVisit';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { EditorHeader } from '../EditorHeader';
import { EditorNextStepButton } from '../NextStepButton';
import { useOpenSurveyTarget } from '../useOpenSurveyTarget';
import { CopyRoomRow } from './CopyRoomRow';
import { RoomForm } from './RoomForm';

function RoomEditorHeader({ initialRoom }: { initialRoom: Room }): ReactElement {
  const name = useVisit((visit) => (findById(visit.rooms, initialRoom.id) ?? initialRoom).name);
  return <EditorHeader kind="room" recordId={initialRoom.id} name={name} />;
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
