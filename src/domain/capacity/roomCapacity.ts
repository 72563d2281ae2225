import { MILLI, roundUpToMultiple, scaleRounded } from '../numbers';
import type { Room, RoomType } from '../survey/types';

export const wattsPerCubicMetre: Record<RoomType, number> = {
  bedroom: 40,
  living: 45,
  office: 50,
  kitchen: 60,
  conservatory: 80,
  server: 120,
};

export const LARGEST_STANDARD_SIZE_W = 12_500;
const standardSizesW = [2000, 2500, 3500, 5000, 6000, 7100, 10_000, LARGEST_STANDARD_SIZE_W];

const CUBIC_MM_PER_TENTH_M3 = 100_000_000;
const NON_STANDARD_STEP_W = 100;

/** Values that depend on the dimensions are `null` until all three are measured. */
export interface RoomCapacity {
  /** Tenths of a cubic metre. */
  volumeDeciM3: number | null;
  /** Exact, for sums and shares. */
  loadMilliW: number | null;
  /** `loadMilliW` rounded up to a watt. */
  loadW: number | null;
  suggestedW: number | null;
  /** The override, else `suggestedW`. */
  effectiveW: number | null;
  /** The load exceeds the largest standard size, so two units are advised. */
  exceedsStandardSizes: boolean;
}

/** The next standard size, or the next 0.1 kW above the largest. */
export function roundUpToStandardSize(powerW: number): number {
  return standardSizesW.find((sizeW) => sizeW >= powerW) ?? roundUpToMultiple(powerW, NON_STANDARD_STEP_W);
}

export function calculateRoomCapacity(room: Omit<Room, 'id' | 'name'>): RoomCapacity {
  const { lengthMm, widthMm, heightMm, overrideW } = room;
  if (lengthMm === null || widthMm === null || heightMm === null) {
    return {
      volumeDeciM3: null,
      loadMilliW: null,
      loadW: null,
      suggestedW: null,
      effectiveW: overrideW,
      exceedsStandardSizes: false,
    };
  }
  const volumeDeciM3 = scaleRounded(lengthMm * widthMm * heightMm, 1, CUBIC_MM_PER_TENTH_M3);
  const loadMilliW = (volumeDeciM3 * wattsPerCubicMetre[room.type] * MILLI) / 10;
  const loadW = Math.ceil(loadMilliW / MILLI);
  const suggestedW = roundUpToStandardSize(loadW);
  return {
    volumeDeciM3,
    loadMilliW,
    loadW,
    suggestedW,
    effectiveW: overrideW ?? suggestedW,
    exceedsStandardSizes: loadW > LARGEST_STANDARD_SIZE_W,
  };
}
