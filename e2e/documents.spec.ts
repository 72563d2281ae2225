import { createCanvas } from '@napi-rs/canvas';

import {
  buildHouseSource,
  buildSixtyLineSource,
  buildSource,
  signQuote,
} from '../dev/fixtures/documentSources';
import { renderSample } from './documents/renderSample';
import { expect, test } from './support/test';

/** A4 less its margins, in CSS pixels. */
const PRINTABLE_WIDTH_PX = 687;

test.use({ isMobile: false, viewport: { width: PRINTABLE_WIDTH_PX, height: 1000 } });

test('a house’s short quote fits one page, with a discount, an option and terms', async ({ app }) => {
  const pdf = await app.renderPdf(await renderSample('short_quote', buildHouseSource()));

  expect(pdf.pageCount).toBe(1);
});

test('a house’s short quote fits one page at the scale that iOS prints at', async ({ app }) => {
  // WebKit prints a CSS pixel as 0.8 pt, and Chromium as 0.75 pt.
  const zoomStyle = `<style>html { zoom: ${0.8 / 0.75} }</style>`;

  const pdf = await app.renderPdf((await renderSample('short_quote', buildHouseSource())) + zoomStyle);

  expect(pdf.pageCount).toBe(1);
});

test('a house’s signed quote fits one page', async ({ app }) => {
  const pdf = await app.renderPdf(
    await renderSample('signed_quote', signQuote(buildHouseSource(), 'Norvane')),
  );

  expect(pdf.pageCount).toBe(1);
});

test('markup characters in a name and a note are printed exactly', async ({ app }) => {
  const source = buildSource('single-split', () => ({
    customerName: 'Frost & Co <Unit B>',
    notes: [{ id: 'note', kind: 'install', text: '3/8" pipe, run <5 m' }],
  }));

  const { text } = await app.renderPdf(await renderSample('visit_report', source));

  expect(text).toContain('Frost & Co <Unit B>');
  expect(text).toContain('3/8" pipe, run <5 m');
});

test('a name in four scripts is laid out whole', async ({ page }) => {
  const customerName = 'Żółć Холод 冷氣 تبريد';

  await page.setContent(
    await renderSample(
      'short_quote',
      buildSource('single-split', () => ({ customerName })),
    ),
  );

  await expect(page.getByText(customerName, { exact: true })).toBeInViewport({ ratio: 1 });
});

test.describe('60 lines, one with an 80-line description', () => {
  test('print every line, and the totals once', async ({ app }) => {
    const source = buildSixtyLineSource();
    const { lines } = source.visit.variants[0]!.result;

    const { text } = await app.renderPdf(await renderSample('detailed_quote', source));

    expect(lines).toHaveLength(60);
    for (const line of lines.flatMap(({ description }) => description.split('\n')))
      expect(text).toContain(line);
    expect(text.match(/Subtotal/g)).toHaveLength(1);
  });

  test('leave no blank last page', async ({ app }) => {
    const source = buildSixtyLineSource();

    const { pageTexts } = await app.renderPdf(await renderSample('detailed_quote', source));

    expect(pageTexts.at(-1)).toContain('Terms and exclusions');
  });

  test('keep all text inside its cell', async ({ page }) => {
    await page.emulateMedia({ media: 'print' });
    await page.setContent(await renderSample('detailed_quote', buildSixtyLineSource()));

    const overflowingTexts = await page
      .locator('body, td, th')
      .evaluateAll((cells) =>
        cells
          .filter((cell) => cell.scrollWidth > cell.clientWidth || cell.scrollHeight > cell.clientHeight)
          .map((cell) => cell.textContent),
      );

    expect(overflowingTexts).toEqual([]);
  });
});

for (const [width, height] of [
  [4000, 4000],
  [3000, 200],
] as const) {
  test(`a logo of ${width} × ${height} fits the letterhead undistorted`, async ({ page }) => {
    const logoUri = createCanvas(width, height).toDataURL('image/png');
    await page.emulateMedia({ media: 'print' });

    await page.setContent(await renderSample('short_quote', buildHouseSource(), logoUri));

    const box = (await page.getByAltText('Company logo').boundingBox())!;
    expect(box.width / box.height).toBeCloseTo(width / height, 1);
    expect(box.width).toBeLessThan(PRINTABLE_WIDTH_PX / 2);
    expect(box.height).toBeLessThan(80);
  });
}
