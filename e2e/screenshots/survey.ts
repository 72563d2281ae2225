import type { Page } from '@playwright/test';

import { HomePage } from '../pages/HomePage';
import { SurveyPage } from '../pages/SurveyPage';
import type { Scene } from '../support/scenes';

async function openVisit(page: Page, customerName: string): Promise<SurveyPage> {
  const home = new HomePage(page);
  await home.searchField.fill(customerName);
  await home.openVisit(customerName);
  return new SurveyPage(page);
}

export const scenes: Scene[] = [
  {
    name: 'a new survey',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'visits' });
      const survey = await openVisit(page, 'Hannah Okafor');
      for (const tab of ['Systems', 'Electrics', 'Drainage', 'Notes', 'Rooms']) {
        await survey.openTab(tab);
        await capture(`${tab.toLowerCase()}-empty`);
      }
      await survey.press('Add a room');
      await capture('room-new');
      await survey.fill('Length', '45');
      await survey.fill('Width', '9');
      await capture('room-error');
      await survey.choose('Server');
      await survey.fill('Length', '12');
      await survey.fill('Height', '2.4');
      await survey.setSwitch('Use a different capacity', true);
      await survey.fill('Capacity', '28');
      await capture('room-override', { isFullHeight: true });
      await survey.press(/^Copy this room/);
      await capture('room-copies');
      await survey.press('Close');
      await survey.press('Next: system');
      await capture('system-new', { isFullHeight: true });
      await survey.fill('Pipe route', '900');
      await capture('system-error', { isFullHeight: true });
      await survey.press('Back');
      await capture('systems-incomplete');
    },
  },
  {
    name: 'a multi-split',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'visits' });
      const survey = await openVisit(page, 'Priya Raman');
      for (const tab of ['Rooms', 'Systems', 'Electrics', 'Drainage', 'Notes']) {
        await survey.openTab(tab);
        await capture(tab.toLowerCase());
      }
      await survey.press('Add a note');
      await capture('note-editor');
      await survey.press('Done');
      await survey.openSystem('Multi-split');
      await survey.systemEditor.expandUnit(2);
      await capture('system-multi-split', { isFullHeight: true });
      await survey.press('Options for unit 2');
      await capture('unit-menu');
      await survey.press('Close');
      await survey.press(/^Serves/);
      await capture('unit-room');
      await survey.press('Close');
      await survey.choose('Single-split');
      await capture('system-split-dialog');
      await survey.press('Cancel');
      await survey.fill('Main, if there is a branch box', '4');
      await survey.press('Back');
      await survey.openTab('Rooms');
      await survey.press(/^Lounge/);
      await capture('room');
      await survey.press('Delete room');
      await capture('rooms-undo');
      await survey.openTab('Systems');
      await capture('systems-unit-without-room');
    },
  },
  {
    name: 'a VRF office',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'visits' });
      const survey = await openVisit(page, 'Calder Design Studio');
      await survey.openTab('Systems');
      await capture('systems-vrf', { isFullHeight: true });
      await survey.openSystem('VRF');
      await capture('system-vrf', { isFullHeight: true });
    },
  },
  {
    name: 'a ducted system',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'visits' });
      const survey = await openVisit(page, 'Émile O’Brien');
      await survey.openSystem('Ducted');
      await capture('system-ducted', { isFullHeight: true });
      await survey.press(/^Serves/);
      await capture('unit-rooms');
    },
  },
  {
    name: '24 units with long names',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'visits' });
      const survey = await openVisit(page, 'Hannah Okafor');
      await survey.press('Add a room');
      await survey.fill('Name', 'Second-floor accounts and payroll office, north-east wing');
      for (const label of ['Length', 'Width', 'Height']) await survey.fill(label, '4.125');
      await survey.roomEditor.addCopies(23);
      await survey.press('Next: system');
      await survey.fill(
        'Position',
        'On a steel frame behind the plant room parapet, reached by the fixed ladder',
      );
      await survey.fill('Pipe route', '112.25');
      await survey.press('Apply to all');
      await capture('system-long');
      await survey.press('Back');
      for (const tab of ['Systems', 'Rooms', 'Electrics', 'Drainage']) {
        await survey.openTab(tab);
        await capture(`${tab.toLowerCase()}-long`);
      }
    },
  },
  {
    name: 'read-only',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'visits', billing: { account: 'expired' } });
      await page.getByRole('button', { name: 'View visits' }).click();
      const survey = await openVisit(page, 'Priya Raman');
      await survey.press(/^Lounge/);
      await capture('room-read-only');
      await survey.press('Back');
      await survey.openTab('Electrics');
      await capture('electrics-read-only');
      await survey.openSystem('Multi-split');
      await survey.systemEditor.expandUnit(1);
      await capture('system-read-only');
    },
  },
];
