// Stand-ins for native modules, which Jest cannot load.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Navigation's own use of a deprecated API would otherwise head every suite's output.
const { warn } = console;
console.warn = (message, ...rest) => /^InteractionManager/.test(message) || warn(message, ...rest);
