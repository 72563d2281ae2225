import Papa from 'papaparse';

import { findFieldForHeader } from './headers';

/** The delimiter and the header are looked for in this many rows from the top. */
export const SAMPLE_ROW_COUNT = 50;

/** The first wins a tie. A comma is the likeliest to occur inside values. */
const delimiters = ['\t', ';', ',', '|'];

export function isBlankCell(cell: string): boolean {
  return cell === '' || cell.trim() === '';
}

export function getMedian(values: number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}

function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => !isBlankCell(cell)).length;
}

function isAmount(cell: string): boolean {
  return /\d[.,]\d\d\W*$/.test(cell);
}

/** The row that names the most fields. One name is not evidence: "hours" can be a value. */
function findRecognizedHeader(rows: string[][]): { index: number; fieldCount: number } {
  let best = { index: -1, fieldCount: 1 };
  for (const [index, cells] of rows.entries()) {
    const fieldCount = new Set(cells.map(findFieldForHeader).filter(Boolean)).size;
    if (fieldCount > best.fieldCount && !cells.some(isAmount)) best = { index, fieldCount };
  }
  return best;
}

interface DelimiterScore {
  delimiter: string;
  fieldCount: number;
  /** The rows that have the median number of cells, if that is more than one. */
  regularRowCount: number;
  width: number;
}

function scoreDelimiter(sampleText: string, delimiter: string): DelimiterScore {
  const config = { delimiter, preview: SAMPLE_ROW_COUNT, skipEmptyLines: true };
  const rows = Papa.parse<string[]>(sampleText, config).data;
  const width = getMedian(rows.map((cells) => cells.length));
  const regularRowCount = width > 1 ? rows.filter((cells) => cells.length === width).length : 0;
  return { delimiter, fieldCount: findRecognizedHeader(rows).fieldCount, regularRowCount, width };
}

function compareScores(left: DelimiterScore, right: DelimiterScore): number {
  return (
    left.fieldCount - right.fieldCount ||
    left.regularRowCount - right.regularRowCount ||
    left.width - right.width
  );
}

/** Papa Parse's own guess is misled by title rows and by decimal commas. */
export function findDelimiter(sampleText: string): string {
  return delimiters
    .map((delimiter) => scoreDelimiter(sampleText, delimiter))
    .reduce((best, score) => (compareScores(score, best) > 0 ? score : best)).delimiter;
}

/** Skips title rows. A table without a header gets blank headings, so that its first row is kept. */
export function findHeader(rows: string[][]): { headers: string[]; firstDataIndex: number } {
  const filledCounts = rows.map(countFilledCells);
  const maxFilledCount = Math.max(...filledCounts);
  const firstWideIndex = filledCounts.findIndex((count) => count > maxFilledCount / 2);
  const recognizedIndex = findRecognizedHeader(rows).index;
  const index = recognizedIndex >= 0 ? recognizedIndex : firstWideIndex;
  const cells = rows[index] ?? [];
  return cells.some(isAmount)
    ? { headers: cells.map(() => ''), firstDataIndex: index }
    : { headers: cells.map((cell) => cell.trim()), firstDataIndex: index + 1 };
}
