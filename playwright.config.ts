import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/launchOptions';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
