import { readFileSync } from 'node:fs';

import { readSurveyCase } from '../fixtures/readSurveyCase';
import { priceSurveyCase } from './priceSurveyCase';

function printQuote(surveyPath: string | undefined, pricesPath: string | undefined): void {
  if (!surveyPath || !pricesPath) throw new Error('Usage: npm run quote:price -- SURVEY.json PRICES.csv');
  const surveyCase = readSurveyCase(JSON.parse(readFileSync(surveyPath, 'utf8')));
  const variants = priceSurveyCase(surveyCase, readFileSync(pricesPath));
  console.log(JSON.stringify({ variants }, null, 2));
}

try {
  printQuote(process.argv[2], process.argv[3]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
