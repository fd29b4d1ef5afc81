import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// A warning fails its test. A test that expects one mocks the console method itself.
const consoleMessages: unknown[][] = [];
console.warn = console.error = (...parts) => void consoleMessages.push(parts);
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
