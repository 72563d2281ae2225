import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { theme } from '../src/constants/theme';
import { loadScenes, waitForStableScreen } from './support/scenes';
import { expect, test } from './support/test';

const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map((role) => `[role="${role}"]`),
].join(',');

async function listSeriousViolations(page: Page): Promise<string[]> {
  // A frame holds a printed document, which runs no scripts, so axe cannot enter it.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

function listUndersizedControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `${ariaLabel ?? textContent}: ${offsetWidth} × ${offsetHeight}`,
        ),
    theme.sizes.touchTarget,
  );
}

for (const scene of loadScenes()) {
  test(`${scene.area}: ${scene.name} has no serious violation or undersized control`, async ({
    page,
    app,
  }) => {
    await scene.run({
      page,
      app,
      async capture(name) {
        await waitForStableScreen(page);
        expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
        expect.soft(await listUndersizedControls(page), `undersized controls in ${name}`).toEqual([]);
      },
      capturePdf: () => Promise.resolve(),
    });
  });
}
