import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// react-native-purchases loads its browser fallback, an ES module, even on phones.
jest.mock('@revenuecat/purchases-js-hybrid-mappings', () => ({}));

configure({ asyncUtilTimeout: 20_000 });

// Queries and background tasks resolve between the steps of a test, where no `act` call can enclose them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
