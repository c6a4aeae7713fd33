/** Tests that render components or exercise the native adapters. */
module.exports = {
  displayName: 'react-native',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/native/**/*.test.ts'],
  resolver: 'react-native-reanimated/jest/resolver',
  globalSetup: '<rootDir>/test/setup/writeNativeStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/configureEnvironment.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/registerNativeStyles.js' },
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { cwd: __dirname }] },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|@shopify/flash-list|nativewind|lucide-react-native)/)',
  ],
};
