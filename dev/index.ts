import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserEnvironment } from './browser/createBrowserEnvironment';
import { HIDDEN_MENU_STORAGE_KEY, PAUSED_QUERY_PARAMETER } from './controls';
import { createAppLifecycleStore, createDevControls } from './createDevControls';
import { createPhoneEnvironment } from './createPhoneEnvironment';
import { DevApp } from './DevApp';

const lifecycle = createAppLifecycleStore();

function startOnPhone(): void {
  const environment = createPhoneEnvironment();
  const controls = createDevControls(environment, lifecycle);
  controls.startApp();
  registerRootComponent(() => createElement(DevApp, { environment, controls, lifecycle, showsMenu: true }));
}

async function startInBrowser(): Promise<void> {
  const environment = await createBrowserEnvironment();
  const controls = createDevControls(environment, lifecycle);
  const showsMenu = localStorage.getItem(HIDDEN_MENU_STORAGE_KEY) === null;
  const isPaused = new URLSearchParams(location.search).has(PAUSED_QUERY_PARAMETER);
  if (isPaused) history.replaceState(null, '', location.pathname);
  else controls.startApp();
  registerRootComponent(() => createElement(DevApp, { environment, controls, lifecycle, showsMenu }));
  window.devControls = controls;
}

if (Platform.OS === 'web') void startInBrowser();
else startOnPhone();
