import {
  addCustomLine,
  buildHouseSource,
  buildSource,
  editFirstVariant,
  requireContent,
  sampleImagePaths,
  signQuote,
} from '../../dev/fixtures/documentSources';
import { getDocumentText } from '../../dev/testing/documentText';
import { formatMoney } from '../domain/format';
import { markNotCharged } from '../domain/quote/lineEdits';
import type { QuoteVariant } from '../domain/quote/types';
import type { DocumentKind } from '../domain/sales/types';
import { summarizeVisit } from '../domain/visit/summarizeVisit';
import type { DocumentSource } from './documentContent';
import { renderDocument } from './renderDocument';
import type { DocumentImages } from './types';

const pricedKinds = ['short_quote', 'detailed_quote', 'full_package', 'signed_quote'] as const;
const allKinds = [...pricedKinds, 'visit_report', 'order_list'] as const;
const images: DocumentImages = {
  urisByPath: new Map(Object.values(sampleImagePaths).map((path) => [path, `data:${path}`])),
  mapUri: 'data:map',
};
const house = buildHouseSource();
const signedHouse = signQuote(house, 'Norvane');

function renderHtml(
  kind: DocumentKind,
  source: DocumentSource,
  changes: Partial<DocumentImages> = {},
): string {
  return renderDocument(requireContent(kind, source), { ...images, ...changes }, '');
}

function renderText(kind: DocumentKind, source: DocumentSource, changes?: Partial<DocumentImages>): string {
  return getDocumentText(renderHtml(kind, source, changes));
}

function formatTotal(variant: QuoteVariant | undefined): string {
  return formatMoney(variant!.result.totals.totalMinor, 'GBP');
}

describe('every document', () => {
  it.each(allKinds)('%s is the same whatever the costs, mark-ups and workings are', (kind) => {
    const changeInstallerFields = ({ result, ...variant }: QuoteVariant): QuoteVariant => ({
      ...variant,
      result: {
        ...result,
        notices: ['Installer notice'],
        lines: result.lines.map((line) => ({
          ...line,
          unitCostMinor: 1,
          markup: { milliPercent: 987_000, source: 'item' },
          workings: ['Installer working'],
        })),
      },
    });
    const changedHouse = {
      ...house,
      visit: { ...house.visit, variants: house.visit.variants.map(changeInstallerFields) },
      company: { ...house.company, defaultMarkupMilliPercent: 987_000 },
    };

    expect(renderHtml(kind, signQuote(changedHouse, 'Norvane'))).toBe(renderHtml(kind, signedHouse));
  });

  it.each(allKinds)('%s does not mention cost, mark-up or margin', (kind) => {
    expect(renderText(kind, signedHouse)).not.toMatch(/cost|mark-?up|margin/i);
  });

  it.each(allKinds)('%s prints markup in any typed text as text', (kind) => {
    const markup = `"><script>`;
    const appendMarkup = (key: string, value: unknown): unknown =>
      typeof value === 'string' &&
      /name|address|phone|email|text|note|description|brand|caption|title|position|supply|requirements|details|numbers|location|^sku|color/i.test(
        key,
      )
        ? value + markup
        : value;
    const source = JSON.parse(JSON.stringify(signedHouse), appendMarkup) as DocumentSource;

    expect(renderHtml(kind, source)).not.toContain('<script');
    expect(renderText(kind, source)).toContain(`Priya Raman${markup}`);
  });

  it.each(pricedKinds)('%s prints the total that Home lists', (kind) => {
    const totalMinor = summarizeVisit(signedHouse.visit).minTotalMinor!;

    expect(renderText(kind, signedHouse)).toContain(`Total ${formatMoney(totalMinor, 'GBP')}`);
  });

  it.each(['visit_report', 'order_list'] as const)('%s prints no price', (kind) => {
    expect(renderText(kind, signedHouse)).not.toContain('£');
  });

  it('keeps an image URI inside its attribute', () => {
    expect(renderHtml('visit_report', house, { mapUri: 'data:"><script>' })).toContain(
      'src="data:%22><script>"',
    );
  });

  it('prints the company name in place of a missing logo', () => {
    const html = renderHtml('short_quote', house, { urisByPath: new Map() });

    expect(html).not.toContain('<img');
    expect(getDocumentText(html)).toMatch(/^Aire Valley Cooling Ltd/);
  });
});

