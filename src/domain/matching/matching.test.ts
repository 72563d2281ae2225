import { buildCatalog, buildEquipment } from '../../../dev/fixtures/priceRecords';
import { buildRoom, buildSystem, buildUnit } from '../../../dev/fixtures/surveyRecords';
import { planSystems } from '../capacity/systemPlans';
import type { PriceBookItem } from '../prices/types';
import type { IndoorUnit, System, SystemType } from '../survey/types';
import { formatLimitFigures } from './describeLimits';
import { checkLimits } from './limits';
import { estimateTopUpGrams, getPrechargedMm, listMatchedPipeRuns } from './matchedPipework';
import { matchSystem } from './matchSystem';
import type { LimitCheck, LimitCode, SystemMatch } from './types';

const wall = buildEquipment('W20', 'wall', 2000);

interface Job {
  type?: SystemType;
  /** Each unit has its own bedroom, with a 1,344 W load and a 2.0 kW requirement. */
  units?: Partial<IndoorUnit>[];
  system?: Partial<System>;
  swaps?: Record<string, string>;
}

function matchJob(
  items: PriceBookItem[],
  { type = 'single', units = [{}], system, swaps = {} }: Job = {},
): SystemMatch {
  const rooms = units.map((_, index) => buildRoom(`room-${index}`));
  const indoorUnits = rooms.map((room, index) => buildUnit(room.id, units[index]));
  const [plan] = planSystems({ rooms, systems: [buildSystem(type, indoorUnits, system)] });
  return matchSystem(plan!, buildCatalog(items).equipment, swaps);
}

function getIndoorSku(items: PriceBookItem[], job?: Job): string | undefined {
  return matchJob(items, job).indoorMatches[0]?.item?.sku;
}

function getOutdoorSku(items: PriceBookItem[], job?: Job): string | undefined {
  return matchJob(items, job).outdoorMatch?.item?.sku;
}

function getLimit(code: LimitCode, outdoorItem: PriceBookItem, job: Job): LimitCheck | undefined {
  const match = matchJob([wall, outdoorItem], { ...job, swaps: { 'outdoor:system': outdoorItem.sku } });
  return checkLimits(match.outdoorItem!, match.plan.system.type, match.measurements).find(
    (limit) => limit.code === code,
  );
}

function buildMulti(sku: string, capacityW: number, changes: Partial<PriceBookItem> = {}): PriceBookItem {
  return buildEquipment(sku, 'outdoor_multi', capacityW, changes);
}

function buildRoutes(...metres: number[]): Job {
  return { type: 'multi', units: metres.map((length) => ({ routeLengthMm: length * 1000 })) };
}

describe('an indoor unit', () => {
  test('is the smallest of its type that covers the required capacity', () => {
    const items = [
      buildEquipment('W35', 'wall', 3500),
      buildEquipment('W19', 'wall', 1900),
      buildEquipment('W25', 'wall', 2500),
      buildEquipment('C20', 'cassette', 2000),
    ];

    expect(getIndoorSku(items)).toBe('W25');
  });

  test('breaks a tie by lower cost, then by SKU', () => {
    const items = [
      { ...wall, sku: 'A' },
      { ...wall, sku: 'C', costMinor: 1 },
      { ...wall, sku: 'B', costMinor: 1 },
    ];

    expect(getIndoorSku(items)).toBe('B');
  });

  test('is of the brand, whatever its case and surrounding spaces', () => {
    expect(
      getIndoorSku([
        { ...wall, sku: 'A', brand: 'Other' },
        { ...wall, brand: ' ACME ' },
      ]),
    ).toBe('W20');
  });

  test('must list the system type if it lists any', () => {
    expect(getIndoorSku([{ ...wall, systemTypes: ['vrf'] }, buildEquipment('W25', 'wall', 2500)])).toBe(
      'W25',
    );
  });

  test('of a multi-split is never a set', () => {
    expect(getIndoorSku([{ ...wall, includesOutdoor: true }], { type: 'multi' })).toBeUndefined();
  });

  test('without a match names the largest row and counts with its required capacity', () => {
    const [match] = matchJob([buildEquipment('W71', 'wall', 7100)], {
      units: [{ overrideW: 12_500 }],
    }).indoorMatches;

    expect(match).toMatchObject({ item: null, reason: 'Largest wall unit is 7.1 kW', capacityW: 12_500 });
  });

  test('follows a swap', () => {
    expect(
      getIndoorSku([wall, buildEquipment('W50', 'wall', 5000)], { swaps: { 'indoor:unit-room-0': 'W50' } }),
    ).toBe('W50');
  });

  test('ignores a swap to a row of another unit type', () => {
    expect(
      getIndoorSku([wall, buildEquipment('C20', 'cassette', 2000)], {
        swaps: { 'indoor:unit-room-0': 'C20' },
      }),
    ).toBe('W20');
  });
});

