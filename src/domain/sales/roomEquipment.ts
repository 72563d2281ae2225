import { systemTypeLabels, unitTypeLabels } from '../labels';
import type { QuoteLine, QuoteVariant } from '../quote/types';
import { getUnitName } from '../survey/descriptions';
import type { Survey } from '../survey/types';

export interface RoomEquipment {
  /** The indoor unit's ID, or the system's ID for its outdoor unit. */
  id: string;
  isOutdoor: boolean;
  /** The room names, or the outdoor position. */
  location: string;
  /** "Wall unit". */
  unitLabel: string;
  /** `null` when the line was removed, or when the outdoor unit is part of a set. */
  line: QuoteLine | null;
}

/** What a variant installs where: each system's indoor units, then its outdoor unit. */
export function listRoomEquipment(survey: Survey, variant: QuoteVariant): RoomEquipment[] {
  const linesById = new Map<string, QuoteLine>();
  for (const line of variant.result.lines) {
    if (line.equipment) linesById.set(line.equipment.indoorUnitId ?? line.equipment.systemId, line);
  }
  return survey.systems.flatMap((system) => [
    ...system.indoorUnits.map((unit) => ({
      id: unit.id,
      isOutdoor: false,
      location: getUnitName(unit, survey.rooms),
      unitLabel: unitTypeLabels[unit.unitType],
      line: linesById.get(unit.id) ?? null,
    })),
    {
      id: system.id,
      isOutdoor: true,
      location: system.outdoorPosition || 'Outside',
      unitLabel: `${systemTypeLabels[system.type]} outdoor unit`,
      line: linesById.get(system.id) ?? null,
    },
  ]);
}
