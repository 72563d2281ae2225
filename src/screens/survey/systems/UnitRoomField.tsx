import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { getUnitName } from '../../../domain/survey/descriptions';
import type { IndoorUnit } from '../../../domain/survey/types';
import { useIsReadOnly } from '../../../store/context';
import { useSystem } from './editedSystem';
import { UnitRoomSheet } from './UnitRoomSheet';

export function UnitRoomField({ unit }: { unit: IndoorUnit }): ReactElement {
  const name = useSystem(({ visit }) => getUnitName(unit, visit.rooms));
  const isReadOnly = useIsReadOnly();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const handlePress = isReadOnly ? undefined : () => setIsSheetOpen(true);
  return (
    <>
      {unit.roomIds.length === 0 ? (
        <Banner tone="amber" title="This unit has no room" actionLabel="Choose" onPress={handlePress} />
      ) : (
        <Banner
          tone="neutral"
          icon="meeting-room"
          title={`Serves ${name}`}
          actionLabel="Change"
          onPress={handlePress}
        />
      )}
      {isSheetOpen && <UnitRoomSheet unit={unit} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
