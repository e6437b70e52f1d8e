import 'react-native-gesture-handler/jestSetup';

// React captures a stack for every element in development, and Jest's limit of 100 frames makes that a fifth of the run.
Error.stackTraceLimit = 10;

/* eslint-disable @typescript-eslint/no-require-imports -- a jest.mock factory cannot use imports */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-vector-icons/ionicons', () => ({ Ionicons: () => null }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ useLinkingURL: () => null }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: () => require('node:crypto').randomUUID(),
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
