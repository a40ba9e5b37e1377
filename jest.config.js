module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/__tests__/*.test.ts?(x)'],
  fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-10T12:00:00Z') },
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  // The first render in a file also compiles the modules that React Native loads lazily.
  testTimeout: 60_000,
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|standard-navigation|@shopify|@likashefqet|lucide-react-native|immer|react-redux|@reduxjs|supercluster|kdbush)/)',
  ],
};
