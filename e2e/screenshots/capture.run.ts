import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';

import { projectRoot } from '../support/environment';
import type { RenderedPdf } from '../support/pdf';
import { loadScenes, setFontScale, waitForStableScreen } from '../support/scenes';
import { test } from '../support/test';

const outputDirectory = path.join(projectRoot, 'screenshots');
const MAX_OVERFLOW_PX = 4000;

/** The height hidden by the longest visible scroll view. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function saveScreenshot(page: Page, filePath: string, isFullHeight: boolean): Promise<void> {
  const viewport = page.viewportSize()!;
  await waitForStableScreen(page);
  if (isFullHeight) {
    const overflowPx = Math.min(await measureOverflow(page), MAX_OVERFLOW_PX);
    await page.setViewportSize({ ...viewport, height: viewport.height + overflowPx });
    await waitForStableScreen(page);
  }
  await page.screenshot({ path: filePath });
  await page.setViewportSize(viewport);
}

async function savePdf(pdf: RenderedPdf, name: string): Promise<void> {
  const directory = path.join(outputDirectory, 'pdf');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${name}.pdf`), pdf.bytes);
  for (const pageIndex of pdf.pageTexts.keys()) {
    await writeFile(path.join(directory, `${name}-${pageIndex + 1}.png`), await pdf.renderPage(pageIndex));
  }
}

for (const scene of loadScenes()) {
  test(`${scene.area}: ${scene.name}`, async ({ page, app }, { project }) => {
    const { fontScalePercent, capturesPdfs } = project.metadata;
    const directory = path.join(outputDirectory, project.name, scene.area);
    if (fontScalePercent) await setFontScale(page, fontScalePercent);
    await scene.run({
      page,
      app,
      capture: (name, { isFullHeight = false } = {}) =>
        saveScreenshot(page, path.join(directory, `${name}.png`), isFullHeight),
      async capturePdf(name, html) {
        if (capturesPdfs) await savePdf(await app.renderPdf(html), name);
      },
    });
  });
}
