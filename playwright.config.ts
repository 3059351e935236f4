import { defineConfig } from '@playwright/test';
import { DESKTOP, launchOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // Generous, for slow machines: tests wait on conditions, and speed is the benchmark's business.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...DESKTOP, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
