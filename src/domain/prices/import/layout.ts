import Papa from 'papaparse';

import { findFieldForHeader } from './headers';

/** The delimiter and the header are looked for in this many rows from the top. */
export const SAMPLE_ROW_COUNT = 50;

const delimiters = [',', ';', '\t', '|'];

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

/**
 * Prefers the delimiter that reveals known headings, then the one that gives the widest rows.
 * Papa Parse's own guess is misled by title rows and by decimal commas.
 */
export function findDelimiter(sampleText: string): string {
  const candidates = delimiters.map((delimiter) => {
    const config = { delimiter, preview: SAMPLE_ROW_COUNT, skipEmptyLines: true };
    const rows = Papa.parse<string[]>(sampleText, config).data;
    const { fieldCount } = findRecognizedHeader(rows);
    return { delimiter, fieldCount, width: getMedian(rows.map((cells) => cells.length)) };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.fieldCount - best.fieldCount || candidate.width - best.width) > 0 ? candidate : best,
  ).delimiter;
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
