import { caseNames, loadSurveyCase, readCaseFile } from '../fixtures/quoteCases';
import { readSurveyCase } from '../fixtures/readSurveyCase';
import { priceSurveyCase, type VariantSummary } from './priceSurveyCase';

function sortLines(variant: VariantSummary): VariantSummary {
  return { ...variant, lines: [...variant.lines].sort((a, b) => String(a.sku).localeCompare(String(b.sku))) };
}

test.each(caseNames)('the %s example gives its expected lines, checks and totals', (name) => {
  const expected: { variants: VariantSummary[] } = JSON.parse(
    readCaseFile(`${name}.expected.json`).toString(),
  );

  const variants = priceSurveyCase(loadSurveyCase(name), readCaseFile('prices.csv'));

  expect(variants.map(sortLines)).toEqual(expected.variants.map(sortLines));
});

test('an invalid survey file is refused with the name of the field', () => {
  expect(() => readSurveyCase({ taxRatePercent: 'twenty' })).toThrow(/taxRatePercent/);
});
