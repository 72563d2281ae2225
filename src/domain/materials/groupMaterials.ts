import { sumBy } from '../numbers';
import type { MaterialGroup, MaterialLine } from './types';

const groupTitles: [MaterialGroup, string][] = [
  ['units', 'Units'],
  ['pipe', 'Pipe'],
  ['trunking', 'Trunking'],
  ['cable', 'Cable'],
  ['drainage', 'Drainage'],
  ['pumps', 'Pumps'],
  ['ducting', 'Ducting'],
  ['vents', 'Vents'],
  ['plenums', 'Plenums'],
  ['supports', 'Supports'],
  ['accessories', 'Accessories'],
  ['extras', 'Extra materials'],
];

export interface MaterialSection {
  group: MaterialGroup;
  title: string;
  lines: MaterialLine[];
}

/** The non-empty groups, in schedule order. */
export function groupMaterials(lines: readonly MaterialLine[]): MaterialSection[] {
  return groupTitles
    .map(([group, title]) => ({ group, title, lines: lines.filter((line) => line.group === group) }))
    .filter((section) => section.lines.length > 0);
}

/** The pipe bought, overrides included. */
export function sumPipeMm(lines: readonly MaterialLine[]): number {
  return sumBy(lines, (line) => (line.materialKey === 'pipe_pair' ? line.quantityMilli : 0));
}
