import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App.tsx';
import { createDeviceServices } from './src/device/device-services.ts';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
