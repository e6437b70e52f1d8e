const shared = { setupFiles: ['<rootDir>/test/setup.ts'], roots: ['<rootDir>/src'] };

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      roots: shared.roots,
      transform: { '\\.ts$': 'babel-jest' },
    },
    { ...shared, displayName: 'ios', preset: 'jest-expo/ios', testMatch: ['**/*.test.tsx'] },
    { ...shared, displayName: 'android', preset: 'jest-expo/android', testMatch: ['**/*.test.tsx'] },
  ],
};
