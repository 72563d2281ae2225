import { loadQuotedVisit, type CaseName } from '../../../dev/fixtures/quoteCases';
import type { PriceBook } from '../prices/types';
import { updateSystem } from '../survey/systems';
import type { IndoorUnit } from '../survey/types';
import { updateUnit } from '../survey/units';
import type { Visit } from '../visit/types';
import { createVariant } from './createVariant';
import { describeChange } from './describeLines';
import { dismissLineChanges, listLineChanges } from './lineChanges';
import {
  confirmLineEdit,
  editLine,
  findLine,
  keepOrphanedEdit,
  markNotCharged,
  setLineRemoved,
  swapUnit,
  type LineInput,
} from './lineEdits';
import { indexPriceBook } from './priceCatalog';
import { recalculateVariants } from './recalculateVariants';
import { chooseCandidate, evaluateCandidate, getSwapOptions } from './swapCandidates';
import type { QuoteLine, QuoteVariant } from './types';
import { previewPriceUpdate } from './updatePrices';
import { offerVariant, removeVariant, restoreVariant, setVariantSettings, updateVariant } from './variants';

const INDOOR_KEY = 'indoor:system-1-unit-1';
const OUTDOOR_KEY = 'outdoor:system-1';

/** A worked example whose first variant is edited and recalculated as the visit store would. */
function openQuote(name: CaseName) {
  const { visit, catalogsByBookId } = loadQuotedVisit(name);
  const quote = {
    visit,
    catalog: catalogsByBookId.get(visit.variants[0]!.priceBookId)!,
    get variant(): QuoteVariant {
      return quote.visit.variants[0]!;
    },
    getLine: (sourceKey: string): QuoteLine => findLine(quote.variant, sourceKey)!,
    listCodes: () => quote.variant.result.failedChecks.map((check) => check.code),
    editVisit(edit: (visit: Visit) => Visit): void {
      quote.visit = recalculateVariants(edit(quote.visit), catalogsByBookId);
    },
    editVariant(edit: (variant: QuoteVariant) => QuoteVariant): void {
      quote.editVisit((current) => updateVariant(current, quote.variant.id, edit));
    },
    editLine(sourceKey: string, changes: Partial<LineInput>): void {
      const line = quote.getLine(sourceKey);
      quote.editVariant((variant) => editLine(variant, line, changes));
    },
    changeUnit(changes: Partial<IndoorUnit>): void {
      quote.editVisit((current) =>
        updateSystem(current, 'system-1', (system) => updateUnit(system, 'system-1-unit-1', changes)),
      );
    },
    previewUpdate(changes: Partial<PriceBook>) {
      const catalog = indexPriceBook({ ...quote.catalog.book, id: 'next', ...changes });
      return previewPriceUpdate(quote.visit, quote.variant, { catalog, extraPrices: {} });
    },
  };
  return quote;
}

describe('recalculation', () => {
  test('leaves a variant whose catalog is not loaded', () => {
    const visit = { ...loadQuotedVisit('single-split').visit, systems: [] };

    expect(recalculateVariants(visit, new Map())).toBe(visit);
  });

  test('highlights a changed line with its old value until the highlights are dismissed', () => {
    const quote = openQuote('single-split');

    quote.changeUnit({ drainMm: 5000 });

    expect(listLineChanges(quote.variant).map((change) => describeChange(change, 'GBP'))).toEqual([
      'Was 3 m, now 5 m',
    ]);
    expect(listLineChanges(dismissLineChanges(quote.variant))).toEqual([]);
  });

  test('keeps the oldest unseen value over several changes', () => {
    const quote = openQuote('single-split');

    quote.changeUnit({ drainMm: 5000 });
    quote.changeUnit({ drainMm: 6000 });

    expect(listLineChanges(quote.variant)[0]?.previous?.quantityMilli).toBe(3000);
  });
});

describe('an edited line', () => {
  test('keeps its price while its quantity follows the survey', () => {
    const quote = openQuote('single-split');
    quote.editLine('drain_hose', { unitPriceMinor: 100 });

    quote.changeUnit({ drainMm: 5000 });

    expect([quote.getLine('drain_hose').totalMinor, quote.listCodes()]).toEqual([500, []]);
  });

  test('does not change the price in the next quote', () => {
    const quote = openQuote('single-split');

    quote.editLine(INDOOR_KEY, { unitPriceMinor: 1 });

    expect(findLine(createVariant('next', quote.visit, quote.catalog), INDOOR_KEY)?.unitPriceMinor).toBe(
      30_355,
    );
  });

  test('asks for a review when another model is matched, until it is confirmed', () => {
    const quote = openQuote('single-split');
    quote.editLine(INDOOR_KEY, { unitPriceMinor: 25_000 });

    quote.changeUnit({ overrideW: 5000 });
    expect(quote.listCodes()).toEqual(['edit_needs_review']);

    quote.editVariant((variant) => confirmLineEdit(variant, quote.getLine(INDOOR_KEY)));
    expect(quote.listCodes()).toEqual([]);
  });

  test('is no longer edited once its calculated values are typed back', () => {
    const quote = openQuote('single-split');
    quote.editLine('drain_hose', { quantityMilli: 9000 });

    quote.editLine('drain_hose', { quantityMilli: 3000 });

    expect(quote.variant.edits.lines).toEqual({});
  });

  test('whose source has gone can be kept as a custom line', () => {
    const quote = openQuote('single-split');
    quote.editLine('drain_hose', { quantityMilli: 9000 });
    quote.changeUnit({ drainMm: 0 });

    quote.editVariant((variant) => keepOrphanedEdit(variant, variant.result.orphanedEdits[0]!, 'kept'));

    expect(quote.getLine('custom:kept')).toMatchObject({ description: 'Drain hose 16 mm', totalMinor: 1044 });
    expect(quote.variant.result.orphanedEdits).toEqual([]);
  });
});

