import { readFileSync, statSync } from 'node:fs';

import { assertFileSize } from '../../src/domain/prices/import/refusals';
import { parsePriceList } from '../../src/domain/prices/parsePriceList';

function printPriceList(filePath: string | undefined): void {
  if (!filePath) throw new Error('Usage: npm run prices:parse -- FILE');
  assertFileSize(statSync(filePath).size);
  const { items, errors } = parsePriceList(readFileSync(filePath));
  const output = {
    items: items.map(({ sku, description, costMinor }) => ({ sku, description, costMinor })),
    errors: errors.map(({ row, message }) => ({ row, message })),
  };
  console.log(JSON.stringify(output, null, 2));
}

try {
  printPriceList(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
