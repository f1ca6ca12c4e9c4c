// Stand-ins for native modules, which Jest cannot load.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./nativeModules.js').asyncStorage,
);
jest.mock('@react-native-community/datetimepicker', () => require('./nativeModules.js').datePicker);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});
jest.mock('@react-native-firebase/auth', () => require('./signInDoubles.js').firebaseAuth);
jest.mock(
  '@react-native-google-signin/google-signin',
  () => require('./signInDoubles.js').googleSignIn,
);
jest.mock('expo-apple-authentication', () => require('./signInDoubles.js').appleSignIn);
jest.mock('expo-crypto', () => require('./nativeModules.js').crypto);
jest.mock('expo-document-picker', () => require('./nativeModules.js').documentPicker);
jest.mock('expo-file-system', () => require('./nativeModules.js').fileSystem);
jest.mock('expo-haptics', () => require('./nativeModules.js').haptics);
jest.mock('expo-local-authentication', () => require('./lockDoubles.js').localAuthentication);
jest.mock('expo-localization', () => require('./nativeModules.js').localization);
jest.mock('expo-network', () => require('./nativeModules.js').network);
jest.mock('expo-notifications', () => require('./notificationsDouble.js').notifications);
jest.mock('expo-print', () => require('./nativeModules.js').print);
jest.mock('expo-screen-capture', () => require('./lockDoubles.js').screenCapture);
jest.mock('expo-sharing', () => require('./nativeModules.js').sharing);
jest.mock('expo-task-manager', () => require('./notificationsDouble.js').taskManager);
jest.mock('react-native-permissions', () => require('./notificationsDouble.js').permissions);

// React Navigation's own use of a deprecated API would otherwise head every suite's output.
const { warn } = console;
console.warn = (message, ...rest) => /^InteractionManager/.test(message) || warn(message, ...rest);
