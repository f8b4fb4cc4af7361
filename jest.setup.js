const { format } = require('node:util');
const { ScrollView } = require('react-native');

require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => {
  const mock = require('@gorhom/bottom-sheet/mock');
  // The package's mock never reports the end of its closing animation.
  class ClosableSheet extends mock.default {
    close() {
      this.props.onClose();
    }
  }
  return { ...mock, __esModule: true, default: ClosableSheet };
});

// Reanimated needs a native view tag to follow a ScrollView's offset.
beforeEach(() => {
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
});

// A test fails if it prints a warning or an error.
const consoleMessages = [];

beforeEach(() => {
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) =>
        consoleMessages.push(format(...values)),
      );
  }
});

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
