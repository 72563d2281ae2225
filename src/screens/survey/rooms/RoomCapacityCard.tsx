import type { ReactElement } from 'react';

import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import {
  calculateRoomCapacity,
  LARGEST_STANDARD_SIZE_W,
  wattsPerCubicMetre,
} from '../../../domain/capacity/roomCapacity';
import { formatDecimal, formatKilowatts } from '../../../domain/format';
import { roomTypeLabels } from '../../../domain/labels';
import { formatOptionalKilowatts, UNKNOWN_VALUE } from '../../../domain/survey/descriptions';
import type { Room } from '../../../domain/survey/types';

export function RoomCapacityCard({ room }: { room: Room }): ReactElement {
  const { volumeDeciM3, loadW, suggestedW, effectiveW, exceedsStandardSizes } = calculateRoomCapacity(room);
  const isOverridden = room.overrideW !== null;
  return (
    <SummaryCard
      label={isOverridden ? 'Your capacity' : 'Suggested capacity'}
      value={effectiveW === null ? `${UNKNOWN_VALUE} kW` : formatKilowatts(effectiveW)}
      statistics={[
        {
          label: 'Volume',
          value: volumeDeciM3 === null ? UNKNOWN_VALUE : `${formatDecimal(volumeDeciM3, 1, 1)} m³`,
        },
        { label: roomTypeLabels[room.type], value: `${wattsPerCubicMetre[room.type]} W/m³` },
        { label: 'Load', value: formatOptionalKilowatts(loadW) },
      ]}
    >
      {isOverridden && suggestedW !== null && (
        <Text variant="caption" color="secondaryOnDark">
          The suggested capacity is {formatKilowatts(suggestedW)}.
        </Text>
      )}
      {exceedsStandardSizes && (
        <Text variant="caption" color="onDark">
          The largest standard size is {formatKilowatts(LARGEST_STANDARD_SIZE_W)}. Consider two units for this
          room.
        </Text>
      )}
    </SummaryCard>
  );
}
