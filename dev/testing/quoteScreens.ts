import { fireEvent, screen } from '@testing-library/react-native';

import { updateSystem } from '../../src/domain/survey/systems';
import type { IndoorUnit } from '../../src/domain/survey/types';
import { updateUnit } from '../../src/domain/survey/units';
import type { Visit } from '../../src/domain/visit/types';
import type { Seeder } from '../demo/seeder';
import { readCaseFile } from '../fixtures/quoteCases';
import { renderApp, type RenderedApp } from './renderApp';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectTab(name: 'Materials' | 'Quote'): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Starts the app and opens a tab of the seeded visit, whose customer is the seeder's default. */
export async function renderVisitTab(
  tab: 'Materials' | 'Quote',
  seed: (seeder: Seeder) => Promise<unknown>,
): Promise<RenderedApp> {
  const app = await renderApp({ seed });
  await pressButton(/^Priya Raman/);
  await selectTab(tab);
  return app;
}

/** The example price list without the rows that have these SKUs. */
export function omitPriceRows(...skus: string[]): Uint8Array {
  const rows = readCaseFile('prices.csv').toString().split('\n');
  return new Uint8Array(Buffer.from(rows.filter((row) => !skus.includes(row.split(',')[0])).join('\n')));
}

/** Changes the first unit of a worked example. */
export function changeFirstUnit(changes: Partial<IndoorUnit>): (visit: Visit) => Visit {
  return (visit) =>
    updateSystem(visit, 'system-1', (system) => updateUnit(system, 'system-1-unit-1', changes));
}
