const roots = ['<rootDir>/src'];

/** Logic runs with the device's clock on both sides of UTC. */
const logicProjects = ['America/Los_Angeles', 'Europe/London', 'Pacific/Auckland'].map((timeZone) => ({
  displayName: timeZone,
  roots,
  testMatch: ['**/*.test.ts'],
  transform: { '\\.ts$': 'babel-jest' },
  testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
  testEnvironmentOptions: { timeZone },
}));

const screenProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  roots,
  testMatch: ['**/*.test.tsx'],
  preset: `jest-expo/${platform}`,
  setupFiles: ['<rootDir>/test/setup.ts'],
}));

module.exports = { testTimeout: 30_000, maxWorkers: '100%', projects: [...logicProjects, ...screenProjects] };
