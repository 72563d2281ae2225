import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createExpoServices } from './src/services/expo/createExpoServices';
import { createUnconnectedBilling } from './src/services/unconnectedBilling';

const services = createExpoServices(createUnconnectedBilling());

registerRootComponent(() => createElement(App, { services }));
