import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { App } from '../App';
import type { DevControls } from './controls';
import type { AppLifecycleStore } from './createDevControls';
import type { DevEnvironment } from './environment';
import { DevMenu } from './menu/DevMenu';

interface DevAppProps {
  environment: DevEnvironment;
  controls: DevControls;
  lifecycle: AppLifecycleStore;
  showsMenu: boolean;
}

export function DevApp({ environment, controls, lifecycle, showsMenu }: DevAppProps): ReactElement {
  const { isRunning, startCount } = useStore(lifecycle);
  return (
    <>
      {isRunning && <App key={startCount} services={environment.services} />}
      {showsMenu && <DevMenu environment={environment} controls={controls} />}
    </>
  );
}