describe('a quote', () => {
  it('prints its number, revision, date and validity', () => {
    expect(renderText('short_quote', house)).toContain(
      'Quote Q-0001 Revision 1 Date 10 January 2027 Valid until 9 February 2027',
    );
  });

  it('says what is installed in each room', () => {
    expect(renderText('short_quote', house)).toContain('Lounge Norvane wall unit 3.5 kW');
  });

  it('prints the tax, the deposit and the balance', () => {
    expect(renderText('short_quote', buildSource('multi-split'))).toContain(
      'Subtotal £4,753.10 VAT (20%) £950.62 Total £5,703.72 Deposit (30%) £1,711.12 Balance £3,992.60',
    );
  });

  it('prints a discount before the tax', () => {
    expect(renderText('short_quote', house)).toContain('Discount (5%) −£237.66 VAT (20%) £903.09');
  });

  it('prints the terms and the payment details', () => {
    const text = renderText('detailed_quote', house);

    expect(text).toContain(house.company.termsText);
    expect(text).toContain(house.company.paymentDetails);
  });

  it('in short form prints category totals and no line prices', () => {
    const text = renderText('short_quote', house);

    expect(text).toContain('Equipment £2,985.45');
    expect(text).not.toContain('£1,973.40');
  });

  it('in detailed form prints every line', () => {
    const text = renderText('detailed_quote', house);

    for (const line of house.visit.variants[0]!.result.lines) {
      expect(text).toContain(line.description);
      expect(text).toContain(formatMoney(line.totalMinor, 'GBP'));
    }
  });

  it('prints a line that is not charged as such', () => {
    const source = buildSource('single-split', (visit) =>
      editFirstVariant(visit, (variant) => markNotCharged(variant, variant.result.lines[0]!)),
    );

    expect(renderText('detailed_quote', source)).toContain('No charge');
  });

  it('prints a credit line as a negative amount', () => {
    const source = buildSource('single-split', (visit) =>
      editFirstVariant(visit, (variant) => addCustomLine(variant, 'Goodwill', -5000)),
    );

    expect(renderText('detailed_quote', source)).toContain('Goodwill 1 −£50.00 −£50.00');
  });

  it.each(['short_quote', 'detailed_quote'] as const)(
    '%s prints the other options after the quoted one',
    (kind) => {
      const text = renderText(kind, house);
      const [quotedIndex, optionIndex] = house.visit.variants.map((variant) =>
        text.indexOf(formatTotal(variant)),
      );

      expect(quotedIndex).toBeGreaterThan(0);
      expect(optionIndex).toBeGreaterThan(quotedIndex!);
    },
  );

  it('leaves the other options out unless they are included', () => {
    expect(renderText('detailed_quote', buildSource('multi-split'))).not.toContain('Kaldera');
  });

  it.each(['short_quote', 'detailed_quote', 'full_package'] as const)(
    '%s of an incomplete variant is marked as a draft',
    (kind) => {
      expect(renderText(kind, buildSource('no-match'))).toMatch(/Draft\..*to be confirmed.*Draft total/);
    },
  );

  it('of a complete variant is not marked as a draft', () => {
    expect(renderText('full_package', house)).not.toMatch(/draft/i);
  });
});

describe('a signed quote', () => {
  it('prints the name, date and revision', () => {
    expect(renderText('signed_quote', signedHouse)).toMatch(
      /Q-0001, revision 1.*Signed by Priya Raman Date 10 Jan 2027, 14:05/,
    );
  });

  it('prints only the option that was accepted', () => {
    const text = renderText('signed_quote', signQuote(house, 'Kaldera'));

    expect(text).toContain(`Total ${formatTotal(house.visit.variants[1])}`);
    expect(text).not.toContain('Norvane');
  });
});

describe('a visit report', () => {
  it('prints each room with its volume, load and capacity', () => {
    expect(renderText('visit_report', house)).toContain(
      'Lounge Living room 6.2 × 4.5 × 2.4 m 67.0 m³ 3.02 kW 3.5 kW',
    );
  });

  it('prints each route with its pipe sizes and drainage', () => {
    expect(renderText('visit_report', house)).toContain(
      'Study Wall unit, 2.0 kW 1/4" + 3/8" 15 m 4 m above 5 m Pump 6 m',
    );
  });

  it.each([
    'Quiet at night',
    'One spare way',
    'Ladder over the conservatory',
    'The side gate',
    'Ground floor',
  ])('prints "%s"', (text) => {
    expect(renderText('visit_report', house)).toContain(text);
  });

  it('captions each photo with its room or system', () => {
    expect(renderText('visit_report', house)).toMatch(
      /Whole site · Consumer unit.*Lounge · Indoor unit.*Multi-split.* · Bracket/,
    );
  });

  it('prints a placeholder for a missing photo', () => {
    expect(renderText('visit_report', house)).toContain('Photo not available');
  });

  it('prints the map, and says that it is an area map', () => {
    expect(renderHtml('visit_report', house)).toContain('src="data:map"');
    expect(renderText('visit_report', house)).toContain('This is an area map');
  });

  it('prints the coordinates and a street map link when there is no map', () => {
    const html = renderHtml('visit_report', house, { mapUri: null });

    expect(getDocumentText(html)).toContain('Coordinates 53.80080, -1.54910');
    expect(html).toContain('href="https://www.openstreetmap.org/?mlat=53.80080');
    expect(html).not.toContain('area map');
  });

  it('prints no location without coordinates', () => {
    expect(renderText('visit_report', buildSource('multi-split'))).not.toMatch(/Location|Coordinates/);
  });

  it('prints no section for an empty survey', () => {
    const source = buildSource('multi-split', () => ({ rooms: [], systems: [], variants: [] }));

    expect(renderHtml('visit_report', source)).not.toContain('<h2>');
  });
});

describe('a full package', () => {
  it('holds the report, the material schedule and the quotation, in that order', () => {
    expect(renderText('full_package', house)).toMatch(
      /Rooms.*Photos.*Material schedule.*Quotation.*Prices in detail/,
    );
  });

  it('prints one pipe line for a ducted unit that serves three rooms', () => {
    const [schedule = ''] =
      /Material schedule.*Trunking/.exec(renderText('full_package', buildSource('ducted'))) ?? [];

    expect(schedule.match(/" \+ /g)).toHaveLength(1);
  });
});
