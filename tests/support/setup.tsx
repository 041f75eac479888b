import { cleanupAsync, configure } from '@testing-library/react-native/pure';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// The library's own cleanup first yields to the event loop, where the app's timers would fire outside act().
afterEach(cleanupAsync);

// A cold first render transforms every module that it evaluates.
configure({ asyncUtilTimeout: 20_000 });

// The test renderer has no native node handles, and the bottom sheet warns about that on every opening.
const warn = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") warn(message, ...details);
};
