jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A dropdown opens only once it knows where its control is.
require('@react-native/jest-preset/jest/MockNativeMethods').default.measureInWindow = report =>
  report(16, 100, 320, 48);

// The iOS user defaults, where the device's languages are.
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  __esModule: true,
  default: { get: jest.fn(() => ['en-GB']) },
}));

// The queries would read an icon's glyph as part of its button's name.
jest.mock('@react-native-vector-icons/material-design-icons/static', () => ({
  MaterialDesignIcons: () => null,
}));
