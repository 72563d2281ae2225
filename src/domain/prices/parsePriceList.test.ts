import { readFileSync } from 'node:fs';

import { encodeText, encodings } from '../../../dev/testing/encodeText';
import { AmbiguousNumberError, MAX_FILE_BYTES, MAX_ROW_COUNT } from './import/refusals';
import { formatImportSummary } from './import/review';
import { parsePriceList } from './parsePriceList';

const HEADER = 'sku,category,description,unit,cost_price';

const parseText = (text: string) => parsePriceList(Buffer.from(text));
const parseRows = (...rows: string[]) => parseText([HEADER, ...rows].join('\n'));
const parsePrices = (...prices: string[]) =>
  parseRows(...prices.map((price, index) => `P${index},material,Pipe,m,"${price}"`));
const listCosts = (...prices: string[]) => parsePrices(...prices).items.map((item) => item.costMinor);

function parseEquipment(cells: Record<string, string>) {
  const row = {
    sku: 'E1',
    category: 'equipment',
    cost: '100.00',
    brand: 'Acme',
    unit_type: 'wall',
    capacity_kw: '2.5',
    ...cells,
  };
  return parseText([Object.keys(row).join(';'), Object.values(row).join(';')].join('\n'));
}

describe('the worked example', () => {
  const list = parsePriceList(readFileSync('dev/fixtures/cases/prices.csv'));

  it('counts mark-up rules apart from items', () => {
    expect(formatImportSummary(list)).toBe('87 items, 0 errors');
    expect(list.markupRules).toEqual({ equipment: 30_000, material: 40_000, labour: 0 });
  });

  it('stores every figure as an integer', () => {
    expect(list.items.find((item) => item.sku === 'NV-O20')).toStrictEqual({
      sku: 'NV-O20',
      category: 'equipment',
      description: 'Norvane outdoor unit 2.0 kW',
      unit: 'each',
      costMinor: 43_000,
      brand: 'Norvane',
      unitType: 'outdoor_single',
      capacityW: 2000,
      liquidPipe: '1/4',
      gasPipe: '3/8',
      prechargedMm: 7500,
      minPipeMm: 3000,
      maxPipeMm: 15_000,
      maxHeightMm: 15_000,
      refrigerantMgPerM: 10_000,
    });
  });
});

describe('layout', () => {
  const clean = `${HEADER}\nP1,material,Pipe,m,12.50\nP2,labour,Fitting,hour,40.00\n`;

  it.each([
    ['a byte-order mark', `\ufeff${clean}`],
    ['semicolons', clean.replace(/,/g, ';')],
    ['tabs', clean.replace(/,/g, '\t')],
    ['CRLF line ends', clean.replace(/\n/g, '\r\n')],
    ['CR line ends', clean.replace(/\n/g, '\r')],
    ['mixed line ends', clean.replace('\n', '\r\n')],
    ['a sep= line', `sep=;\n${clean.replace(/,/g, ';')}`],
    ['title rows', `Acme, Ltd; trade prices\nValid from June,,,,\n\n${clean}`],
    ['blank rows', clean.replace(/\n/g, '\n,,,,\n\n')],
    ['blank columns', clean.replace(/^(?=.)/gm, ',').replace(/\n/g, ',,\n')],
    ['a trailing comma on data rows only', clean.replace(/0\n/g, '0,\n')],
    ['stray spaces', clean.replace(/,/g, ' , ')],
    ['other letter case', clean.replace(HEADER, 'SKU,CATEGORY,Description,Unit,Cost Price (£)')],
    ['synonyms', clean.replace('sku', 'Code').replace('cost_price', 'Price').replace('labour', 'Labor')],
    ['a repeated header', `${clean}${HEADER}\n`],
    ['a byte-order mark in the middle', clean.replace('P2', '\ufeffP2')],
    ['a total row', `${clean}Total,,,,52.50\n`],
  ])('reads a file with %s as the clean one', (_, text) => {
    expect(parseText(text)).toEqual(parseText(clean));
  });

  it('keeps a comma inside a semicolon-separated description', () => {
    const { items } = parseText(`${HEADER.replace(/,/g, ';')}\nP1;material;Pipe, insulated;m;12,50`);
    expect(items).toMatchObject([{ description: 'Pipe, insulated', costMinor: 1250 }]);
  });

  it('keeps bare inch marks and the row after them', () => {
    const { items } = parseRows('P1,material,Pipe 1/4" x 3/8",m,5', 'P2,material,Clip,each,1');
    expect(items.map((item) => item.description)).toEqual(['Pipe 1/4" x 3/8"', 'Clip']);
  });

  it('keeps a quoted line break', () => {
    expect(parseRows('P1,material,"Pipe\r\n3 m",m,5').items[0]?.description).toBe('Pipe\n3 m');
  });

  it.each(encodings)('decodes %s', (encoding) => {
    const text = `${HEADER}\nP1,material,Kältemittel 2 m² – ¼,each,€5.00`;
    const { items } = parsePriceList(encodeText(text, encoding));
    expect(items).toMatchObject([{ description: 'Kältemittel 2 m² – ¼', costMinor: 500 }]);
  });

  it('reads every row of a file that spans many chunks', () => {
    const rows = Array.from({ length: 5000 }, (_, index) => `P${index},material,"Pipe,\n${index} m" ,m,1.50`);
    expect(formatImportSummary(parseRows(...rows))).toBe('5,000 items, 0 errors');
  });

  it('prefers the cost column to a selling price', () => {
    expect(parseText('sku,category,price,cost\nP1,material,20,10').items[0]?.costMinor).toBe(1000);
  });

  it('does not choose between two possible price columns', () => {
    expect(() => parseText('sku,category,trade price,net price\nP1,material,20,10')).toThrow('cost_price');
  });
});

