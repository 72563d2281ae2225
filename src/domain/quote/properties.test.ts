import fc from 'fast-check';

import { arbitrarySurvey } from '../../../dev/fixtures/arbitrarySurvey';
import { loadQuotedVisit } from '../../../dev/fixtures/quoteCases';
import { calculateUnitCapacities } from '../capacity/unitCapacity';
import { sumBy } from '../numbers';
import type { Survey } from '../survey/types';
import type { Visit } from '../visit/types';
import { editLine, findLine, saveCustomLine, setLineRemoved, swapUnit } from './lineEdits';
import { indexPriceBook } from './priceCatalog';
import { recalculateVariants } from './recalculateVariants';
import type { QuoteVariant } from './types';
import { setDiscount, setVariantSettings, updateVariant } from './variants';

const { visit: exampleVisit, catalogsByBookId } = loadQuotedVisit('single-split');
const parameters = { seed: 20_270_110, numRuns: 150 };

const arbitraryEdits = fc.record({
  lineIndex: fc.nat(),
  removedIndex: fc.nat(),
  quantityMilli: fc.integer({ min: 1, max: 99_999 }),
  unitPriceMinor: fc.integer({ min: -50_000, max: 500_000 }),
  taxRateMilliPercent: fc.integer({ min: 0, max: 30_000 }),
  depositMilliPercent: fc.integer({ min: 0, max: 100_000 }),
  discountMilliPercent: fc.integer({ min: 0, max: 100_000 }),
});
type Edits = typeof arbitraryEdits extends fc.Arbitrary<infer Value> ? Value : never;

function applyEdits(original: QuoteVariant, edits: Edits): QuoteVariant {
  const { lines } = original.result;
  const { quantityMilli, unitPriceMinor, taxRateMilliPercent, depositMilliPercent } = edits;
  const values = { description: 'Edited', quantityMilli, unitPriceMinor };
  let variant = editLine(original, lines[edits.lineIndex % lines.length]!, values);
  variant = setLineRemoved(variant, lines[edits.removedIndex % lines.length]!, true);
  variant = saveCustomLine(variant, {
    ...values,
    id: 'custom',
    sku: null,
    unit: 'each',
    unitCostMinor: null,
  });
  variant = swapUnit(variant, 'indoor:system-0-unit-0', 'NV-W71');
  variant = setVariantSettings(variant, { taxRateMilliPercent, depositMilliPercent });
  return setDiscount(variant, { kind: 'percent', milliPercent: edits.discountMilliPercent });
}

function quoteSurvey(survey: Survey, visit = exampleVisit): Visit {
  return recalculateVariants({ ...visit, ...survey }, catalogsByBookId);
}

function editFirstVariant(visit: Visit, edits: Edits): Visit {
  return recalculateVariants(
    updateVariant(visit, 'Norvane', (variant) => applyEdits(variant, edits)),
    catalogsByBookId,
  );
}

function assertForEditedQuotes(assertion: (visit: Visit) => void): void {
  fc.assert(
    fc.property(arbitrarySurvey, arbitraryEdits, (survey, edits) =>
      assertion(editFirstVariant(quoteSurvey(survey), edits)),
    ),
    parameters,
  );
}

test('printed lines sum to the subtotal', () => {
  assertForEditedQuotes(({ variants }) => {
    for (const { result } of variants)
      expect(sumBy(result.lines, (line) => line.totalMinor)).toBe(result.totals.subtotalMinor);
  });
});

test('deposit and balance are integers that sum to the total', () => {
  assertForEditedQuotes(({ variants }) => {
    for (const { totals } of variants.map((variant) => variant.result)) {
      expect(Object.values(totals).every(Number.isSafeInteger)).toBe(true);
      expect(totals.depositMinor + totals.balanceMinor).toBe(totals.totalMinor);
    }
  });
});

test('recalculating twice changes nothing, even after a round trip through JSON', () => {
  assertForEditedQuotes((visit) => {
    const storedVisit: Visit = JSON.parse(JSON.stringify(visit));
    expect(recalculateVariants(storedVisit, catalogsByBookId)).toBe(storedVisit);
  });
});

test('a variant with a line that has no price is never complete', () => {
  assertForEditedQuotes(({ variants }) => {
    for (const { result } of variants) {
      const hasUnpricedLine = result.lines.some(
        ({ pricing }) => pricing === 'unpriced' || pricing === 'unmatched',
      );
      expect(hasUnpricedLine && result.isComplete).toBe(false);
    }
  });
});

test('a matched indoor unit is never under the required capacity', () => {
  fc.assert(
    fc.property(arbitrarySurvey, (survey) => {
      const capacities = calculateUnitCapacities(survey);
      for (const { equipment } of quoteSurvey(survey).variants.flatMap((variant) => variant.result.lines)) {
        if (!equipment?.indoorUnitId || equipment.capacityW === null) continue;
        expect(equipment.capacityW).toBeGreaterThanOrEqual(
          capacities.get(equipment.indoorUnitId)!.requiredW!,
        );
      }
    }),
    parameters,
  );
});

test('after any survey change, each edit is either applied or shown for a decision', () => {
  fc.assert(
    fc.property(arbitrarySurvey, arbitraryEdits, arbitrarySurvey, (survey, edits, changedSurvey) => {
      const editedVisit = editFirstVariant(quoteSurvey(survey), edits);
      const variant = quoteSurvey(changedSurvey, editedVisit).variants[0]!;
      const isOrphaned = (kind: string, key: string) =>
        variant.result.orphanedEdits.some((orphan) => orphan.kind === kind && orphan.sourceKey === key);

      expect(findLine(variant, 'custom:custom')?.unitPriceMinor).toBe(edits.unitPriceMinor);
      for (const [key, edit] of Object.entries(editedVisit.variants[0]!.edits.lines)) {
        if (isOrphaned('line', key)) continue;
        const lines = edit.isRemoved ? variant.result.removedLines : variant.result.lines;
        expect(lines.find((line) => line.sourceKey === key)).toMatchObject(edit.overrides);
      }
      const swapKey = 'indoor:system-0-unit-0';
      expect(isOrphaned('swap', swapKey) || findLine(variant, swapKey)?.sku === 'NV-W71').toBe(true);
    }),
    parameters,
  );
});

test('the order of price rows does not matter', () => {
  const { book } = catalogsByBookId.get(exampleVisit.variants[0]!.priceBookId)!;
  const itemsWithTies = book.items.flatMap((item) => [item, { ...item, sku: `${item.sku}-B` }]);
  const shuffledItems = fc.shuffledSubarray(itemsWithTies, { minLength: itemsWithTies.length });
  const quoteWithRows = (survey: Survey, items: typeof itemsWithTies) =>
    recalculateVariants(
      { ...exampleVisit, ...survey },
      new Map([[book.id, indexPriceBook({ ...book, items })]]),
    ).variants[0];

  fc.assert(
    fc.property(arbitrarySurvey, shuffledItems, (survey, items) => {
      expect(quoteWithRows(survey, items)).toEqual(quoteWithRows(survey, itemsWithTies));
    }),
    parameters,
  );
});

test('editing one variant leaves the others alone', () => {
  fc.assert(
    fc.property(arbitrarySurvey, arbitraryEdits, (survey, edits) => {
      const visit = quoteSurvey(survey);
      const { variants } = editFirstVariant(visit, edits);

      expect(variants.map((variant, index) => variant === visit.variants[index])).toEqual([
        false,
        true,
        true,
      ]);
    }),
    parameters,
  );
});
