import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import type { DemoDataName } from '../demo/demoDataNames';
import type { Seeder } from '../demo/seeder';
import { createTestServices, type TestServices } from './createTestServices';
import { seedDemoData, startSeeder } from './seedApp';

export interface RenderAppOptions {
  services?: TestServices;
  demoData?: DemoDataName;
  /** Runs after `demoData` is loaded and before the app starts. */
  seed?: (seeder: Seeder) => Promise<unknown>;
}

export interface RenderedApp {
  services: TestServices;
  user: ReturnType<typeof userEvent.setup>;
  /** Kills the app and starts it again with what it had committed. */
  restart(): Promise<void>;
}

async function startApp(services: TestServices): Promise<void> {
  render(<App services={services} />);
  // Every screen has a button, and the start-up view has none.
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
}

/** Starts the whole app on a simulated phone, and resolves once its first screen is shown. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { services = createTestServices(), demoData, seed } = options;
  if (demoData) await seedDemoData(services, demoData);
  if (seed) await seed(await startSeeder(services));
  await startApp(services);
  return {
    services,
    user: userEvent.setup(),
    async restart() {
      screen.unmount();
      await startApp(services);
    },
  };
}