describe('the outdoor unit of a single-split', () => {
  const outdoorItems = [
    buildEquipment('O20', 'outdoor_single', 2000),
    buildEquipment('O35', 'outdoor_single', 3500),
  ];

  test('is absent for a set, which carries the outdoor figures', () => {
    const match = matchJob([{ ...wall, includesOutdoor: true }, ...outdoorItems]);

    expect([match.outdoorMatch, match.outdoorItem?.sku]).toEqual([null, 'W20']);
  });

  test('is the paired SKU', () => {
    expect(getOutdoorSku([{ ...wall, pairedSku: 'O35' }, ...outdoorItems])).toBe('O35');
  });

  test('is the smallest that covers the matched capacity, not the required capacity', () => {
    expect(getOutdoorSku([buildEquipment('W25', 'wall', 2500), ...outdoorItems])).toBe('O35');
  });

  test.each(['GONE', 'W20'])(
    'is matched by capacity when the paired SKU %s is not an outdoor row',
    (pairedSku) => {
      expect(getOutdoorSku([{ ...wall, pairedSku }, ...outdoorItems])).toBe('O20');
    },
  );
});

describe('the outdoor unit of a multi-split', () => {
  const threeUnits = buildRoutes(10, 10, 20);

  test('has enough ports, and a blank port count is not a limit', () => {
    expect(
      getOutdoorSku(
        [wall, buildMulti('M60', 6000, { maxIndoorUnits: 2 }), buildMulti('M80', 8000)],
        threeUnits,
      ),
    ).toBe('M80');
  });

  test('covers the required capacity, not the matched capacity', () => {
    const items = [buildEquipment('W25', 'wall', 2500), buildMulti('M60', 6000), buildMulti('M80', 8000)];

    expect(getOutdoorSku(items, threeUnits)).toBe('M60');
  });

  test('is a larger one when the smallest fails its pipe limits', () => {
    expect(
      getOutdoorSku(
        [wall, buildMulti('M60', 6000, { maxPipeMm: 15_000 }), buildMulti('M80', 8000)],
        threeUnits,
      ),
    ).toBe('M80');
  });

  test('is the smallest with the capacity when all fail their pipe limits', () => {
    const limit = { maxTotalPipeMm: 30_000 };

    expect(
      getOutdoorSku([wall, buildMulti('M60', 6000, limit), buildMulti('M80', 8000, limit)], threeUnits),
    ).toBe('M60');
  });

  test('is the largest, then the cheapest, within its ratio when none has the capacity', () => {
    const items = [
      wall,
      buildMulti('M48', 4800),
      buildMulti('M52', 5200),
      buildMulti('M52B', 5200, { costMinor: 1 }),
    ];

    expect(getOutdoorSku(items, threeUnits)).toBe('M52B');
  });

  test('is not one whose ratio would exceed its maximum', () => {
    expect(getOutdoorSku([wall, buildMulti('M45', 4500)], threeUnits)).toBeUndefined();
  });

  test('is not one that is under the summed load', () => {
    expect(
      getOutdoorSku([wall, buildMulti('M40', 4000, { maxRatioMilliPercent: 200_000 })], threeUnits),
    ).toBeUndefined();
  });
});

