import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipGroup';
import { Sheet } from '../../../components/Sheet';
import type { IndoorUnit } from '../../../domain/survey/types';
import { selectUnitRoom } from '../../../domain/survey/units';
import { roomTypeIcons } from '../rooms/roomTypeOptions';
import { useOpenSurveyTarget } from '../useOpenSurveyTarget';
import { useSystem, useSystemEditor } from './editedSystem';

export function UnitRoomSheet({ unit, onClose }: { unit: IndoorUnit; onClose: () => void }): ReactElement {
  const rooms = useSystem(({ visit }) => visit.rooms);
  const { editSystem } = useSystemEditor();
  const openTarget = useOpenSurveyTarget();
  const isDucted = unit.unitType === 'ducted';

  const handleSelect = (roomId: string): void => {
    editSystem((system) => selectUnitRoom(system, unit.id, roomId));
    if (!isDucted) onClose();
  };

  const handleAddRoom = (): void => {
    onClose();
    openTarget({ kind: 'room', roomId: null });
  };

  return (
    <Sheet
      title={isDucted ? 'Choose the rooms' : 'Choose the room'}
      subtitle={isDucted ? 'A ducted unit can serve several rooms' : 'Units in the same room share its load'}
      onClose={onClose}
      footer={isDucted && <Button label="Done" onPress={onClose} />}
    >
      {rooms.length === 0 ? (
        <Banner
          tone="blue"
          title="This visit has no rooms"
          actionLabel="Add a room"
          onPress={handleAddRoom}
        />
      ) : (
        <ChipRow label="Rooms" role={isDucted ? 'group' : 'radiogroup'}>
          {rooms.map((room) => (
            <Chip
              key={room.id}
              label={room.name}
              icon={roomTypeIcons[room.type]}
              role={isDucted ? 'checkbox' : 'radio'}
              isSelected={unit.roomIds.includes(room.id)}
              onPress={() => handleSelect(room.id)}
            />
          ))}
        </ChipRow>
      )}
    </Sheet>
  );
}
