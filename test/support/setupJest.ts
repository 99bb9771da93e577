import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// jspdf reads `navigator`, which React Native defines and Node 20 does not.
globalThis.navigator ??= { product: 'ReactNative' };

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${consoleMessages.join('\n')}`,
    );
  }
});
