import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListRow } from '../../../components/ListRow';
import { MessageView } from '../../../components/MessageView';
import { Pill } from '../../../components/Pill';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { Section } from '../../../components/Section';
import { calculateRoomCapacity } from '../../../domain/capacity/roomCapacity';
import { formatCount, formatKilowatts } from '../../../domain/format';
import { getUnservedRooms } from '../../../domain/survey/completeness';
import { describeRoomSize } from '../../../domain/survey/descriptions';
import { useIsReadOnly } from '../../../store/context';
import { useVisit } from '../../../store/useVisit';
import { TabNextStepButton } from '../NextStepButton';
import { useOpenSurveyTarget } from '../useOpenSurveyTarget';
import { roomTypeIcons } from './roomTypeOptions';

export function RoomsTab(): ReactElement {
  const rooms = useVisit((visit) => visit.rooms);
  const systems = useVisit((visit) => visit.systems);
  const isReadOnly = useIsReadOnly();
  const openTarget = useOpenSurveyTarget();
  const handleAdd = (): void => openTarget({ kind: 'room', roomId: null });

  if (rooms.length === 0) {
    return (
      <ScreenLayout>
        <MessageView
          illustration="rooms"
          title="No rooms yet"
          message="Measure each room that needs cooling to see the capacity it takes."
        >
          <Button
            label="Add a room"
            icon="add"
            variant="action"
            isDisabled={isReadOnly}
            onPress={handleAdd}
          />
        </MessageView>
      </ScreenLayout>
    );
  }

  const unservedRooms = new Set(systems.length > 0 ? getUnservedRooms({ rooms, systems }) : []);
  const footer = (
    <ButtonRow>
      <Button label="Add a room" icon="add" variant="outlined" onPress={handleAdd} />
      <TabNextStepButton />
    </ButtonRow>
  );
  return (
    <ScreenLayout footer={!isReadOnly && footer}>
      <Section title={formatCount(rooms.length, 'room')}>
        <RowGroup>
          {rooms.map((room) => {
            const { effectiveW } = calculateRoomCapacity(room);
            return (
              <ListRow
                key={room.id}
                icon={roomTypeIcons[room.type]}
                title={room.name}
                detail={describeRoomSize(room)}
                value={effectiveW === null ? undefined : formatKilowatts(effectiveW)}
                onPress={() => openTarget({ kind: 'room', roomId: room.id })}
              >
                {room.overrideW !== null && <Pill label="Your capacity" tone="blue" />}
                {unservedRooms.has(room) && <Pill label="No unit yet" tone="amber" />}
              </ListRow>
            );
          })}
        </RowGroup>
      </Section>
    </ScreenLayout>
  );
}
