import { suggestLinks } from './suggestLinks';
import { runTask } from './task';
import type { PriceItem, PriceUnit } from './types';

function suggestFor(description: string, unit: PriceUnit = 'm') {
  const item: PriceItem = { sku: 'S1', category: 'material', description, unit, costMinor: 100 };
  return runTask(suggestLinks([item], []));
}

describe('suggestLinks', () => {
  it.each([
    ['Insulated copper pair 1/4" x 3/8"', 'pipe_pair:1/4+3/8'],
    ['Twin coil 6.35/12.7 mm', 'pipe_pair:1/4+1/2'],
    ['Line set ⅜ + ⅝', 'pipe_pair:3/8+5/8'],
    ['Slimduct trunking 75 mm', 'trunking'],
    ['Trunking flat bend', 'trunking_bend'],
    ['SY cable 4 core 1.5 mm', 'interconnect_cable'],
    ['Twin and earth 2.5', 'power_cable'],
    ['Condensate drain pipe 16 mm', 'drain_hose'],
    ['Mini condensate pump', 'condensate_pump'],
    ['Flexible ducting 200 mm', 'duct'],
    ['Condenser wall bracket 90 kg', 'outdoor_bracket'],
    ['Rotary isolator 20 A', 'isolator'],
    ['REFNET joint', 'branch_joint'],
  ])('suggests %s for %s', (description, expectedKey) => {
    expect([...suggestFor(description).materials.keys()]).toEqual([expectedKey]);
  });

  it.each(['Pipe clip 1/4" and 3/8"', 'Copper tube 1/4"', 'Trunking end cover', 'Solvent'])(
    'suggests nothing for %s',
    (description) => {
      expect(suggestFor(description).materials.size).toBe(0);
    },
  );

  it('reads the length of a coil that is sold whole', () => {
    const { materials } = suggestFor('Drain hose 16 mm x 30m', 'each');
    expect(materials.get('drain_hose')?.link.source).toEqual({
      kind: 'item',
      sku: 'S1',
      packLengthMm: 30_000,
    });
  });

  it('does not suggest a coil of unknown length', () => {
    expect(suggestFor('Drain hose 16 mm', 'each').materials.size).toBe(0);
  });

  it('suggests a row priced by the hour as the labour rate', () => {
    expect(suggestFor('Engineer', 'hour').labourRates).toMatchObject([{ sku: 'S1' }]);
  });
});
