import '../installTextDecoder';

import { ensureString } from 'ensure-string';
import Papa from 'papaparse';

import type { Task } from '../task';
import { findDelimiter, findHeader, isBlankCell, SAMPLE_ROW_COUNT } from './layout';
import {
  assertFileSize,
  createRefusal,
  createUnclosedQuoteRefusal,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from './refusals';

export interface TableRow {
  /** The row number that a spreadsheet shows. */
  line: number;
  cells: string[];
}

export interface Table {
  /** Trimmed, and blank for a column without a heading. */
  headers: string[];
  /** The non-blank rows below the header. */
  rows: TableRow[];
  delimiter: string;
}

/** Hermes searches long strings slowly, so Papa Parse is given this many characters at a time. */
export const CHUNK_SIZE = 32 * 1024;

const foreignFormats = [
  { signature: 'PK\x03\x04', reason: 'workbook' },
  { signature: '\xd0\xcf\x11\xe0', reason: 'workbook' },
  { signature: '%PDF', reason: 'pdf' },
] as const;

function readText(bytes: Uint8Array): string {
  assertFileSize(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  const foreignFormat = foreignFormats.find((format) => format.signature === signature);
  if (foreignFormat) throw createRefusal(foreignFormat.reason);
  const text = ensureString(bytes);
  const start = text.slice(0, CHUNK_SIZE);
  if (start.includes('\0') || /^\s*(<[?!a-z]|\[?\s?\{)/i.test(start)) throw createRefusal('notCsv');
  // A file that was edited or joined to another can mix line ends and hold further byte-order marks.
  return text.replace(/\r\n?/g, '\n').replace(/\ufeff/g, '');
}

/**
 * The complete rows in one chunk of `text` from `start`. Papa Parse copies all of its remaining input
 * after each chunk, which is quadratic on Hermes, so it is given only enough to see that more follows.
 */
function parseChunk(text: string, start: number, delimiter: string): Papa.ParseResult<string[]> | undefined {
  let firstResult: Papa.ParseResult<string[]> | undefined;
  const chunk = (result: Papa.ParseResult<string[]>, parser: Papa.Parser): void => {
    firstResult = result;
    parser.abort();
  };
  const config = { delimiter, newline: '\n' as const, chunkSize: CHUNK_SIZE, chunk };
  Papa.parse<string[]>(text.slice(start, start + 2 * CHUNK_SIZE), config);
  return firstResult;
}

function* splitRows(text: string, delimiter: string): Task<TableRow[]> {
  const rows: TableRow[] = [];
  let lineCount = 0;
  for (let cursor = 0; cursor < text.length;) {
    const result = parseChunk(text, cursor, delimiter);
    // No row of a price list fills a chunk.
    if (!result?.meta.cursor) {
      const hasQuote = text.slice(cursor, cursor + CHUNK_SIZE).includes('"');
      throw hasQuote ? createUnclosedQuoteRefusal(lineCount + 1) : createRefusal('notCsv');
    }
    const { data, errors, meta } = result;
    // An error beyond `data` is in a row that the chunk cuts short, and the next chunk parses it again.
    const errorIndex = errors.find((error) => error.row !== undefined && error.row < data.length)?.row;
    if (errorIndex !== undefined) throw createUnclosedQuoteRefusal(lineCount + errorIndex + 1);
    for (const cells of data) {
      lineCount += 1;
      if (!cells.every(isBlankCell)) rows.push({ line: lineCount, cells });
    }
    if (rows.length > MAX_ROW_COUNT + SAMPLE_ROW_COUNT) throw createRefusal('tooManyRows');
    cursor += meta.cursor;
    yield cursor / text.length;
  }
  return rows;
}

/** Decodes and splits a file. Throws `ImportRefusedError` if it holds no table. */
export function* readTable(bytes: Uint8Array): Task<Table> {
  const fileText = readText(bytes);
  const [separatorLine = '', statedDelimiter] = /^"?sep=([^"\n])[^\n]*\n/i.exec(fileText.slice(0, 500)) ?? [];
  const text = fileText.slice(separatorLine.length);
  if (text.trim() === '') throw createRefusal('empty');

  const delimiter = statedDelimiter ?? findDelimiter(text.slice(0, CHUNK_SIZE));
  const allRows = yield* splitRows(text, delimiter);
  if (allRows.length === 0) throw createRefusal('empty');

  const { headers, firstDataIndex } = findHeader(allRows.slice(0, SAMPLE_ROW_COUNT).map((row) => row.cells));
  const rows = allRows.slice(firstDataIndex);
  if (headers.length < 2) throw createRefusal('oneColumn');
  if (headers.slice(MAX_COLUMN_COUNT).some(Boolean)) throw createRefusal('tooManyColumns');
  if (rows.length === 0) throw createRefusal('noRows');
  if (rows.length > MAX_ROW_COUNT) throw createRefusal('tooManyRows');
  return { headers: headers.slice(0, MAX_COLUMN_COUNT), rows, delimiter };
}
