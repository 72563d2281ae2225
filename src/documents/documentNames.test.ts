import { buildSource, requireContent } from '../../dev/fixtures/documentSources';
import { getDocumentName } from './documentNames';

function getQuoteName(customerName: string): string {
  return getDocumentName(
    requireContent(
      'short_quote',
      buildSource('single-split', () => ({ customerName })),
    ),
  );
}

describe('getDocumentName', () => {
  it.each([
    ['Priya Raman', 'Quotation Q-0001 - Priya Raman'],
    ['Frost & Co <Unit B>', 'Quotation Q-0001 - Frost & Co Unit B'],
    ['Żółć Холод 冷氣 تبريد', 'Quotation Q-0001 - Żółć Холод 冷氣 تبريد'],
    ['../../a\\b:c*?"|%#\n\u202efdp', 'Quotation Q-0001 - a b c fdp'],
    ['...', 'Quotation Q-0001'],
  ])('names the quote of %j', (customerName, expectedName) => {
    expect(getQuoteName(customerName)).toBe(expectedName);
  });

  it.each(['😀', '한', 'ệ'])('keeps a long name of %s under 255 bytes, also when decomposed', (character) => {
    expect(Buffer.byteLength(`${getQuoteName(character.repeat(300))}.pdf`.normalize('NFD'))).toBeLessThan(
      255,
    );
  });

  it('marks a draft', () => {
    expect(getDocumentName(requireContent('short_quote', buildSource('no-match')))).toMatch(/^DRAFT /);
  });
});
