import {format} from 'node:util';
import {Dimensions, Platform, ReactNativeVersion} from 'react-native';
import {setUpTests} from 'react-native-reanimated';

// React Native's preset reports 200% text, which selects the stacked layouts.
const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
setUpTests();
Dimensions.set({window: PHONE_WINDOW, screen: PHONE_WINDOW});

// The preset reports version 1000, for which the stack navigator uses a deprecated API.
const {major, minor, patch} = ReactNativeVersion;
Platform.constants.reactNativeVersion = {major, minor, patch};

// Transitions and snackbars use global timers. Faked, they fire only inside `act`.
jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

// React reports missing keys, bad props and updates outside `act` only through the console.
// A test that expects an error asserts on `console.error`, then calls its `mockClear`.
afterEach(() => {
  const [firstCall] = console.error.mock.calls;
  if (firstCall) {
    throw new Error(`console.error was called: ${format(...firstCall)}`);
  }
});
