import type { Page } from '@playwright/test';

import { type CaseName, readCaseFile } from '../dev/fixtures/quoteCases';
import { formatMoney } from '../src/domain/format';
import { DocumentsPage } from './pages/DocumentsPage';
import { HomePage } from './pages/HomePage';
import { QuotePage } from './pages/QuotePage';
import { SurveyPage } from './pages/SurveyPage';
import { expect, test } from './support/test';

const budgets: { caseName: CaseName; maxInteractionCount: number }[] = [
  { caseName: 'single-split', maxInteractionCount: 25 },
  { caseName: 'multi-split', maxInteractionCount: 55 },
  { caseName: 'vrf', maxInteractionCount: 70 },
];

/** Counts in the page, so no page object can omit a step. A tap is one `click` and a fill is one `input`. */
async function startInteractionCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { count: 0 };
    for (const type of ['click', 'input']) window.addEventListener(type, () => (state.count += 1), true);
    return state;
  });
  return () => counter.evaluate((state) => state.count);
}

for (const { caseName, maxInteractionCount } of budgets) {
  test(`the ${caseName} example takes at most ${maxInteractionCount} interactions from Home to the mail composer`, async ({
    page,
    app,
  }) => {
    const [{ brand, totalMinor }] = JSON.parse(readCaseFile(`${caseName}.expected.json`).toString()).variants;
    const quote = new QuotePage(page);
    const documents = new DocumentsPage(page);
    // No room height or brand is remembered yet, so this is the slowest quote that an installer makes.
    await app.open({ demoData: 'prices' });
    const getInteractionCount = await startInteractionCounter(page);

    const visit = await new HomePage(page).createVisit({
      name: 'Priya Raman',
      address: '14 Alder Close, Leeds',
      email: 'priya@example.com',
    });
    await new SurveyPage(page).enterSurvey(caseName);
    await expect(visit.checklistButton).toContainText('6/6');
    await quote.priceBrands(brand);
    await expect(quote.getVariant(brand)).toContainText(formatMoney(totalMinor, 'GBP'));
    await quote.openDocuments();
    await documents.makeDocument('short_quote');
    await documents.emailDocument();

    expect((await app.waitForMail()).recipients).toEqual(['priya@example.com']);
    const interactionCount = await getInteractionCount();
    console.info(`${caseName}: ${interactionCount} interactions`);
    expect(interactionCount).toBeLessThanOrEqual(maxInteractionCount);
  });
}
