import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Appearance } from 'react-native';

import { App } from './App';
import { createExpoServices } from './src/services/expo/createExpoServices';
import { createUnconnectedBilling } from './src/services/unconnectedBilling';

// `userInterfaceStyle` does not reach Android's own dialogs and navigation bar.
Appearance.setColorScheme('light');

const services = createExpoServices(createUnconnectedBilling());

registerRootComponent(() => createElement(App, { services }));
