/* global jest */
// Replaces the native code that jest-expo does not, with each library's own mock where it has one.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// React Native's own mock never reports the end of a dismissal.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./test-modal').TestModal,
}));
// MMKV keeps its values in memory under Jest, but still imports this native module.
jest.mock('react-native-nitro-modules', () => ({}));
// This module registers for push tokens when it is imported.
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-widgets', () => ({
  createWidget: (_name, layout) => ({
    layout,
    updateSnapshot: jest.fn(),
    updateTimeline: jest.fn(),
  }),
}));
jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn(() => () => {}) },
}));
jest.mock('expo-crypto', () => {
  const { webcrypto } = require('node:crypto');
  return { getRandomValues: (array) => webcrypto.getRandomValues(array) };
});

// The Android preset has no mock of this native function.
globalThis.expo.modules.ExpoUI.getMaterialColors = () => ({});
// Nor does it have these two Android modules.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
