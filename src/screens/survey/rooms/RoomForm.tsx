import type { ReactElement } from 'react';

import { ChipGroup } from '../../../components/ChipGroup';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useAutosaveForm } from '../../../components/forms/useAutosaveForm';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { getRoomFields, roomSchema } from '../../../domain/survey/formSchemas';
import { findById } from '../../../domain/collections';
import { changeRoomType, saveRoom } from '../../../domain/survey/rooms';
import type { Room } from '../../../domain/survey/types';
import { useCompany, useIsReadOnly } from '../../../store/context';
import { useEditVisit, useVisit, useVisitId } from '../../../store/useVisit';
import { CapacityOverride } from '../fields/CapacityOverride';
import { MetresField } from '../fields/MetresField';
import { useOnInput } from '../fields/useOnInput';
import { RoomCapacityCard } from './RoomCapacityCard';
import { roomTypeOptions } from './roomTypeOptions';

/** Shows `initialRoom` while the visit holds no room with its ID. */
export function RoomForm({ initialRoom }: { initialRoom: Room }): ReactElement {
  const visitId = useVisitId();
  const room = useVisit((visit) => findById(visit.rooms, initialRoom.id) ?? initialRoom);
  const editVisit = useEditVisit();
  const updatePreferences = useCompany((state) => state.updatePreferences);
  const isReadOnly = useIsReadOnly();

  const editRoom = (update: (current: Room, rooms: Room[]) => Room): void =>
    editVisit((visit) => saveRoom(visit, update(findById(visit.rooms, room.id) ?? initialRoom, visit.rooms)));

  const form = useAutosaveForm({
    draftKey: `${visitId}/room/${room.id}`,
    schema: roomSchema,
    values: getRoomFields(room),
    onSave: (changes) => {
      editRoom((current) => ({ ...current, ...changes }));
      if (changes.heightMm) void updatePreferences({ roomHeightMm: changes.heightMm });
    },
  });
  // The draft of an invalid field can be reopened only through a stored room.
  useOnInput(form, () =>
    editVisit((visit) => (findById(visit.rooms, room.id) ? visit : saveRoom(visit, room))),
  );
  const { control } = form;

  return (
    <>
      <RoomCapacityCard room={room} />
      <Section title="Room type">
        <ChipGroup
          label="Room type"
          options={roomTypeOptions}
          value={room.type}
          isDisabled={isReadOnly}
          onChange={(type) => editRoom((current, rooms) => changeRoomType(current, type, rooms))}
        />
      </Section>
      <Section title="Size">
        <FieldRow>
          <MetresField control={control} name="lengthMm" label="Length" />
          <MetresField control={control} name="widthMm" label="Width" />
          <MetresField control={control} name="heightMm" label="Height" />
        </FieldRow>
      </Section>
      <FormTextField control={control} name="name" label="Name" maxLength={80} selectTextOnFocus />
      <RowGroup>
        <CapacityOverride control={control} name="overrideW" detail="For large windows or busy rooms" />
      </RowGroup>
    </>
  );
}
