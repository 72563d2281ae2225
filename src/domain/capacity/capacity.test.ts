import { buildRoom, buildSystem, buildUnit } from '../../../dev/fixtures/surveyRecords';
import type { IndoorUnit, Room, RoomType } from '../survey/types';
import { calculateRoomCapacity } from './roomCapacity';
import { planSystems, type SystemPlan } from './systemPlans';

const fiftyCubicMetres = { lengthMm: 5000, widthMm: 4000, heightMm: 2500 };

function planUnits(rooms: Room[], units: IndoorUnit[]): SystemPlan {
  return planSystems({ rooms, systems: [buildSystem('multi', units)] })[0]!;
}

describe('a room', () => {
  test.each<[RoomType, number, number]>([
    ['bedroom', 2000, 2000],
    ['living', 2250, 2500],
    ['office', 2500, 2500],
    ['kitchen', 3000, 3500],
    ['conservatory', 4000, 5000],
    ['server', 6000, 6000],
  ])('of 50 m³ and type %s has a load of %d W and a suggestion of %d W', (type, loadW, suggestedW) => {
    expect(calculateRoomCapacity(buildRoom('A', { type, ...fiftyCubicMetres }))).toMatchObject({
      loadW,
      suggestedW,
    });
  });

  test('has its volume rounded half up to 0.1 m³ before the load is calculated', () => {
    const room = buildRoom('A', { lengthMm: 3500, widthMm: 3000, heightMm: 2500 });

    expect(calculateRoomCapacity(room)).toMatchObject({ volumeDeciM3: 263, loadW: 1052 });
  });

  test('above 12.5 kW is not capped but rounded up to 0.1 kW', () => {
    const room = buildRoom('A', { type: 'server', lengthMm: 9000, widthMm: 5000, heightMm: 2450 });

    expect(calculateRoomCapacity(room)).toMatchObject({
      loadW: 13_236,
      suggestedW: 13_300,
      exceedsStandardSizes: true,
    });
  });

  test('takes its override as its effective capacity', () => {
    expect(calculateRoomCapacity(buildRoom('A', { overrideW: 3000 }))).toMatchObject({
      suggestedW: 2000,
      effectiveW: 3000,
    });
  });

  test('has no capacity while a dimension is unmeasured', () => {
    expect(calculateRoomCapacity(buildRoom('A', { heightMm: null })).effectiveW).toBeNull();
  });
});

describe('an indoor unit', () => {
  const serverRoom = buildRoom('A', { type: 'server', lengthMm: 8000, widthMm: 4000, heightMm: 2000 });
  const twoUnits = [buildUnit('A', { id: 'first' }), buildUnit('A', { id: 'second' })];

  test('that shares a room takes its share of the load, not of the suggested size', () => {
    const room = buildRoom('A', { type: 'conservatory', ...fiftyCubicMetres });

    expect(planUnits([room], twoUnits).units.map((unit) => unit.requiredW)).toEqual([2000, 2000]);
  });

  test('that shares a room with an override takes its share of the override', () => {
    expect(planUnits([{ ...serverRoom, overrideW: 11_000 }], twoUnits).units[0]?.requiredW).toBe(6000);
  });

  test('shares a room with a unit of another system', () => {
    const systems = twoUnits.map((unit) => buildSystem('single', [unit], { id: unit.id }));

    expect(planSystems({ rooms: [serverRoom], systems }).map((plan) => plan.loadW)).toEqual([3840, 3840]);
  });

  test('that is ducted requires the sum of its rooms and reports their summed load', () => {
    const rooms = ['A', 'B', 'C'].map((name) => buildRoom(name, { lengthMm: 3700, widthMm: 3000 }));
    const unit = buildUnit('A', { unitType: 'ducted', roomIds: ['A', 'B', 'C'] });

    expect(planUnits(rooms, [unit]).units[0]).toMatchObject({ requiredW: 6000, loadW: 3192 });
  });

  test('takes its own override over its rooms', () => {
    const [unit] = planUnits([serverRoom], [buildUnit('A', { overrideW: 3500 })]).units;

    expect(unit).toMatchObject({ derivedW: 10_000, requiredW: 3500 });
  });

  test('has no required capacity once its room is deleted', () => {
    expect(planUnits([], [buildUnit('A')]).units[0]?.requiredW).toBeNull();
  });
});

test('the shares of a room add up to exactly its load', () => {
  const units = ['first', 'second', 'third'].map((id) => buildUnit('A', { id }));

  expect(planUnits([buildRoom('A', fiftyCubicMetres)], units).loadW).toBe(2000);
});