describe('a removed line', () => {
  test('leaves the subtotal', () => {
    const quote = openQuote('single-split');

    quote.editVariant((variant) => setLineRemoved(variant, quote.getLine('drain_hose'), true));

    expect(quote.variant.result.totals.subtotalMinor).toBe(163_297 - 348);
  });

  test('asks for a review when the survey needs more of it', () => {
    const quote = openQuote('single-split');
    quote.editVariant((variant) => setLineRemoved(variant, quote.getLine('drain_hose'), true));

    quote.changeUnit({ drainMm: 30_000 });

    expect(quote.listCodes()).toEqual(['edit_needs_review']);
  });
});

describe('"No matching unit"', () => {
  test('is resolved by a typed price or by not charging, and then names the unit', () => {
    const quote = openQuote('no-match');

    quote.editLine(INDOOR_KEY, { unitPriceMinor: 150_000 });
    quote.editVariant((variant) => markNotCharged(variant, quote.getLine(OUTDOOR_KEY)));

    expect(quote.variant.result.isComplete).toBe(true);
    expect(quote.getLine(INDOOR_KEY).description).toBe('Wall unit, 12.5 kW');
  });

  test('is not resolved by removing the line', () => {
    const quote = openQuote('no-match');

    for (const key of [INDOOR_KEY, OUTDOOR_KEY])
      quote.editVariant((variant) => setLineRemoved(variant, quote.getLine(key), true));

    expect(quote.variant.result.isComplete).toBe(false);
  });
});

describe('a swap', () => {
  test('lists smaller units that cover the load, with their saving and checks', () => {
    const { visit, variant, catalog } = openQuote('multi-split');
    const options = getSwapOptions(visit, variant, catalog, OUTDOOR_KEY)!;

    const candidates = options.items.map((item) => evaluateCandidate(options, item, variant, catalog));

    expect(
      candidates.map(({ item, coverage, differenceMinor }) => [item.sku, coverage, differenceMinor]),
    ).toEqual([
      ['NV-M80', 'required', 0],
      ['NV-M68', 'load', -23_556],
      ['NV-M100', 'required', 39_260],
      ['NV-M52', 'none', -54_964],
    ]);
  });

  test('is checked like any match', () => {
    const quote = openQuote('multi-split');

    quote.editVariant((variant) => swapUnit(variant, OUTDOOR_KEY, 'NV-M52'));

    expect(quote.listCodes()).toEqual(['unit_undersized', 'connection_ratio_out_of_range']);
  });

  test('is cleared by choosing the automatic match', () => {
    const { visit, variant: original, catalog } = openQuote('multi-split');
    const variant = swapUnit(original, OUTDOOR_KEY, 'NV-M68');
    const options = getSwapOptions(visit, variant, catalog, OUTDOOR_KEY)!;

    const automatic = evaluateCandidate(options, options.automaticSlot.match.item!, variant, catalog);

    expect(chooseCandidate(variant, options, automatic).edits.swaps).toEqual({});
  });

  test('whose SKU has left the price list is shown for a decision, and the automatic match is priced', () => {
    const quote = openQuote('multi-split');
    quote.editVariant((variant) => swapUnit(variant, OUTDOOR_KEY, 'NV-M68'));

    const { updatedVariant } = quote.previewUpdate({
      items: quote.catalog.book.items.filter((item) => item.sku !== 'NV-M68'),
    });

    expect(updatedVariant.result.orphanedEdits).toMatchObject([{ kind: 'swap', sourceKey: OUTDOOR_KEY }]);
    expect(findLine(updatedVariant, OUTDOOR_KEY)?.sku).toBe('NV-M80');
  });
});

describe('a price update', () => {
  test('previews the changed lines and the difference in the total', () => {
    const quote = openQuote('single-split');
    const items = quote.catalog.book.items.map((item) =>
      item.sku === 'LB-WALL' ? { ...item, costMinor: 5800 } : item,
    );

    const { lineChanges, differenceMinor } = quote.previewUpdate({ items });

    expect([lineChanges.map((change) => change.current?.sku), differenceMinor]).toEqual([['LB-WALL'], 4800]);
  });

  test('keeps a tax rate that was changed on the variant, and takes the new deposit', () => {
    const quote = openQuote('single-split');
    quote.editVariant((variant) => setVariantSettings(variant, { taxRateMilliPercent: 0 }));
    const settings = {
      ...quote.catalog.book.settings,
      taxRateMilliPercent: 21_000,
      depositMilliPercent: 50_000,
    };

    expect(quote.previewUpdate({ settings }).updatedVariant).toMatchObject({
      taxRateMilliPercent: 0,
      depositMilliPercent: 50_000,
    });
  });
});

describe('the offer', () => {
  const { visit } = loadQuotedVisit('single-split');
  const listOfferedIds = ({ variants }: Visit) =>
    variants.filter((variant) => variant.isOffered).map(({ id }) => id);

  test('moves from one variant to another', () => {
    expect(listOfferedIds(offerVariant(offerVariant(visit, 'Norvane'), 'Kaldera'))).toEqual(['Kaldera']);
  });

  test('stays with one variant when a removed offered variant is restored', () => {
    const { variants } = offerVariant(visit, 'Norvane');
    const current = offerVariant(removeVariant({ ...visit, variants }, 'Norvane'), 'Kaldera');

    expect(listOfferedIds(restoreVariant(current, variants, variants[0]!))).toEqual(['Kaldera']);
  });
});
