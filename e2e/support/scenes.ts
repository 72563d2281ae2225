import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { projectRoot } from './environment';

export interface SceneContext {
  page: Page;
  app: AppDriver;
  /** Marks a state worth looking at. `isFullHeight` lengthens the screen to show all that scrolls. */
  capture(name: string, options?: { isFullHeight?: boolean }): Promise<void>;
  /** Marks a printed document. */
  capturePdf(name: string, html: string): Promise<void>;
}

/** A walk through the app, which the screenshots and the accessibility checks both replay. */
export interface Scene {
  name: string;
  run(context: SceneContext): Promise<void>;
}

/** Every `e2e/screenshots/<area>.ts` exports `scenes: Scene[]`. */
export function loadScenes(): (Scene & { area: string })[] {
  const loadModule = createRequire(__filename);
  const directory = path.join(projectRoot, 'e2e/screenshots');
  return readdirSync(directory)
    .filter((fileName) => /^\w+\.ts$/.test(fileName))
    .flatMap((fileName) => {
      const { scenes } = loadModule(path.join(directory, fileName)) as { scenes: Scene[] };
      return scenes.map((scene) => ({ ...scene, area: path.basename(fileName, '.ts') }));
    });
}

/** Resolves once fonts and images have loaded and transitions have ended. */
export async function waitForStableScreen(page: Page): Promise<void> {
  // Script-driven transitions report no end, and the longest lasts 300 ms.
  await page.waitForTimeout(400);
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(
      [...document.images].filter((image) => image.checkVisibility()).map((image) => image.decode()),
    );
  });
}

/** Scales text as a phone's font size setting does. Icons keep their size there too. Call before `app.open`. */
export async function setFontScale(page: Page, percent: number): Promise<void> {
  const css = `body { text-size-adjust: ${percent}% } svg, [style*="font-family: material"] { text-size-adjust: 100% }`;
  await page.addInitScript((text) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(text);
    if (window === window.top) document.adoptedStyleSheets.push(styleSheet);
  }, css);
}
