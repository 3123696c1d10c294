import { defineConfig } from '@playwright/test';
import journeyConfig from '../../playwright.config';

const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 360, height: 640 };

export default defineConfig(journeyConfig, {
  testDir: 'scenes',
  testMatch: '*.scene.ts',
  outputDir: '../.output/playwright-screenshots',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light-390', use: { colorScheme: 'light', viewport: LARGE_VIEWPORT } },
    { name: 'dark-390', use: { colorScheme: 'dark', viewport: LARGE_VIEWPORT } },
    { name: 'light-360', use: { colorScheme: 'light', viewport: SMALL_VIEWPORT } },
    { name: 'dark-360', use: { colorScheme: 'dark', viewport: SMALL_VIEWPORT } },
    { name: 'german-360', use: { locale: 'de-DE', viewport: SMALL_VIEWPORT } },
    { name: 'large-text-390', use: { viewport: LARGE_VIEWPORT }, metadata: { fontScale: 2 } },
  ],
});
