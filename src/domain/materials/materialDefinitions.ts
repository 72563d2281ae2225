import type { MaterialGroup, MaterialKey } from './types';

interface MaterialDefinition {
  label: string;
  group: MaterialGroup;
  /** The quantity rule in the installer's words. */
  rule: string;
}

export const materialDefinitions: Record<MaterialKey, MaterialDefinition> = {
  pipe_pair: { label: 'Pipe pair', group: 'pipe', rule: 'Each run + 10%, rounded up' },
  branch_joint: { label: 'Branch joints', group: 'pipe', rule: 'One fewer than the indoor units' },
  trunking: {
    label: 'Trunking, 2 m lengths',
    group: 'trunking',
    rule: 'Each run rounded up to whole lengths',
  },
  trunking_bend: { label: 'Trunking bends', group: 'trunking', rule: 'One per 3 m of each run' },
  interconnect_cable: {
    label: 'Interconnect cable',
    group: 'cable',
    rule: 'Follows the pipe, + 2 m per unit',
  },
  power_cable: { label: 'Power cable', group: 'cable', rule: 'The cable run, as measured' },
  drain_hose: { label: 'Drain hose', group: 'drainage', rule: 'Each drain, as measured' },
  condensate_pump: { label: 'Condensate pumps', group: 'pumps', rule: 'One per pumped drain' },
  duct: { label: 'Ducting', group: 'ducting', rule: 'As measured' },
  vent: { label: 'Vents', group: 'vents', rule: 'As counted' },
  plenum: { label: 'Plenums', group: 'plenums', rule: 'As counted' },
  outdoor_bracket: { label: 'Outdoor bracket kits', group: 'supports', rule: 'One per outdoor unit' },
  mounting_kit: { label: 'Mounting kits', group: 'accessories', rule: 'One per indoor unit' },
  isolator: { label: 'Isolators', group: 'accessories', rule: 'One per system that needs one' },
};