describe('prices', () => {
  it('reads each price whose format is evident, even in one file', () => {
    expect(listCosts('1299', '1,299.00', '£1299.00', '1.299,00 €', '1 299,00', 'EUR 1299')).toEqual(
      Array(6).fill(129_900),
    );
  });

  it.each([
    ['1,29,999.50', 12_999_950],
    ["1'299.00", 129_900],
    ['1.29900E+03', 129_900],
    ['１２．５０', 1250],
    ['.5', 50],
    ['0.425', 43],
    ['6.8499999999', 685],
  ])('reads %s', (price, expected) => {
    expect(listCosts(price)).toEqual([expected]);
  });

  it.each(['12abc', 'POA', 'from 1950', '1,2,3', '12 50', '12€50', '£', 'n/a'])(
    'rejects %s and quotes it',
    (price) => {
      expect(parsePrices(price).errors).toEqual([
        { row: 1, line: 2, column: 'cost_price', message: `Cost price “${price}” is not a number` },
      ]);
    },
  );

  it('rejects a blank price', () => {
    expect(parsePrices('', '5').errors).toMatchObject([{ row: 1, message: 'Cost price is blank' }]);
  });

  it.each(['-5', '−£5.00', '(5.00)', '5.00-'])('rejects the negative price %s', (price) => {
    expect(parsePrices(price).errors[0]?.message).toBe(`Cost price “${price}” is negative`);
  });

  it('rejects a price that rounds to zero', () => {
    expect(parsePrices('0.004').errors[0]?.message).toContain('rounds to a price of nothing');
  });

  it('reads 29,990 as thousands where other prices have a decimal point', () => {
    expect(listCosts('29,990', '12.50')).toEqual([2_999_000, 1250]);
  });

  it('reads 29,990 as a fraction where other prices have a decimal comma', () => {
    expect(listCosts('29,990', '12,50')).toEqual([2999, 1250]);
  });

  it('lets another numeric column decide when no price does', () => {
    expect(parseEquipment({ cost: '1.299', capacity_kw: '2,5' }).items[0]?.costMinor).toBe(129_900);
  });

  it.each([[['15', '29,990']], [['1.50', '29,990', '2,50']]])('asks when %j does not decide', (prices) => {
    expect(() => parsePrices(...prices)).toThrow(new AmbiguousNumberError('29,990', 3));
  });

  it('rejects a row whose unquoted decimal comma splits the price', () => {
    expect(parseRows('P1,material,Pipe,m,12,50').errors[0]?.message).toContain('6 cells for 5 headings');
  });
});

