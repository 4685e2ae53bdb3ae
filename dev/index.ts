/** The browser entry point. `/` is the dev page, which shows `/phone` in a frame. */
import '@expo/metro-runtime';
import { App } from '@regulars/app/App.tsx';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { DevPage } from './page/DevPage.tsx';
import { createBrowserServices } from './phone/browser-services.ts';
import { listenForCommands } from './phone/commands.ts';
import { runPendingSetup } from './phone/setup-tasks.ts';
import { DEV_CONFIG_PATH, PHONE_PATH, type DevConfig } from './protocol.ts';

/** Below this width there is no room for a frame, so the app fills the window. */
const MIN_DEV_PAGE_WIDTH = 700;

async function startBrowserEntry(): Promise<void> {
  const config = (await (await fetch(DEV_CONFIG_PATH)).json()) as DevConfig;
  if (location.pathname !== PHONE_PATH && innerWidth >= MIN_DEV_PAGE_WIDTH) {
    registerRootComponent(() => createElement(DevPage, { config }));
    return;
  }
  const services = createBrowserServices(config);
  await runPendingSetup(services);
  listenForCommands();
  registerRootComponent(() => createElement(App, { services }));
}

void startBrowserEntry();
