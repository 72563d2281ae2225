import Papa from 'papaparse';

import {
  addCustomLine,
  buildHouseSource,
  buildSource,
  editFirstVariant,
  requireContent,
  signQuote,
} from '../../dev/fixtures/documentSources';
import type { DocumentSource } from './documentContent';
import { writeOrderCsv } from './orderList';
import type { Quote } from './types';

function readOrderRows(source: DocumentSource): Record<string, string>[] {
  const csv = writeOrderCsv(requireContent('order_list', source) as Quote);
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

describe('an order list', () => {
  it('adds up the units of one SKU, and has no price column', () => {
    const rows = readOrderRows(buildSource('multi-split')).filter((row) => row.SKU === 'NV-W20');

    expect(rows).toEqual([
      {
        SKU: 'NV-W20',
        Description: 'Norvane wall unit 2.0 kW',
        Quantity: '2',
        Unit: 'each',
        Quote: 'Q-0001',
        'Job reference': 'Priya Raman',
      },
    ]);
  });

  it('leaves out labour, extra pipework and typed lines', () => {
    const source = buildSource('multi-split', (visit) =>
      editFirstVariant(visit, (variant) => addCustomLine(variant, 'Scaffolding')),
    );
    const serviceLines = source.visit.variants[0]!.result.lines.filter(({ kind }) =>
      ['labour', 'extra_pipe', 'custom'].includes(kind),
    );
    const descriptions = readOrderRows(source).map((row) => row.Description);

    expect(new Set(serviceLines.map(({ kind }) => kind)).size).toBe(3);
    for (const line of serviceLines) expect(descriptions).not.toContain(line.description);
  });

  it('says what is required of a unit that has no match', () => {
    const descriptions = readOrderRows(buildSource('no-match')).map((row) => row.Description);

    expect(descriptions).toContainEqual(expect.stringMatching(/ kW \(model to be confirmed\)$/));
  });

  it('is for the accepted option', () => {
    expect(readOrderRows(signQuote(buildHouseSource(), 'Kaldera'))[0]?.SKU).toMatch(/^KD-/);
  });

  it('keeps a customer name that looks like a formula as text', () => {
    const source = buildSource('single-split', () => ({ customerName: '=1+1' }));

    expect(readOrderRows(source)[0]?.['Job reference']).toBe("'=1+1");
  });
});