describe('other cells', () => {
  it.each([
    [{ markup: '25%' }, { markupMilliPercent: 25_000 }],
    [{ markup: '0' }, { markupMilliPercent: 0 }],
    [{ capacity_kw: '3.5 kW' }, { capacityW: 3500 }],
    [{ capacity_kw: '3500 W' }, { capacityW: 3500 }],
    [{ capacity_kw: '12,000 BTU/h' }, { capacityW: 3517 }],
    [{ unit: 'ea' }, { unit: 'each' }],
    [{ unit: 'Metre' }, { unit: 'm' }],
    [{ unit_type: 'Wall-mounted unit' }, { unitType: 'wall' }],
    [{ unit_type: 'VRV Outdoor' }, { unitType: 'vrf_outdoor' }],
    [{ system_types: 'Single-split multi' }, { systemTypes: ['single', 'multi'] }],
    [{ includes_outdoor: 'TRUE' }, { includesOutdoor: true }],
    [{ precharged_m: '7,5 m' }, { prechargedMm: 7500 }],
    [{ category: 'Materials' }, { category: 'material' }],
  ])('reads %j', (cells, expected) => {
    expect(parseEquipment(cells).items).toMatchObject([expected]);
  });

  it.each([
    ['1/4', '1/4'],
    ['1/4"', '1/4'],
    ['¼', '1/4'],
    ['6.35 mm', '1/4'],
    ['9,52', '3/8'],
    ['1⅛', '1 1/8'],
    ['1-1/8 in', '1 1/8'],
  ])('reads the pipe size %s', (text, expected) => {
    expect(parseEquipment({ gas_pipe: text }).items[0]?.gasPipe).toBe(expected);
  });

  it('gives a row without a unit the unit of its material key', () => {
    const { items } = parseText(
      'sku,category,cost,material_key\nH1,material,1,drain_hose\nV1,material,9,vent',
    );
    expect(items.map((item) => item.unit)).toEqual(['m', 'each']);
  });

  it('treats a dash in an optional column as blank', () => {
    expect(parseEquipment({ max_pipe_m: '-' }).items[0]).not.toHaveProperty('maxPipeMm');
  });

  it.each([
    [{ sku: '' }, 'SKU is blank'],
    [{ category: 'constructor' }, 'Category “constructor” is not equipment'],
    [{ brand: '' }, 'Brand is blank'],
    [{ unit_type: '' }, 'Unit type is blank'],
    [{ capacity_kw: '' }, 'Capacity is blank'],
    [{ capacity_kw: '3500' }, 'Capacity “3500” read as kW is not between 0.5 and 500 kW'],
    [{ markup: 'high' }, 'Mark-up “high” is not a number'],
    [{ liquid_pipe: '01-Apr' }, 'Liquid pipe “01-Apr” is not a pipe size'],
  ])('rejects equipment with %j', (cells, expected) => {
    expect(parseEquipment(cells)).toMatchObject({
      items: [],
      errors: [{ message: expect.stringContaining(expected) }],
    });
  });

  it('compares SKUs as text and keeps the first of a repeated one', () => {
    const { items, errors } = parseRows('00420,material,A,m,1', '420,material,B,m,2', '00420,material,C,m,3');
    expect(items.map((item) => item.description)).toEqual(['A', 'B']);
    expect(errors).toMatchObject([{ row: 3, message: 'SKU “00420” is in rows 1 and 3. The first is kept' }]);
  });

  it('numbers an error by data row and by spreadsheet line', () => {
    const { errors } = parseText(
      `Price list\n\n${HEADER}\nP1,material,"Two\nlines",m,1\n\nP2,material,B,m,abc`,
    );
    expect(errors).toMatchObject([{ row: 2, line: 6 }]);
  });
});

describe('refusals', () => {
  const createRows = (rowCount: number) =>
    Array.from({ length: rowCount }, (_, index) => `P${index},labour,,,1\n`).join('');

  it.each([
    ['an .xlsx workbook', 'PK\x03\x04\x14\0', 'Save it as CSV'],
    ['an .xls workbook', '\xd0\xcf\x11\xe0\xa1\xb1', 'Excel workbook'],
    ['a PDF', '%PDF-1.7', 'This is a PDF'],
    ['a photo', '\xff\xd8\xff\xe0\0\x10JFIF', 'not a CSV file'],
    ['a web page', '<!DOCTYPE html><table>', 'not a CSV file'],
    ['an empty file', '', 'empty'],
    ['a file of blank rows', ',,\n,,\n', 'empty'],
    ['a header alone', HEADER, 'no rows'],
    ['a single column', 'Notes\nPipe\nClip', 'only one column'],
    ['a model list', 'Model,Colour,Cooling W\nA1,White,2600', 'has no prices'],
    ['an empty price column', `${HEADER}\nP1,material,Pipe,m,`, 'has no prices'],
    ['an unclosed quote', `${HEADER}\nP1,material,"Pipe,m,1\nP2,material,Clip,m,2`, 'line 2 is not closed'],
    [
      'an unclosed quote before a quoted cell',
      `${HEADER}\nP1,material,"Pipe,m,1\nP2,material,"Clip",m,2`,
      'line 2 is not closed',
    ],
    [
      'an unclosed quote before an inch mark',
      `${HEADER}\nP1,material,"Pipe,m,1\nP2,material,Nut 1/4",m,2`,
      'line 2 is not closed',
    ],
    [
      'an unclosed quote in a long file',
      `${HEADER}\nP,material,"Pipe,m,1\n${createRows(9000)}`,
      'line 2 is not closed',
    ],
    ['too many rows', `${HEADER}\n${createRows(MAX_ROW_COUNT + 1)}`, 'more than 50,000 rows'],
  ])('refuses %s', (_, content, expected) => {
    expect(() => parsePriceList(Buffer.from(content, 'latin1'))).toThrow(expected);
  });

  it('refuses a file over the size limit', () => {
    expect(() => parsePriceList(new Uint8Array(MAX_FILE_BYTES + 1))).toThrow('larger than 20 MB');
  });

  it('accepts a file at the row limit', () => {
    expect(parseText(`${HEADER}\n${createRows(MAX_ROW_COUNT)}`).items).toHaveLength(MAX_ROW_COUNT);
  });
});
