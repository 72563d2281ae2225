import type { Scene } from '../support/scenes';

const appFaults = ['render', 'database', 'newer_database'] as const;

export const scenes: Scene[] = [
  {
    name: 'failures',
    async run({ page, app, capture }) {
      await app.open();
      await page.getByText('No visits yet').waitFor();
      for (const appFault of appFaults) {
        await app.configure({ appFault });
        await app.restart();
        await page.getByRole('button', { name: 'Try again' }).waitFor();
        await capture(appFault.replace('_', '-'));
      }
    },
  },
];
