import { sumBy } from '../numbers';
import type { QuoteLine, QuoteLineKind } from './types';

const kindTitles: [QuoteLineKind, string][] = [
  ['equipment', 'Equipment'],
  ['material', 'Materials'],
  ['labour', 'Labour'],
  ['accessory', 'Accessories'],
  ['extra_pipe', 'Extra pipework'],
  ['custom', 'Other items'],
];

export interface QuoteSection {
  kind: QuoteLineKind;
  title: string;
  lines: QuoteLine[];
  totalMinor: number;
}

/** The non-empty categories, in the order that screens and documents show them. */
export function groupQuoteLines(lines: readonly QuoteLine[]): QuoteSection[] {
  return kindTitles.flatMap(([kind, title]) => {
    const sectionLines = lines.filter((line) => line.kind === kind);
    const totalMinor = sumBy(sectionLines, (line) => line.totalMinor);
    return sectionLines.length === 0 ? [] : [{ kind, title, lines: sectionLines, totalMinor }];
  });
}
