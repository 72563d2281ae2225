import { existsSync } from 'node:fs';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

/** The headless shell comes first because it is much lighter than the full browser. */
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const projectRoot = path.resolve(__dirname, '../..');
export const port = Number(process.env.E2E_PORT ?? 8790);
export const phoneViewport = { width: 390, height: 844 };

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const pathCandidates = CHROMIUM_NAMES.flatMap((name) => directories.map((entry) => path.join(entry, name)));
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...pathCandidates, ...MACOS_CHROMIUM_PATHS].find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Shared by the journeys and the screenshots. */
export function createBaseConfig(): PlaywrightTestConfig {
  return {
    outputDir: path.join(projectRoot, 'test-results'),
    fullyParallel: true,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
      baseURL: `http://localhost:${port}`,
      viewport: phoneViewport,
      isMobile: true,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
    },
    webServer: {
      command: 'npx expo export --platform web --no-minify && npx tsx ../e2e/support/serve.ts',
      cwd: path.join(projectRoot, 'dev'),
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      port,
      // `E2E_PORT=8081` runs against `npm run dev` while it is serving that port.
      reuseExistingServer: process.env.E2E_PORT !== undefined,
      timeout: 900_000,
    },
  };
}
