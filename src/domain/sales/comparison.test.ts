import { loadQuotedVisit } from '../../../dev/fixtures/quoteCases';
import { offerVariant } from '../quote/variants';
import { compareVariants, listAcceptableVariants } from './comparison';

const { visit } = loadQuotedVisit('single-split');

it('lists the complete variants with the offered one first', () => {
  const { variants } = offerVariant(visit, 'Kaldera');
  expect(listAcceptableVariants(variants).map(({ brand }) => brand)).toEqual(['Kaldera', 'Norvane']);
});

it('gives the unit of each variant for a room', () => {
  expect(compareVariants(visit, visit.variants)[0].cells.map(({ detail }) => detail)).toEqual([
    'NV-W20',
    'KD-W25',
    'TS-S26',
  ]);
});

it('describes the outdoor unit of a set as included', () => {
  expect(compareVariants(visit, visit.variants)[1].cells[2].title).toBe('Included');
});

it('gives the deposit of each variant', () => {
  const { cells } = compareVariants(visit, visit.variants).find(({ title }) => title === 'Deposit');
  expect(cells.map(({ title }) => title)).toEqual(['£587.87', '£588.20', '£534.55']);
});
