import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS, getLaunchOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'dev/.output/playwright',
  globalSetup: require.resolve('./e2e/support/buildBundle'),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE_CONTEXT_OPTIONS, actionTimeout: 30_000, launchOptions: getLaunchOptions() },
});