describe('limits', () => {
  const fourPort = buildMulti('MXZ-4A80VA', 8000, {
    maxIndoorUnits: 4,
    maxPipeMm: 25_000,
    maxTotalPipeMm: 70_000,
  });

  test('routes of 20, 20, 20 and 11 m exceed the 70 m total of a Mitsubishi MXZ-4A80VA', () => {
    expect(getLimit('total_pipe_length_exceeded', fourPort, buildRoutes(20, 20, 20, 11))?.status).toBe(
      'failed',
    );
  });

  test('routes of 20, 20, 20 and 10 m pass it, as the 10% allowance does not count', () => {
    expect(getLimit('total_pipe_length_exceeded', fourPort, buildRoutes(20, 20, 20, 10))?.status).toBe(
      'passed',
    );
  });

  test('a fifth unit fails four ports', () => {
    expect(getLimit('too_many_indoor_units', fourPort, buildRoutes(5, 5, 5, 5, 5))?.status).toBe('failed');
  });

  test('the longest route includes the main', () => {
    const job = { ...buildRoutes(20, 5), system: { mainLengthMm: 6000 } };

    expect(getLimit('pipe_length_exceeded', fourPort, job)).toMatchObject({
      value: 26_000,
      status: 'failed',
    });
  });

  test('a unit below the outdoor unit counts with its absolute height', () => {
    const job: Job = { type: 'multi', units: [{ heightDifferenceMm: -16_000 }] };

    expect(getLimit('height_difference_exceeded', { ...fourPort, maxHeightMm: 15_000 }, job)?.status).toBe(
      'failed',
    );
  });

  test('the nearest unit is checked against the minimum', () => {
    expect(
      getLimit('pipe_length_below_minimum', { ...fourPort, minPipeMm: 3000 }, buildRoutes(20, 2))?.status,
    ).toBe('failed');
  });

  test('a blank limit is not checked', () => {
    expect(getLimit('pipe_length_exceeded', buildMulti('M40', 4000), buildRoutes(5, 5))?.status).toBe(
      'not_checked',
    );
  });

  test('a limit is not passed while a route is unmeasured', () => {
    const job: Job = { type: 'multi', units: [{}, { routeLengthMm: null }] };

    expect(getLimit('pipe_length_exceeded', fourPort, job)?.status).toBe('not_checked');
  });

  test.each([
    [5000, 'passed'],
    [5001, 'failed'],
    [3077, 'passed'],
    [3076, 'failed'],
  ])('4.0 kW connected to %d W has %s the default ratio of 80–130%%', (capacityW, status) => {
    expect(
      getLimit('connection_ratio_out_of_range', buildMulti('M', capacityW), buildRoutes(5, 5))?.status,
    ).toBe(status);
  });

  test('a failed ratio does not read as equal to its limit', () => {
    const limit = getLimit('connection_ratio_out_of_range', buildMulti('M', 3070), buildRoutes(5, 5));

    expect(formatLimitFigures(limit!)).toBe('130.29% (80–130%)');
  });
});

describe('pipework', () => {
  const outdoorItem = buildEquipment('O25', 'outdoor_single', 2500, {
    prechargedMm: 7500,
    refrigerantMgPerM: 10_000,
  });
  const getTopUp = (match: SystemMatch) =>
    estimateTopUpGrams(match, listMatchedPipeRuns(match), (size) => ({
      ...wall,
      refrigerantMgPerM: size.liquid === '1/4' ? 22_000 : 59_000,
    }));

  test('a route takes the model’s own sizes only when the row gives both', () => {
    const getGasSize = (changes: Partial<PriceBookItem>) =>
      listMatchedPipeRuns(matchJob([buildEquipment('W35', 'wall', 3500, changes)]))[0]?.size?.gas;

    expect([getGasSize({ liquidPipe: '1/4', gasPipe: '3/8' }), getGasSize({ gasPipe: '3/8' })]).toEqual([
      '3/8',
      '1/2',
    ]);
  });

  test('the pre-charged length comes from an indoor row when the outdoor row has none', () => {
    expect(
      getPrechargedMm(
        matchJob([
          { ...wall, prechargedMm: 5000 },
          { ...outdoorItem, prechargedMm: undefined },
        ]),
      ),
    ).toBe(5000);
  });

  test('a Panasonic Z25 on a 10 m run needs 25 g', () => {
    expect(getTopUp(matchJob([wall, outdoorItem], { units: [{ routeLengthMm: 10_000 }] }))).toBe(25);
  });

  test('a run within the pre-charged length needs nothing', () => {
    expect(getTopUp(matchJob([wall, outdoorItem]))).toBe(0);
  });

  test('VRF top-up charges each run at the rate of its pipe row', () => {
    const items = [wall, buildEquipment('V121', 'vrf_outdoor', 12_100)];

    expect(
      getTopUp(matchJob(items, { type: 'vrf', units: [{}, {}], system: { mainLengthMm: 10_000 } })),
    ).toBe(10 * 59 + 10 * 22);
  });
});
