import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { App } from '../App';
import type { DevControls } from './controls';
import type { AppLifecycleStore } from './createDevControls';
import type { DevEnvironment } from './environment';
import { DevMenu } from './menu/DevMenu';
import type { SettingsStore } from './standIns/settings';

interface DevAppProps {
  environment: DevEnvironment;
  controls: DevControls;
  lifecycle: AppLifecycleStore;
  showsMenu: boolean;
}

function RenderFault({ settings }: { settings: SettingsStore }): null {
  if (useStore(settings, (state) => state.appFault === 'render'))
    throw new Error('Render failed: appFault=render');
  return null;
}

export function DevApp({ environment, controls, lifecycle, showsMenu }: DevAppProps): ReactElement {
  const { isRunning, startCount } = useStore(lifecycle);
  return (
    <>
      {isRunning && (
        <App key={startCount} services={environment.services}>
          <RenderFault settings={environment.settings} />
        </App>
      )}
      {showsMenu && <DevMenu environment={environment} controls={controls} />}
    </>
  );
}
