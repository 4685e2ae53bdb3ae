import { randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import { createSqliteModule } from './sqlite-module.ts';

/** jest-expo treats a function as a class only if its prototype has a method. */
class Contact {
  getDetails() {}
}

/** Registers the native modules that jest-expo lacks, or mocks without the behavior that start-up needs. */
export function installNativeModules(databaseDirectory) {
  const expoModules = {
    ExpoSQLite: createSqliteModule(databaseDirectory),
    ExpoSplashScreen: { preventAutoHideAsync: jest.fn(), hide: jest.fn() },
    ExpoSecureStore: { getValueWithKeyAsync: async () => null },
    ExpoContactsNext: { Contact },
    ExpoNotificationChannelManager: {},
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationsHandlerModule: {},
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => ({ status: 'undetermined' }) },
  };
  const reactNativeModules = {
    RNCImageCropPicker: {},
    RNCNetInfo: {
      configure() {},
      addListener() {},
      removeListeners() {},
      getCurrentState: async () => ({ type: 'none', isConnected: false, details: null }),
    },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: jest.fn(async () => ({ success: true })),
    },
  };
  Object.assign(globalThis.expo.modules, expoModules);
  // jest-expo defines its own modules as getters, which cannot be assigned.
  Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(reactNativeModules));
  // jest-expo imitates Expo Go, where expo-notifications logs a warning.
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
  jest.doMock('expo-crypto', () => ({ randomUUID }));
  return { ...expoModules, ...reactNativeModules };
}
