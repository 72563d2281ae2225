import { defineConfig } from '@playwright/test';

import { createBaseConfig, phoneViewport } from '../support/environment';

const smallViewport = { width: 360, height: 640 };

// Usage: npm run screenshots -- [--project phone] [--grep AREA]. Writes screenshots/<project>/<area>/.
export default defineConfig(createBaseConfig(), {
  testMatch: 'capture.run.ts',
  use: { deviceScaleFactor: 1.5 },
  projects: [
    { name: 'phone', use: { viewport: phoneViewport }, metadata: { capturesPdfs: true } },
    { name: 'small', use: { viewport: smallViewport } },
    { name: 'large-text', use: { viewport: smallViewport }, metadata: { fontScalePercent: 130 } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
  ],
});
