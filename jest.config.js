const screensOn = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
  // FlashList and p-limit ship as ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|standard-navigation|p-limit|yocto-queue))',
    '/node_modules/react-native-reanimated/plugin/',
  ],
  moduleNameMapper: { '^\\./lateScreens\\.js$': '<rootDir>/tests/support/lateScreens.js' },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/phoneSetup.js'],
});

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/tests/**/*.test.js'],
      transformIgnorePatterns: ['/node_modules/(?!(p-limit|yocto-queue))'],
      testPathIgnorePatterns: ['<rootDir>/tests/(screens|server|package|phones)/'],
    },
    screensOn('android'),
    screensOn('ios'),
  ],
};
