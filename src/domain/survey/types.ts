export const roomTypes = ['bedroom', 'living', 'office', 'kitchen', 'conservatory', 'server'] as const;
export type RoomType = (typeof roomTypes)[number];

export const systemTypes = ['single', 'multi', 'vrf', 'ducted'] as const;
export type SystemType = (typeof systemTypes)[number];

export const indoorUnitTypes = ['wall', 'cassette', 'ducted', 'floor'] as const;
export type IndoorUnitType = (typeof indoorUnitTypes)[number];

export const outdoorUnitTypes = ['outdoor_single', 'outdoor_multi', 'vrf_outdoor'] as const;
export type OutdoorUnitType = (typeof outdoorUnitTypes)[number];

export type UnitType = IndoorUnitType | OutdoorUnitType;
export type CondensateMethod = 'gravity' | 'pump';

export const noteKinds = ['install', 'engineering', 'access'] as const;
export type NoteKind = (typeof noteKinds)[number];

/** Outside diameters in inches, as reduced fractions without an inch mark: `1/4`, `1 1/8`. */
export interface PipeSize {
  liquid: string;
  gas: string;
}

/** In every survey record, a `null` length has not been measured yet. */
export interface Room {
  id: string;
  name: string;
  type: RoomType;
  lengthMm: number | null;
  widthMm: number | null;
  heightMm: number | null;
  overrideW: number | null;
}

export interface IndoorUnit {
  id: string;
  unitType: IndoorUnitType;
  /** One room, or several for a ducted unit. Empty after its rooms are deleted. */
  roomIds: string[];
  /** Replaces the required capacity that is derived from `roomIds`. */
  overrideW: number | null;
  routeLengthMm: number | null;
  /** Positive when the indoor unit is above the outdoor unit. */
  heightDifferenceMm: number | null;
  trunkingMm: number | null;
  condensate: CondensateMethod;
  drainMm: number | null;
  ductLengthMm: number | null;
  ventCount: number | null;
  plenumCount: number | null;
  accessNote: string;
}

export interface Electrics {
  supply: string;
  cableMm: number | null;
  hasIsolator: boolean;
  notes: string;
}

export interface System {
  id: string;
  type: SystemType;
  outdoorPosition: string;
  /** Outdoor unit to the first joint or branch box. Required for VRF, optional for multi-split. */
  mainLengthMm: number | null;
  /** VRF only, `indoorUnits.length - 2` entries: index 0 is the run from joint 1 to joint 2. */
  jointSpacingsMm: (number | null)[];
  /** For VRF, in trunk order from the outdoor unit. */
  indoorUnits: IndoorUnit[];
  electrics: Electrics;
}

export interface Note {
  id: string;
  kind: NoteKind;
  text: string;
}

/** The part of a visit that capacities, pipe runs and materials are calculated from. */
export interface Survey {
  rooms: Room[];
  systems: System[];
}
