import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App.tsx';
import { createDeviceServices } from './src/device/device-services.ts';

// By default the splash screen hides on the first frame, which is blank while the book opens and migrates.
void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services, onReady: SplashScreen.hide }));
