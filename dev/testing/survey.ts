import { fireEvent, screen } from '@testing-library/react-native';

import type { VisitSeed } from '../demo/seeder';
import { renderApp, type RenderedApp } from './renderApp';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function chooseOption(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function openSystem(name: string): Promise<void> {
  await openTab('Systems');
  await pressButton(name);
}

/** Starts the app on the Rooms tab of its only visit. `restart` returns to that tab. */
export async function renderSurvey(seed?: VisitSeed): Promise<RenderedApp> {
  const app = await renderApp({ seed: (seeder) => seeder.addVisit(seed) });
  await pressButton(/^Priya Raman/);
  return {
    ...app,
    async restart() {
      // The writes in progress need no timer, so they have committed once the microtask queue is empty.
      await new Promise((resolve) => setTimeout(resolve));
      await app.restart();
      await pressButton(/^Priya Raman/);
    },
  };
}
