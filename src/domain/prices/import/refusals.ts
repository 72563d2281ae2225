import { UserFacingError } from '../../errors';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 200;

/** The whole file is unusable. `title` names the cause and `remedy` says what to do, both for the installer. */
export class ImportRefusedError extends UserFacingError {
  constructor(
    readonly title: string,
    readonly remedy: string,
  ) {
    super(`${title}. ${remedy}`);
  }
}

/** A number such as 1,299 has two readings, and the file's other numbers do not decide between them. */
export class AmbiguousNumberError extends ImportRefusedError {
  constructor(
    readonly sample: string,
    readonly line: number,
  ) {
    super(
      `“${sample}” on line ${line} can be read in two ways`,
      'Say whether the file uses a decimal point or a decimal comma, or write its prices with two decimals.',
    );
  }
}

const SAVE_AS_CSV = 'Save it as CSV: in your spreadsheet choose File, Save As, then “CSV UTF-8”.';
const REMOVE_ROWS = 'Remove the ranges that you don’t sell, save it again and import that.';
const ASK_SUPPLIER = 'Ask your supplier for their price list as a spreadsheet, then save it as CSV.';

const refusalTexts = {
  workbook: ['This looks like an Excel workbook', SAVE_AS_CSV],
  pdf: ['This is a PDF', ASK_SUPPLIER],
  notCsv: ['This is not a CSV file', SAVE_AS_CSV],
  empty: ['This file is empty', 'Check that you saved the sheet with your prices on it.'],
  noRows: ['This file has headings but no rows', 'Add your prices below the headings and save it again.'],
  oneColumn: ['This file has only one column', `Each row needs a code and a price. ${SAVE_AS_CSV}`],
  tooManyColumns: [
    'This file has more than 200 columns',
    'Delete the columns that you don’t need and save it again.',
  ],
  tooLarge: ['This file is larger than 20 MB', REMOVE_ROWS],
  tooManyRows: ['This file has more than 50,000 rows', REMOVE_ROWS],
  noPrices: ['This file has no prices', `A list of models alone can’t price a quote. ${ASK_SUPPLIER}`],
} as const;

export function createRefusal(reason: keyof typeof refusalTexts): ImportRefusedError {
  const [title, remedy] = refusalTexts[reason];
  return new ImportRefusedError(title, remedy);
}

export function createUnclosedQuoteRefusal(line: number): ImportRefusedError {
  return new ImportRefusedError(
    `A quotation mark on line ${line} is not closed`,
    'The rows after it can’t be told apart. Close or remove the mark, then import the file again.',
  );
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw createRefusal('tooLarge');
}
